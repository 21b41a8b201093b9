import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/FieldError';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CodeInput } from '../../components/signIn/CodeInput';
import { useAppRuntime } from '../../context/AppContext';
import { useApi } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { getErrorText } from '../../helpers/errorText.helper';
import { createSession, requestEmailCode } from '../../services/auth.service';
import { IS_PASSKEY_OFFER_PENDING } from '../../storage/passkeySettings';
import type { SignInScreenProps } from '../../types/routes/start.type';

const RESEND_DELAY_SECONDS = 30;

function useCountdown(totalSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return {
    remainingSeconds,
    restartCountdown: () => setRemainingSeconds(totalSeconds),
  };
}

export function CodeEntryScreen({
  route,
}: SignInScreenProps<'CodeEntry'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const { sessionManager, deviceSettings } = useAppRuntime();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      sessionManager.signIn(
        await createSession(api, { email, code: enteredCode }),
      ),
    onSuccess: () => deviceSettings.setValue(IS_PASSKEY_OFFER_PENDING, true),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestEmailCode(api, email),
    onSuccess: () => {
      setCode('');
      verification.reset();
      restartCountdown();
      showToast({ message: t('signIn.code.resent') });
    },
  });
  const error = codeRequest.error ?? verification.error;

  function handleCodeChange(enteredCode: string): void {
    if (verification.isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    codeRequest.reset();
    verification.reset();
    if (enteredCode.length === EMAIL_CODE_LENGTH) {
      verification.mutate(enteredCode);
    }
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('signIn.code.submit')}
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <PageIntro
        title={t('signIn.code.title')}
        message={t('signIn.code.message', {
          email,
          minutes: EMAIL_CODE_LIFETIME_MIN,
        })}
      />
      <CodeInput
        code={code}
        hasError={verification.isError}
        onChange={handleCodeChange}
      />
      {error && (
        <FieldError
          align="center"
          message={getErrorText(
            error,
            t,
            t('signIn.errors', { returnObjects: true }),
          )}
        />
      )}
      <Button
        label={
          remainingSeconds > 0
            ? t('signIn.code.resendIn', { seconds: remainingSeconds })
            : t('signIn.code.resend')
        }
        variant="text"
        isDisabled={remainingSeconds > 0}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
    </Screen>
  );
}
