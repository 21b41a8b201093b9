import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useUser } from '../../context/SessionContext';
import { GROUPS_QUERY_KEY } from './useGroups';

/**
 * Feeds and leaderboards are derived from synced logs, so the focused Groups tab
 * refetches after each sync: on focus, on pull to refresh and on the periodic one.
 */
export function useRefetchGroupsAfterSync(): void {
  const queryClient = useQueryClient();
  const { syncEngine } = useUser();

  useFocusEffect(
    useCallback(() => {
      void syncEngine.syncNow();
      return syncEngine.subscribe(() => {
        if (!syncEngine.getStatus().isSyncing) {
          void queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY });
        }
      });
    }, [queryClient, syncEngine]),
  );
}
