import { z } from 'zod';
import { instantSchema, makeOptional } from '../validation/schemas.ts';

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
