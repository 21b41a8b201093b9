import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

// Codegen supports neither imported types nor unions of objects, so `HealthConnectClient` types the records.
export interface Spec extends TurboModule {
  getSdkStatus(): Promise<number>;
  getGrantedPermissions(): Promise<string[]>;
  requestPermissions(permissions: string[]): Promise<void>;
  openSettings(): Promise<void>;
  getAppName(dataOrigin: string): Promise<string | null>;
  getChangesToken(recordType: string): Promise<string>;
  getChanges(changesToken: string): Promise<CodegenTypes.UnsafeObject>;
  readRecords(
    recordType: string,
    startMs: number,
    pageToken: string | null,
  ): Promise<CodegenTypes.UnsafeObject>;
  aggregateEnergy(
    startMs: number,
    endMs: number,
    dataOrigin: string,
  ): Promise<{ activeKcal: number | null; totalKcal: number | null }>;
  upsertRecords(records: CodegenTypes.UnsafeObject[]): Promise<void>;
  deleteRecords(recordType: string, clientRecordIds: string[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SorrelHealthConnect');
