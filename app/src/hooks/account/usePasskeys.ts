import type { Passkey } from '@sorrel/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { useApi } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { getErrorText } from '../../helpers/errorText.helper';
import { getPasskeyErrorText } from '../../helpers/passkeyError.helper';
import {
  listPasskeys,
  registerPasskey,
  removePasskey,
  requestRegistrationOptions,
} from '../../services/passkeys.service';

const PASSKEYS_QUERY_KEY = ['passkeys'];

/** `undefined` until the device has answered. */
export function usePasskeySupport(): boolean | undefined {
  const { passkeys } = useDependencies();
  return useQuery({
    queryKey: ['passkeySupport'],
    queryFn: () => passkeys.isSupported(),
  }).data;
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const api = useApi();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: ({ signal }) => listPasskeys(api, signal),
  });
}

export function usePasskeyRegistration(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const api = useApi();
  const { passkeys } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useMutation({
    async mutationFn() {
      const options = await requestRegistrationOptions(api);
      await registerPasskey(api, await passkeys.createCredential(options));
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    },
    onSuccess: () => showToast({ message: t('passkeys.created') }),
    onError: error =>
      showToast({
        message: getPasskeyErrorText(
          error,
          t,
          t('passkeys.errors', { returnObjects: true }),
        ),
      }),
  });
}

export function usePasskeyRemoval(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useMutation({
    async mutationFn(passkeyId) {
      await removePasskey(api, passkeyId);
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    },
    onSuccess: () => showToast({ message: t('passkeys.remove.done') }),
    onError: error => showToast({ message: getErrorText(error, t) }),
  });
}
