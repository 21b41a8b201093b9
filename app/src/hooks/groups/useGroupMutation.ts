import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { getGroupErrorText } from '../../helpers/groupText.helper';
import { getErrorCode } from '../../services/apiClient';
import { GROUPS_QUERY_KEY } from './useGroups';

export function useGroupErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return error => showToast({ message: getGroupErrorText(error, t) });
}

/** A mutation that shows its error as a toast and stays pending until the groups are refetched. */
export function useGroupMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const showErrorToast = useGroupErrorToast();

  return useMutation({
    onError: showErrorToast,
    ...options,
    async onSettled(_result, error) {
      if (getErrorCode(error) !== 'offline') {
        await queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY });
      }
    },
  });
}
