import { useNavigation } from '@react-navigation/native';
import type { CoachRequest } from '@sorrel/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useApi, useUser } from '../../context/SessionContext';
import { getErrorCode } from '../../services/apiClient';
import { createCoachDraft } from '../../services/coach.service';
import type { Setting } from '../../storage/SettingsStore';
import type {
  CoachSession,
  WorkoutsNavigation,
} from '../../types/routes/workouts.type';
import { ACCOUNT_QUERY_KEY } from '../useAccount';
import { useRecord } from '../useRecords';
import { useSetting } from '../useSetting';

const COACH_MUTATION_KEY = ['coachSession'];

const LATEST_REQUEST: Setting<CoachRequest> = {
  key: 'latestCoachRequest',
  defaultValue: {
    goal: 'strength',
    equipment: [],
    minutes: 40,
    level: 'beginner',
  },
};
/** Kept so that leaving the screen, or process death, does not lose a session that used quota. */
const LATEST_SESSION: Setting<CoachSession | null> = {
  key: 'latestCoachSession',
  defaultValue: null,
};

/** The form's choices, which this phone remembers. */
export function useCoachRequest(): [
  CoachRequest,
  (request: CoachRequest) => void,
] {
  return useSetting(useUser().storage.settings, LATEST_REQUEST);
}

export function useUnsavedCoachSession(): CoachSession | null {
  const [session] = useSetting(useUser().storage.settings, LATEST_SESSION);
  return useRecord('workout', session?.workoutId) ? null : session;
}

/** Requests a session, then opens it, or the paywall when the quota is used. */
export function useBuildCoachSession(): {
  buildSession: (request: CoachRequest) => void;
  isPending: boolean;
  error: Error | null;
} {
  const api = useApi();
  const navigation = useNavigation<WorkoutsNavigation>();
  const queryClient = useQueryClient();
  const { storage, syncEngine } = useUser();

  const mutation = useMutation({
    mutationKey: COACH_MUTATION_KEY,
    async mutationFn(request: CoachRequest) {
      // The server takes loads and recovery from the workouts that it has.
      await syncEngine.syncNow();
      const session = {
        workoutId: createUuid(),
        draft: await createCoachDraft(api, request),
      };
      storage.settings.setValue(LATEST_SESSION, session);
      return session;
    },
    onSettled(session, error) {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      if (!navigation.isFocused()) {
        return;
      }
      if (session) {
        navigation.navigate('CoachSession', session);
      } else if (getErrorCode(error) === 'quota_exceeded') {
        navigation.navigate('Paywall', { exceededQuota: 'coachSessions' });
      }
    },
  });

  return {
    buildSession(request) {
      // A double tap arrives before `isPending` renders, and its second request would exceed the quota.
      if (queryClient.isMutating({ mutationKey: COACH_MUTATION_KEY }) === 0) {
        mutation.mutate(request);
      }
    },
    isPending: mutation.isPending,
    error: mutation.error,
  };
}
