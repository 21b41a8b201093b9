import type {
  HealthChangesPage,
  HealthConnectAvailability,
  HealthConnectClient,
  HealthRecordsPage,
} from '../types/healthConnect.type';
import NativeHealthConnect from './specs/NativeHealthConnect';

const AVAILABILITY_BY_SDK_STATUS: Record<number, HealthConnectAvailability> = {
  1: 'unavailable',
  2: 'updateRequired',
  3: 'available',
};

export function createHealthConnectClient(): HealthConnectClient {
  return {
    getAvailability: async () =>
      AVAILABILITY_BY_SDK_STATUS[await NativeHealthConnect.getSdkStatus()] ??
      'unavailable',
    getGrantedPermissions: () => NativeHealthConnect.getGrantedPermissions(),
    requestPermissions: permissions =>
      NativeHealthConnect.requestPermissions(permissions),
    openSettings: () => NativeHealthConnect.openSettings(),
    getAppName: dataOrigin => NativeHealthConnect.getAppName(dataOrigin),
    getChangesToken: recordType =>
      NativeHealthConnect.getChangesToken(recordType),
    aggregateEnergy: (startMs, endMs, dataOrigin) =>
      NativeHealthConnect.aggregateEnergy(startMs, endMs, dataOrigin),
    upsertRecords: records => NativeHealthConnect.upsertRecords(records),
    deleteRecords: (recordType, clientRecordIds) =>
      NativeHealthConnect.deleteRecords(recordType, clientRecordIds),

    // Codegen cannot type these two results; HealthConnectModule.kt builds them.
    getChanges: changesToken =>
      NativeHealthConnect.getChanges(
        changesToken,
      ) as Promise<HealthChangesPage>,
    readRecords: (recordType, startMs, pageToken) =>
      NativeHealthConnect.readRecords(
        recordType,
        startMs,
        pageToken,
      ) as Promise<HealthRecordsPage>,
  };
}
