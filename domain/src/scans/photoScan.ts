import { z } from 'zod';
import { foodSchema } from '../foods/food.ts';
import {
  AMOUNT_RANGE,
  nutrientsPer100Schema,
  nutrientsSchema,
} from '../nutrition/nutrients.ts';
import {
  createRangeSchema,
  createTextSchema,
  instantSchema,
  nameSchema,
} from '../validation/schemas.ts';

export const SCAN_SLOW_AFTER_MS = 8000;
export const SCAN_TIMEOUT_MS = 25_000;
export const MAX_SCAN_HINT_LENGTH = 200;
export const MAX_SCAN_PHOTO_SIDE_PX = 1024;

export const scanHintSchema =
  createTextSchema(MAX_SCAN_HINT_LENGTH).default('');

/** One interpretation of a food in the photo. */
const scanCandidateSchema = z.object({
  name: nameSchema,
  per100: nutrientsPer100Schema,
  /** The food that `per100` comes from, or `null` when it is an estimate. */
  food: foodSchema
    .pick({ id: true, name: true, source: true, picture: true })
    .nullable(),
});

const scanItemSchema = scanCandidateSchema.extend({
  grams: createRangeSchema(AMOUNT_RANGE),
  ...nutrientsSchema.shape,
  confidence: z.number().min(0).max(1),
  alternatives: z.array(scanCandidateSchema),
});

export const photoScanSchema = z.object({
  id: z.uuid(),
  state: z.enum([
    'uploading',
    'recognising',
    'ready',
    'failed',
    'timed_out',
    'confirmed',
  ]),
  /** Empty until the scan is ready, and also then when the photo shows no food. */
  items: z.array(scanItemSchema),
  startedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
});

export const startedScanSchema = photoScanSchema.pick({ id: true });

export type PhotoScan = z.infer<typeof photoScanSchema>;
export type ScanCandidate = z.infer<typeof scanCandidateSchema>;
export type ScanItem = z.infer<typeof scanItemSchema>;
export type StartedScan = z.infer<typeof startedScanSchema>;

export function isScanRunning({ state }: Pick<PhotoScan, 'state'>): boolean {
  return state === 'uploading' || state === 'recognising';
}
