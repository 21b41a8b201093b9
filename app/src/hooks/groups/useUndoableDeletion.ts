import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useApi } from '../../context/SessionContext';
import { TOAST_DURATION_MS, useToast } from '../../context/ToastContext';
import type { ApiClient } from '../../services/apiClient';
import { useIsOnline } from '../useIsOnline';
import { useGroupErrorToast } from './useGroupMutation';
import { GROUPS_QUERY_KEY } from './useGroups';

type Deletion = {
  /** Of the post or challenge. */
  id: string;
  undoMessage: string;
  sendRequest: (api: ApiClient) => Promise<void>;
};

const DELETION_MUTATION_KEY = ['groupDeletion'];

/** Returns a function that shows a toast and resolves to whether the user pressed its Undo. */
function useUndoOffer(): (message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();

  return message =>
    new Promise(resolve => {
      const timer = setTimeout(() => endOffer(false), TOAST_DURATION_MS);
      // Android suspends timers in the background, and may end the process there.
      const subscription = AppState.addEventListener('change', () => {
        showToast(null);
        endOffer(false);
      });

      function endOffer(isUndone: boolean): void {
        clearTimeout(timer);
        subscription.remove();
        resolve(isUndone);
      }

      showToast({
        message,
        action: { label: t('common.undo'), onPress: () => endOffer(true) },
      });
    });
}

/** The server cannot restore what it has deleted, so the returned function sends the request once Undo has expired. */
export function useUndoableDeletion({
  id,
  undoMessage,
  sendRequest,
}: Deletion): () => void {
  const api = useApi();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const offerUndo = useUndoOffer();
  const { mutate } = useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    meta: { id },
    async mutationFn() {
      // Offline, the request fails at once and the user sees its error.
      const isUndone = isOnline && (await offerUndo(undoMessage));
      if (!isUndone) {
        await sendRequest(api);
        await queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY });
      }
    },
    onError: useGroupErrorToast(),
  });
  return mutate;
}

/** The ids to hide from lists while their deletion is pending. */
export function usePendingDeletionIds(): unknown[] {
  return useMutationState({
    filters: { mutationKey: DELETION_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.meta?.id,
  });
}
