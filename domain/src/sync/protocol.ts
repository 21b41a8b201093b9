import { z } from 'zod';

export const MAX_SYNC_CHANGE_COUNT = 500;
export const SYNC_PAGE_SIZE = 1000;
/** The limit, in UTF-16 code units of JSON, for the data of one record, one batch and one page. */
export const MAX_SYNC_JSON_LENGTH = 1_000_000;
/** Holds a full batch at three UTF-8 bytes per code unit, with its envelopes. */
export const MAX_SYNC_BODY_BYTES = 4_000_000;
/** Carries the epoch on a 401, so that a phone can tell a restored database from a revoked session. */
export const SYNC_EPOCH_HEADER = 'sync-epoch';

/** The envelope only. `validateChange` checks each change alone, so that a bad one blocks no other. */
const syncRecordSchema = z.object({
  type: z.string(),
  id: z.string(),
  updatedAt: z.number(),
  /** `null` is a tombstone. */
  data: z.unknown(),
});

/** A change without `data` is rejected alone, like any other invalid one. */
const syncChangeSchema = syncRecordSchema.extend({
  data: z.unknown().default({}),
});

const rejectedChangeSchema = syncRecordSchema
  .omit({ data: true })
  .extend({ reason: z.string() });

export const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  epoch: z.string().nullish(),
  changes: z.array(syncChangeSchema).max(MAX_SYNC_CHANGE_COUNT),
});

export const syncResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  rejected: z.array(rejectedChangeSchema),
  cursor: z.int().min(0),
  epoch: z.string(),
  hasMore: z.boolean(),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RejectedChange = z.infer<typeof rejectedChangeSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
