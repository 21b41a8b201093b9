import { z } from 'zod';
import { PROFILE_ID } from '../profile/profile.ts';
import {
  formatIssues,
  idSchema,
  localDateSchema,
} from '../validation/schemas.ts';
import { MAX_SYNC_JSON_LENGTH, type SyncRecord } from './protocol.ts';
import {
  isRecordType,
  RECORD_SCHEMAS,
  type RecordData,
  type RecordType,
} from './recordTypes.ts';

export type ValidChange = {
  type: RecordType;
  id: string;
  updatedAt: number;
  data: RecordData<RecordType> | null;
};
type ChangeValidation =
  { isValid: true; change: ValidChange } | { isValid: false; reason: string };

const MAX_REASON_LENGTH = 500;

const NATURAL_KEY_SCHEMAS: Partial<Record<RecordType, z.ZodType>> = {
  profile: z.literal(PROFILE_ID),
  targets: localDateSchema,
  weight_entry: localDateSchema,
};

function rejectChange(reason: string): ChangeValidation {
  return { isValid: false, reason: reason.slice(0, MAX_REASON_LENGTH) };
}

/** Runs on the phone before a write and on the server before storing a change. */
export function validateChange({
  type,
  id,
  updatedAt,
  data,
}: SyncRecord): ChangeValidation {
  if (!isRecordType(type)) {
    return rejectChange('type is not a synced record type');
  }
  if (!(NATURAL_KEY_SCHEMAS[type] ?? idSchema).safeParse(id).success) {
    return rejectChange(`id is not a valid ${type} id`);
  }
  if (!Number.isSafeInteger(updatedAt) || updatedAt < 1) {
    return rejectChange(
      `updatedAt must be a positive integer, received ${updatedAt}`,
    );
  }
  if (data === null) {
    return { isValid: true, change: { type, id, updatedAt, data } };
  }

  const result = RECORD_SCHEMAS[type].safeParse(data);
  if (!result.success) {
    return rejectChange(formatIssues(result.error));
  }
  if (
    type === 'weight_entry' &&
    'date' in result.data &&
    result.data.date !== id
  ) {
    return rejectChange(
      `date must equal id ${id}, received ${result.data.date}`,
    );
  }
  if (JSON.stringify(result.data).length > MAX_SYNC_JSON_LENGTH) {
    return rejectChange(
      `data must be at most ${MAX_SYNC_JSON_LENGTH} characters of JSON`,
    );
  }
  return { isValid: true, change: { type, id, updatedAt, data: result.data } };
}
