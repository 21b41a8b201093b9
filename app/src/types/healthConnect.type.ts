import type {
  EnergyTotals,
  HealthRecord,
  HealthRecordInput,
  HealthRecordType,
} from '@sorrel/domain';

/** Up to Android 13, `updateRequired` also means that Health Connect is not installed. */
export type HealthConnectAvailability =
  'available' | 'updateRequired' | 'unavailable';

export type HealthConnectErrorCode =
  | 'permission_denied'
  | 'invalid_argument'
  | 'rate_limited'
  | 'remote_failure'
  | 'unknown';

export type HealthRecordsPage = {
  records: HealthRecord[];
  /** `null` or empty on the last page. */
  nextPageToken: string | null;
};

export type HealthChangesPage = {
  /** The current state of the records that were created or edited. */
  records: HealthRecord[];
  deletedRecordIds: string[];
  nextChangesToken: string;
  hasMore: boolean;
  isTokenExpired: boolean;
};

/** A method that fails rejects with a `HealthConnectErrorCode` in `code`. */
export type HealthConnectClient = {
  getAvailability: () => Promise<HealthConnectAvailability>;
  getGrantedPermissions: () => Promise<string[]>;
  /** Resolves when the system dialog closes, whatever the user chose. */
  requestPermissions: (permissions: string[]) => Promise<void>;
  openSettings: () => Promise<void>;
  /** `null` when the app is not installed. */
  getAppName: (dataOrigin: string) => Promise<string | null>;
  getChangesToken: (recordType: HealthRecord['type']) => Promise<string>;
  getChanges: (changesToken: string) => Promise<HealthChangesPage>;
  readRecords: (
    recordType: HealthRecord['type'],
    startMs: number,
    pageToken: string | null,
  ) => Promise<HealthRecordsPage>;
  aggregateEnergy: (
    startMs: number,
    endMs: number,
    dataOrigin: string,
  ) => Promise<EnergyTotals>;
  /** All or none. A known `clientRecordId` is updated unless its version is lower. */
  upsertRecords: (records: HealthRecordInput[]) => Promise<void>;
  /** All or none. Up to Android 13, an unknown id fails with `remote_failure`. */
  deleteRecords: (
    recordType: HealthRecordType,
    clientRecordIds: string[],
  ) => Promise<void>;
};
