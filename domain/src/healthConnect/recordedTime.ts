import { millisecondsInSecond } from 'date-fns/constants';
import type { LocalDate } from '../dates/localDate.ts';
import {
  getLocalDate,
  getLocalTime,
  type LocalTime,
} from '../dates/timeZone.ts';
import type { HealthRecord } from './healthRecord.ts';

/** A record keeps the wall clock of where it was made; `timeZone` serves one without an offset. */
function resolveStart(
  { startMs, zoneOffsetSeconds }: HealthRecord,
  timeZone: string,
): [instantMs: number, timeZone: string] {
  return zoneOffsetSeconds === null
    ? [startMs, timeZone]
    : [startMs + zoneOffsetSeconds * millisecondsInSecond, 'UTC'];
}

export function getRecordedDate(
  healthRecord: HealthRecord,
  timeZone: string,
): LocalDate {
  return getLocalDate(...resolveStart(healthRecord, timeZone));
}

export function getRecordedTime(
  healthRecord: HealthRecord,
  timeZone: string,
): LocalTime {
  return getLocalTime(...resolveStart(healthRecord, timeZone));
}
