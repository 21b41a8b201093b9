import {
  type HealthToggle,
  listActiveToggles,
  PROFILE_ID,
  RECORD_TYPES_BY_DATA_TYPE,
} from '@sorrel/domain';
import { debounce } from 'es-toolkit';
import { createEmitter } from '../helpers/emitter.helper';
import { countRejectedExports } from '../storage/healthConnect/HealthExportStore';
import {
  getHealthSync,
  LAST_HEALTH_SYNC_MS,
  saveHealthToggle,
  updateHealthSync,
} from '../storage/healthConnect/healthSettings';
import type { UserStorage } from '../storage/openStorage';
import type { RecordsChange } from '../storage/RecordStore';
import type { AppDependencies } from '../types/dependencies.type';
import type { Unsubscribe } from '../types/device.type';
import { requestToggle } from './healthPermissions';
import { createClientCaller, SyncAbortedError } from './syncContext';
import { type SyncFailure, syncHealthData } from './syncHealthData';

export type HealthSyncStatus = {
  isSyncing: boolean;
  /** Of the latest run. */
  failures: SyncFailure[];
  /** The number of records that Health Connect refused. */
  rejectedCount: number;
};

type Device = Pick<
  AppDependencies,
  'clock' | 'connectivity' | 'healthConnect' | 'subscribeToResume'
>;

/** Longer than an exported diary entry's interval, which must have ended. */
const CHANGE_DEBOUNCE_MS = 2000;
const IDLE_STATUS: HealthSyncStatus = {
  isSyncing: false,
  failures: [],
  rejectedCount: 0,
};

/** Decides when to sync with Health Connect, and aborts a run when a switch goes off. */
export class HealthSyncEngine {
  private readonly statusChanges = createEmitter();
  private status = IDLE_STATUS;
  private subscriptions: Unsubscribe[] = [];
  private abortController = new AbortController();
  private runningSync?: Promise<void>;
  private isRunRequested = false;

  constructor(
    private readonly storage: UserStorage,
    private readonly userId: string,
    private readonly device: Device,
  ) {}

  readonly subscribe = this.statusChanges.subscribe;
  readonly getStatus = (): HealthSyncStatus => this.status;

  /** During a run, queues one more. Never rejects; `getStatus` has the outcome. */
  readonly syncNow = async (): Promise<void> => {
    this.isRunRequested = true;
    if (this.canSync()) {
      this.runningSync ??= this.runRequestedSyncs();
    }
    await this.runningSync;
  };

  private readonly scheduleSync = debounce(this.syncNow, CHANGE_DEBOUNCE_MS);

  start(): void {
    this.subscriptions = [
      this.device.subscribeToResume(this.syncNow),
      this.storage.records.changes.subscribe(change =>
        this.handleChange(change),
      ),
    ];
    void this.syncNow();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.scheduleSync.cancel();
    this.abortController.abort();
  }

  setEnabled(enabled: boolean): void {
    updateHealthSync(this.storage, { enabled });
    this.restartSync();
  }

  /** Switching on first requests the toggle's permissions. */
  async setToggle(toggle: HealthToggle, isOn: boolean): Promise<void> {
    if (isOn) {
      await requestToggle(this.device.healthConnect, this.storage, toggle);
    } else {
      saveHealthToggle(this.storage, toggle, false);
    }
    this.restartSync();
  }

  private restartSync(): void {
    this.abortController.abort();
    this.updateStatus({ failures: [] });
    void this.syncNow();
  }

  private canSync(): boolean {
    const isStarted = this.subscriptions.length > 0;
    return (
      isStarted && listActiveToggles(getHealthSync(this.storage)).length > 0
    );
  }

  /** Records pulled from the user's other phones are exported too. */
  private handleChange({ types }: RecordsChange): void {
    if (
      Object.values(RECORD_TYPES_BY_DATA_TYPE).some(type => types.has(type)) &&
      this.canSync()
    ) {
      this.scheduleSync();
    }
  }

  private updateStatus(fields: Partial<HealthSyncStatus>): void {
    this.status = { ...this.status, ...fields };
    this.statusChanges.emit();
  }

  private async runRequestedSyncs(): Promise<void> {
    this.updateStatus({ isSyncing: true, failures: [] });
    do {
      this.isRunRequested = false;
      await this.runSync().catch(error => {
        if (!(error instanceof SyncAbortedError)) {
          console.warn('Health Connect sync failed', error);
        }
      });
    } while (this.isRunRequested && this.canSync());
    this.runningSync = undefined;
    this.updateStatus({ isSyncing: false });
  }

  private async runSync(): Promise<void> {
    const { storage, userId, device } = this;
    const profile = storage.records.getRecord('profile', PROFILE_ID);
    if (!profile) {
      throw new Error('runSync requires a profile record');
    }
    this.abortController = new AbortController();
    const { changeCount, failures } = await syncHealthData({
      storage,
      userId,
      profile,
      nowMs: device.clock.getNowMs(),
      callClient: createClientCaller(
        device.healthConnect,
        this.abortController.signal,
      ),
    });
    this.updateStatus({
      failures,
      rejectedCount: countRejectedExports(storage.database),
    });
    if (failures.length === 0) {
      this.saveSyncTime(changeCount);
    }
  }

  private saveSyncTime(changeCount: number): void {
    const nowMs = this.device.clock.getNowMs();
    this.storage.settings.setValue(LAST_HEALTH_SYNC_MS, nowMs);
    // The record is uploaded, so updating it after every run would cost a request, or count as an unsynced change.
    if (changeCount > 0 && this.device.connectivity.isOnline()) {
      updateHealthSync(this.storage, {
        lastSyncAt: new Date(nowMs).toISOString(),
      });
    }
  }
}
