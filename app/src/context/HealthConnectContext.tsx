import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { HealthSyncEngine } from '../healthConnect/HealthSyncEngine';
import { useDependencies } from './AppContext';
import { useUser } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const HealthConnectContext = createContext<HealthSyncEngine | null>(null);

/** Syncs while mounted, which is from the end of the first pull and of onboarding until sign-out. */
export function HealthConnectProvider({
  children,
}: PropsWithChildren): ReactNode {
  const dependencies = useDependencies();
  const { session, storage } = useUser();
  const [engine] = useState(
    () => new HealthSyncEngine(storage, session.userId, dependencies),
  );

  useEffect(() => {
    engine.start();
    return () => engine.stop();
  }, [engine]);

  return <HealthConnectContext value={engine}>{children}</HealthConnectContext>;
}

export function useHealthSyncEngine(): HealthSyncEngine {
  return useRequiredContext(HealthConnectContext, 'HealthConnectContext');
}
