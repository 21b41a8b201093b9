import { z } from 'zod';
import { instantSchema, makeOptional } from '../validation/schemas.ts';

export const HEALTH_DATA_TYPES = ['weight', 'workouts', 'nutrition'] as const;
export const HEALTH_DIRECTIONS = ['read', 'write'] as const;

export type HealthDataType = (typeof HEALTH_DATA_TYPES)[number];
export type HealthDirection = (typeof HEALTH_DIRECTIONS)[number];
export type HealthToggle = {
  dataType: HealthDataType;
  direction: HealthDirection;
};

/** In sync order: weight comes first, because a workout's energy depends on it. */
export const HEALTH_TOGGLES: HealthToggle[] = HEALTH_DATA_TYPES.flatMap(
  dataType => HEALTH_DIRECTIONS.map(direction => ({ dataType, direction })),
);

export const RECORD_TYPES_BY_DATA_TYPE = {
  weight: 'weight_entry',
  workouts: 'workout',
  nutrition: 'diary_entry',
} as const;

const togglesSchema = z.object({
  weight: z.boolean(),
  workouts: z.boolean(),
  nutrition: z.boolean(),
});

/** Its id is an installation id, because permissions are granted per phone. */
export const healthSyncSchema = z.object({
  enabled: z.boolean(),
  read: togglesSchema,
  write: togglesSchema,
  lastSyncAt: makeOptional(instantSchema),
});

export type HealthSync = z.infer<typeof healthSyncSchema>;

export const DEFAULT_HEALTH_SYNC: HealthSync = {
  enabled: false,
  read: { weight: false, workouts: false, nutrition: false },
  write: { weight: false, workouts: false, nutrition: false },
  lastSyncAt: null,
};

/** Empty while the master switch is off. */
export function listActiveToggles(healthSync: HealthSync): HealthToggle[] {
  return HEALTH_TOGGLES.filter(
    ({ dataType, direction }) =>
      healthSync.enabled && healthSync[direction][dataType],
  );
}
