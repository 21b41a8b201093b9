import type { Profile } from '@sorrel/domain';
import type { UserStorage } from '../storage/openStorage';
import type { HealthConnectClient } from '../types/healthConnect.type';

/** What one sync run works with. */
export type SyncContext = {
  storage: UserStorage;
  userId: string;
  profile: Profile;
  /** When the run started. A record that ends later is deferred. */
  nowMs: number;
  /** The run's only access to Health Connect. */
  callClient: <Result>(
    operation: (client: HealthConnectClient) => Promise<Result>,
  ) => Promise<Result>;
};

export class SyncAbortedError extends Error {}

/** Once `signal` is aborted, the returned function starts no call and drops the result of a running one. */
export function createClientCaller(
  client: HealthConnectClient,
  signal: AbortSignal,
): SyncContext['callClient'] {
  function throwIfAborted(): void {
    if (signal.aborted) {
      throw new SyncAbortedError('the Health Connect sync was aborted');
    }
  }
  return async operation => {
    throwIfAborted();
    return operation(client).finally(throwIfAborted);
  };
}
