import { z } from 'zod';
import {
  createRangeSchema,
  instantSchema,
  localDateSchema,
} from '../validation/schemas.ts';

export const WATER_LOG_ML_RANGE = { min: 50, max: 2000 };
export const WATER_GLASS_ML = 250;

export const waterLogSchema = z.object({
  date: localDateSchema,
  ml: createRangeSchema(WATER_LOG_ML_RANGE).int(),
  at: instantSchema,
});

export type WaterLog = z.infer<typeof waterLogSchema>;
