import { z } from 'zod';
import {
  type DateRange,
  getWeekRange,
  type LocalDate,
} from '../dates/localDate.ts';

export const FREE_QUOTA_LIMITS = { photoScans: 3, coachSessions: 1 };
export type QuotaKind = keyof typeof FREE_QUOTA_LIMITS;

/** `null` is unlimited. */
export const remainingQuotasSchema = z.object({
  photoScans: z.int().nullable(),
  coachSessions: z.int().nullable(),
});

export type RemainingQuotas = z.infer<typeof remainingQuotasSchema>;

export function getQuotaPeriod(kind: QuotaKind, today: LocalDate): DateRange {
  return kind === 'photoScans'
    ? { start: today, end: today }
    : getWeekRange(today);
}
