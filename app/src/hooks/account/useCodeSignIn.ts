import { EMAIL_CODE_LENGTH } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../context/AppContext';
import { useApi } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { createSession, requestEmailCode } from '../../services/auth.service';
import { IS_PASSKEY_OFFER_PENDING } from '../../storage/passkeySettings';

type CodeSignIn = {
  code: string;
  sentAtMs: number;
  error: Error | null;
  isVerifying: boolean;
  isResending: boolean;
  /** Also submits a complete code. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
};

/** Signs in with the code that has just been mailed to `email`. */
export function useCodeSignIn(email: string): CodeSignIn {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const { sessionManager, deviceSettings, dependencies } = useAppRuntime();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(dependencies.clock.getNowMs);

  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      sessionManager.signIn(
        await createSession(api, { email, code: enteredCode }),
      ),
    onSuccess: () => deviceSettings.setValue(IS_PASSKEY_OFFER_PENDING, true),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestEmailCode(api, email),
    onSuccess() {
      setCode('');
      setSentAtMs(dependencies.clock.getNowMs());
      verification.reset();
      showToast({ message: t('signIn.code.resent') });
    },
  });

  function changeCode(enteredCode: string): void {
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

  return {
    code,
    sentAtMs,
    error: codeRequest.error ?? verification.error,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    changeCode,
    submitCode: () => verification.mutate(code),
    resendCode: codeRequest.mutate,
  };
}
