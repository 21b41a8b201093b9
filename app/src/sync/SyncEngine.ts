import { createEmitter } from '../helpers/emitter.helper';
import type { UserStorage } from '../storage/openStorage';
import type { AppDependencies } from '../types/dependencies.type';
import type { Unsubscribe } from '../types/device.type';
import { exchangeRecords, type SendSyncRequest } from './exchangeRecords';

export type SyncStatus = {
  isSyncing: boolean;
  /** Why the latest attempt failed, or `null` when it succeeded. */
  error: unknown;
};

const WRITE_DEBOUNCE_MS = 400;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Decides when to sync: after writes, on reconnect, on resume, periodically, and with backoff after a failure. */
export class SyncEngine {
  private readonly statusChanges = createEmitter();
  private readonly abortController = new AbortController();
  private status: SyncStatus = { isSyncing: false, error: null };
  private subscriptions: Unsubscribe[] = [];
  private timer?: ReturnType<typeof setTimeout>;
  private runningSync?: Promise<void>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(
    private readonly storage: UserStorage,
    private readonly sendRequest: SendSyncRequest,
    private readonly device: Pick<
      AppDependencies,
      'connectivity' | 'subscribeToResume'
    >,
  ) {}

  readonly subscribe = this.statusChanges.subscribe;
  readonly getStatus = (): SyncStatus => this.status;

  /** Joins the running sync, if any. Never rejects; `getStatus` has the outcome. */
  readonly syncNow = async (): Promise<void> => {
    if (
      this.abortController.signal.aborted ||
      !this.device.connectivity.isOnline()
    ) {
      return;
    }
    this.runningSync ??= this.runSync();
    await this.runningSync;
  };

  start(): void {
    this.subscriptions = [
      this.device.connectivity.subscribe(this.syncWithoutBackoff),
      this.device.subscribeToResume(this.syncWithoutBackoff),
      this.storage.records.changes.subscribe(({ isLocal }) => {
        if (isLocal) {
          this.scheduleSync(WRITE_DEBOUNCE_MS);
        }
      }),
    ];
    void this.syncNow();
  }

  /** Final: a response that arrives afterwards is dropped. */
  stop(): void {
    this.abortController.abort();
    clearTimeout(this.timer);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** A request that is still pending on the previous network will fail, and its retry must not wait for minutes. */
  private readonly syncWithoutBackoff = (): void => {
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    void this.syncNow();
  };

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.abortController.signal.aborted) {
      this.timer = setTimeout(this.syncNow, delayMs);
    }
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
    this.statusChanges.emit();
  }

  private async runSync(): Promise<void> {
    this.setStatus({ ...this.status, isSyncing: true });
    try {
      await exchangeRecords(
        this.storage.sync,
        this.sendRequest,
        this.abortController.signal,
      );
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.scheduleSync(POLL_INTERVAL_MS);
      this.setStatus({ isSyncing: false, error: null });
    } catch (error) {
      // Jitter keeps phones from retrying together after an outage.
      this.scheduleSync(this.retryDelayMs * (1 - Math.random() / 4));
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      this.setStatus({ isSyncing: false, error });
    } finally {
      this.runningSync = undefined;
    }
  }
}
