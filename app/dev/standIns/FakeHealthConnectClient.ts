import {
  type EnergyTotals,
  type HealthRecord,
  type HealthRecordInput,
  type HealthRecordType,
  OWN_DATA_ORIGIN,
} from '@sorrel/domain';
import { compact, delay, difference, union, uniq } from 'es-toolkit';
import type {
  HealthChangesPage,
  HealthConnectAvailability,
  HealthConnectClient,
  HealthRecordsPage,
} from '../../src/types/healthConnect.type';
import {
  FakeHealthDatastore,
  type FakeRecord,
} from './healthConnect/FakeHealthDatastore';
import {
  FakeHealthConnectError,
  getRequiredPermission,
  HISTORY_MS,
  MAX_RECORD_COUNT,
  RATE_LIMIT_WINDOW_MS,
  TOKEN_LIFETIME_MS,
  validateInputs,
} from './healthConnect/platformRules';
import { SAMPLE_APP_NAMES } from './healthConnect/sampleRecords';

type ChangesToken = {
  recordType: HealthRecord['type'];
  logIndex: number;
  createdMs: number;
};
type DataCall = { method: keyof HealthConnectClient; atMs: number };

function isReadable(record: FakeRecord | undefined): record is HealthRecord {
  return (
    record !== undefined &&
    record.type !== 'activeEnergy' &&
    record.type !== 'totalEnergy'
  );
}

/** Behaves as Health Connect is documented to. Other apps write through `datastore`. */
export class FakeHealthConnectClient implements HealthConnectClient {
  readonly datastore = new FakeHealthDatastore();
  /** Every read and write, in the order of its start. */
  readonly dataCalls: DataCall[] = [];
  readonly permissionRequests: string[][] = [];
  availability: HealthConnectAvailability = 'available';
  grantedPermissions: string[] = [];
  /** What the user refuses in the permission dialog. */
  deniedPermissions: string[] = [];
  firstGrantMs: number | null = null;
  settingsOpenCount = 0;
  /** Reads and writes of these types fail as on a disk error. */
  failingTypes: FakeRecord['type'][] = [];
  isReachable = true;
  latencyMs = 0;
  pageSize = MAX_RECORD_COUNT;
  maxCallsPerWindow = 1000;

  constructor(private readonly getNowMs: () => number) {}

  /** Revokes `permissions` and refuses later requests for them. */
  denyPermissions(permissions: string[]): void {
    this.deniedPermissions = union(this.deniedPermissions, permissions);
    this.grantedPermissions = difference(this.grantedPermissions, permissions);
  }

  async getAvailability(): Promise<HealthConnectAvailability> {
    return this.availability;
  }

  async getGrantedPermissions(): Promise<string[]> {
    this.assertReachable();
    return this.grantedPermissions;
  }

