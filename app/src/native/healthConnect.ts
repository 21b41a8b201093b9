import type { HealthConnectClient } from '../types/healthConnect.type';

export function createHealthConnectClient(): HealthConnectClient {
  return {};
}
