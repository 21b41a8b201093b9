import { z } from 'zod';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../dates/localDate.ts';
import { localDateSchema } from '../validation/schemas.ts';
import type { ShareFlagName, ShareFlags } from './group.ts';

export const CHALLENGE_TYPES = ['workouts', 'log_days', 'water_days'] as const;
export const MAX_CHALLENGE_DAY_COUNT = 100;
/** The limit on a group's upcoming and active challenges together. */
export const MAX_OPEN_CHALLENGE_COUNT = 10;
const MAX_TARGET_WORKOUTS_PER_DAY = 2;
const SUGGESTED_WEEKLY_COUNTS = { workouts: 3, log_days: 5, water_days: 5 };

const REQUIRED_SHARE_FLAGS: Partial<Record<ChallengeType, ShareFlagName>> = {
  workouts: 'workouts',
  log_days: 'streak',
};

const challengeDefinitionSchema = z.object({
  type: z.enum(CHALLENGE_TYPES),
  target: z.int().min(1),
  start: localDateSchema,
  end: localDateSchema,
});

const leaderboardRowSchema = z.object({
  userId: z.uuid(),
  displayName: z.string().nullable(),
  count: z.int(),
  /** Equal counts share a rank: 1, 1, 3. */
  rank: z.int(),
});

export const challengeSchema = challengeDefinitionSchema.extend({
  id: z.uuid(),
  groupId: z.uuid(),
  state: z.enum(['upcoming', 'active', 'ended']),
  hasJoined: z.boolean(),
  leaderboard: z.array(leaderboardRowSchema),
});

export const challengeRequestSchema = challengeDefinitionSchema
  .extend({
    /** A repeated request with the same id creates nothing. */
    id: z.uuid().optional(),
  })
  .refine(({ start, end }) => end >= start, {
    path: ['end'],
    message: 'must not be before start',
    abort: true,
  })
  .refine(range => countChallengeDays(range) <= MAX_CHALLENGE_DAY_COUNT, {
    path: ['end'],
    message: `start to end must span at most ${MAX_CHALLENGE_DAY_COUNT} days`,
  })
  .refine(
    request => request.target <= getMaxChallengeTarget(request.type, request),
    {
      path: ['target'],
      message: `must be at most 1 a day, or ${MAX_TARGET_WORKOUTS_PER_DAY} a day when type is workouts`,
    },
  );

export type ChallengeType = (typeof CHALLENGE_TYPES)[number];
export type ChallengeDefinition = z.infer<typeof challengeDefinitionSchema>;
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

export function countChallengeDays({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

export function getMaxChallengeTarget(
  type: ChallengeType,
  range: DateRange,
): number {
  const maxPerDay = type === 'workouts' ? MAX_TARGET_WORKOUTS_PER_DAY : 1;
  return countChallengeDays(range) * maxPerDay;
}

export function getChallengeState(
  { start, end }: DateRange,
  today: LocalDate,
): Challenge['state'] {
  if (today < start) {
    return 'upcoming';
  }
  return today > end ? 'ended' : 'active';
}

/** Returns the flag that a challenge of `type` requires, when it is off in `shareFlags`. */
export function findMissingShareFlag(
  type: ChallengeType,
  shareFlags: ShareFlags,
): ShareFlagName | undefined {
  const flagName = REQUIRED_SHARE_FLAGS[type];
  return flagName && !shareFlags[flagName] ? flagName : undefined;
}

export function suggestChallengeTarget(
  type: ChallengeType,
  range: DateRange,
): number {
  return Math.ceil(
    (countChallengeDays(range) * SUGGESTED_WEEKLY_COUNTS[type]) / DAYS_PER_WEEK,
  );
}

/** Returns `dayCount` days from `start`, extended to `today` when they would end earlier. */
export function createChallengeRange(
  start: LocalDate,
  dayCount: number,
  today: LocalDate,
): DateRange {
  const end = addDays(start, dayCount - 1);
  return { start, end: end > today ? end : today };
}
