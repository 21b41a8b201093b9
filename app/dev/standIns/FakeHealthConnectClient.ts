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
  type ChangesToken,
  readChangesPage,
  serializeToken,
} from './healthConnect/changesPage';
import {
  FakeHealthDatastore,
  type FakeRecord,
  isReadable,
} from './healthConnect/FakeHealthDatastore';
import {
  FakeHealthConnectError,
  getRequiredPermission,
  HISTORY_MS,
  MAX_RECORD_COUNT,
  RATE_LIMIT_WINDOW_MS,
  validateInputs,
} from './healthConnect/platformRules';
import {
  buildSample,
  SAMPLE_APP_NAMES,
  type SampleName,
} from './healthConnect/sampleRecords';

type DataCall = { method: keyof HealthConnectClient; atMs: number };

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

  /** Writes as another app. */
  addSample(name: SampleName, endMs = this.getNowMs()): void {
    buildSample(name, endMs).forEach(input =>
      this.datastore.upsertRecord(input),
    );
  }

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
    return serializeToken({
      recordType,
      logIndex: this.datastore.changeLog.length,
      createdMs: this.getNowMs(),
    });
  }

  async getChanges(changesToken: string): Promise<HealthChangesPage> {
    const token: ChangesToken = JSON.parse(changesToken);
    await this.startCall('getChanges', 'READ', [token.recordType]);
    return readChangesPage(this.datastore, token, {
      pageSize: this.pageSize,
      nowMs: this.getNowMs(),
    });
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