  async requestPermissions(permissions: string[]): Promise<void> {
    this.permissionRequests.push(permissions);
    this.grantedPermissions = union(
      this.grantedPermissions,
      difference(permissions, this.deniedPermissions),
    );
    if (this.grantedPermissions.length > 0) {
      this.firstGrantMs ??= this.getNowMs();
    }
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async getAppName(dataOrigin: string): Promise<string | null> {
    return SAMPLE_APP_NAMES[dataOrigin] ?? null;
  }

  async getChangesToken(recordType: HealthRecord['type']): Promise<string> {
    await this.startCall('getChangesToken', 'READ', [recordType]);
    return this.createToken(recordType, this.datastore.changeLog.length);
  }

  async getChanges(changesToken: string): Promise<HealthChangesPage> {
    const { recordType, logIndex, createdMs }: ChangesToken =
      JSON.parse(changesToken);
    await this.startCall('getChanges', 'READ', [recordType]);
    const { changeLog, recordsById } = this.datastore;
    if (logIndex > changeLog.length) {
      throw new FakeHealthConnectError(
        'invalid_argument',
        'changesToken is unknown',
      );
    }
    const isTokenExpired = this.getNowMs() - createdMs > TOKEN_LIFETIME_MS;
    const endIndex = isTokenExpired
      ? logIndex
      : Math.min(logIndex + this.pageSize, changeLog.length);
    const changes = changeLog
      .slice(logIndex, endIndex)
      .filter(change => change.type === recordType);
    const listIds = (isDeletion: boolean): string[] =>
      uniq(
        changes
          .filter(change => change.isDeletion === isDeletion)
          .map(change => change.id),
      );

    return {
      records: listIds(false)
        .map(id => recordsById[id])
        .filter(isReadable),
      deletedRecordIds: listIds(true),
      nextChangesToken: isTokenExpired
        ? ''
        : this.createToken(recordType, endIndex),
      hasMore: !isTokenExpired && endIndex < changeLog.length,
      isTokenExpired,
    };
  }

  async readRecords(
    recordType: HealthRecord['type'],
    startMs: number,
    pageToken: string | null,
  ): Promise<HealthRecordsPage> {
    await this.startCall('readRecords', 'READ', [recordType]);
    const minStartMs = Math.max(startMs, (this.firstGrantMs ?? 0) - HISTORY_MS);
    const records = this.datastore
      .listRecords(recordType)
      .filter(record => record.startMs >= minStartMs)
      .filter(isReadable);
    const startIndex = Number(pageToken);
    const endIndex = startIndex + this.pageSize;
    return {
      records: records.slice(startIndex, endIndex),
      nextPageToken: endIndex < records.length ? String(endIndex) : '',
    };
  }

  async aggregateEnergy(
    startMs: number,
    endMs: number,
    dataOrigin: string,
  ): Promise<EnergyTotals> {
    await this.startCall('aggregateEnergy', 'READ', [
      'activeEnergy',
      'totalEnergy',
    ]);
    return this.datastore.aggregateEnergy(startMs, endMs, dataOrigin);
  }

  async upsertRecords(inputs: HealthRecordInput[]): Promise<void> {
    await this.startCall(
      'upsertRecords',
      'WRITE',
      uniq(inputs.map(input => input.type)),
    );
    validateInputs(inputs, this.getNowMs());
    for (const input of inputs) {
      this.datastore.upsertRecord({
        ...input,
        dataOrigin: OWN_DATA_ORIGIN,
        zoneOffsetSeconds: null,
      });
    }
  }

  async deleteRecords(
    type: HealthRecordType,
    clientRecordIds: string[],
  ): Promise<void> {
    await this.startCall('deleteRecords', 'WRITE', [type]);
    const records = clientRecordIds.map(clientRecordId =>
      this.datastore.findClientRecord({
        type,
        dataOrigin: OWN_DATA_ORIGIN,
        clientRecordId,
      }),
    );
    if (records.includes(undefined)) {
      throw new FakeHealthConnectError(
        'remote_failure',
        'clientRecordIds contains an unknown id',
      );
    }
    compact(records).forEach(({ id }) => this.datastore.deleteRecord(id));
  }

  private createToken(
    recordType: HealthRecord['type'],
    logIndex: number,
  ): string {
    return JSON.stringify({
      recordType,
      logIndex,
      createdMs: this.getNowMs(),
    } satisfies ChangesToken);
  }

  private assertReachable(): void {
    if (!this.isReachable || this.availability !== 'available') {
      throw new FakeHealthConnectError(
        'remote_failure',
        'the service is not reachable',
      );
    }
  }

  private async startCall(
    method: DataCall['method'],
    access: 'READ' | 'WRITE',
    types: FakeRecord['type'][],
  ): Promise<void> {
    const atMs = this.getNowMs();
    this.dataCalls.push({ method, atMs });
    if (this.latencyMs > 0) {
      await delay(this.latencyMs);
    }
    this.assertReachable();

    const [missingPermission] = difference(
      types.map(type => getRequiredPermission(access, type)),
      this.grantedPermissions,
    );
    if (missingPermission) {
      throw new FakeHealthConnectError(
        'permission_denied',
        `${method} requires ${missingPermission}`,
      );
    }
    const recentCalls = this.dataCalls.filter(
      call => call.atMs > atMs - RATE_LIMIT_WINDOW_MS,
    );
    if (recentCalls.length > this.maxCallsPerWindow) {
      throw new FakeHealthConnectError(
        'rate_limited',
        'the call quota is exceeded',
      );
    }
    if (types.some(type => this.failingTypes.includes(type))) {
      throw new FakeHealthConnectError(
        'unknown',
        `${method} failed with an I/O error`,
      );
    }
  }
}
