import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/FieldError';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CodeInput } from '../../components/signIn/CodeInput';
import { ResendCodeButton } from '../../components/signIn/ResendCodeButton';
import { getErrorText } from '../../helpers/errorText.helper';
import { useCodeSignIn } from '../../hooks/account/useCodeSignIn';
import type { SignInScreenProps } from '../../types/routes/start.type';

export function CodeEntryScreen({
  route,
}: SignInScreenProps<'CodeEntry'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useCodeSignIn(email);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('signIn.code.submit')}
          isDisabled={signIn.code.length < EMAIL_CODE_LENGTH}
          isLoading={signIn.isVerifying}
          onPress={signIn.submitCode}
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
        code={signIn.code}
        hasError={signIn.error !== null}
        onChange={signIn.changeCode}
      />
      {signIn.error && (
        <FieldError
          align="center"
          message={getErrorText(
            signIn.error,
            t,
            t('signIn.errors', { returnObjects: true }),
          )}
        />
      )}
      <ResendCodeButton
        sentAtMs={signIn.sentAtMs}
        isLoading={signIn.isResending}
        onPress={signIn.resendCode}
      />
    </Screen>
  );
}
