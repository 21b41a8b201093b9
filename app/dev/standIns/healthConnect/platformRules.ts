import type { HealthRecordInput } from '@sorrel/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { HealthConnectErrorCode } from '../../../src/types/healthConnect.type';
import type { FakeRecord } from './FakeHealthDatastore';

export const MAX_RECORD_COUNT = 1000;
export const TOKEN_LIFETIME_MS = 30 * millisecondsInDay;
export const HISTORY_MS = 30 * millisecondsInDay;
export const RATE_LIMIT_WINDOW_MS = 15 * millisecondsInMinute;
const MAX_SODIUM_G = 100;

const PERMISSION_SUFFIXES: Record<FakeRecord['type'], string> = {
  weight: 'WEIGHT',
  exercise: 'EXERCISE',
  nutrition: 'NUTRITION',
  activeEnergy: 'ACTIVE_CALORIES_BURNED',
  totalEnergy: 'TOTAL_CALORIES_BURNED',
};

export class FakeHealthConnectError extends Error {
  constructor(
    readonly code: HealthConnectErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getRequiredPermission(
  access: 'READ' | 'WRITE',
  type: FakeRecord['type'],
): string {
  return `android.permission.health.${access}_${PERMISSION_SUFFIXES[type]}`;
}

function findViolation(input: HealthRecordInput, nowMs: number): string | null {
  if (input.endMs > nowMs) {
    return 'endMs must not be in the future';
  }
  if (input.type !== 'weight' && input.startMs >= input.endMs) {
    return 'startMs must be before endMs';
  }
  if (input.type === 'nutrition' && (input.sodiumG ?? 0) > MAX_SODIUM_G) {
    return `sodiumG must be at most ${MAX_SODIUM_G}`;
  }
  return null;
}

/** One invalid record fails the whole batch. */
export function validateInputs(
  inputs: HealthRecordInput[],
  nowMs: number,
): void {
  const violation =
    inputs.length > MAX_RECORD_COUNT
      ? `a batch must have at most ${MAX_RECORD_COUNT} records`
      : inputs.map(input => findViolation(input, nowMs)).find(Boolean);
  if (violation) {
    throw new FakeHealthConnectError('invalid_argument', violation);
  }
}
