import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../context/AppContext';
import { useApi } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import {
  getPasskeyErrorText,
  PasskeyError,
} from '../../helpers/passkeyError.helper';
import {
  createPasskeySession,
  requestAuthenticationOptions,
} from '../../services/passkeys.service';
import { Button } from '../Button';

type Props = {
  /** Called when the passkey sign-in is canceled, unsupported or fails. */
  onUseEmail: () => void;
};

export function PasskeySignInButton({ onUseEmail }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const { sessionManager, dependencies } = useAppRuntime();

  const signIn = useMutation({
    async mutationFn() {
      if (!(await dependencies.passkeys.isSupported())) {
        throw new PasskeyError('unsupported');
      }
      const options = await requestAuthenticationOptions(api);
      const credential = await dependencies.passkeys.getCredential(options);
      await sessionManager.signIn(await createPasskeySession(api, credential));
    },
    onError(error) {
      onUseEmail();
      showToast({
        message: getPasskeyErrorText(
          error,
          t,
          t('passkeys.signInErrors', { returnObjects: true }),
        ),
      });
    },
  });

  return (
    <Button
      label={t('passkeys.signIn')}
      icon="fingerprint"
      variant="tonal"
      isLoading={signIn.isPending}
      onPress={signIn.mutate}
    />
  );
}
