export type HealthConnectClient = object;
