import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { ApiClient } from '../services/apiClient';
import type { SessionState, SignedInUser } from '../sync/SessionManager';
import { useAppRuntime, useDependencies } from './AppContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<SessionState | null>(null);

function createQueryClient(): QueryClient {
  // A request made offline fails at once, so that its screen can say so.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function ServerStateProvider({ children }: PropsWithChildren): ReactNode {
  const { connectivity, subscribeToResume } = useDependencies();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    function refetchIfOnline(): void {
      if (connectivity.isOnline()) {
        void queryClient.invalidateQueries();
      }
    }
    const subscriptions = [
      connectivity.subscribe(refetchIfOnline),
      subscribeToResume(refetchIfOnline),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [connectivity, queryClient, subscribeToResume]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/** Remounts its children for each session, so that no cached state passes between users. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { sessionManager } = useAppRuntime();
  const state = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );

  return (
    <SessionContext value={state}>
      <ServerStateProvider key={state.user?.session.userId}>
        {children}
      </ServerStateProvider>
    </SessionContext>
  );
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useApi(): ApiClient {
  return useSessionState().api;
}

export function useUser(): SignedInUser {
  const { user } = useSessionState();
  if (!user) {
    throw new Error('useUser requires a signed-in user');
  }
  return user;
}
