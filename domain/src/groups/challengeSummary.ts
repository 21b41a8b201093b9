import {
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../dates/localDate.ts';
import type { Challenge, LeaderboardRow } from './challenge.ts';

const PREVIEW_ROW_COUNT = 3;

/** Active challenges by nearest end, then upcoming ones by nearest start, then ended ones by latest end. */
export function sortChallenges(challenges: readonly Challenge[]): Challenge[] {
  const filterByState = (state: Challenge['state']): Challenge[] =>
    challenges.filter(challenge => challenge.state === state);
  return [
    ...filterByState('active').sort((first, second) =>
      countDaysBetween(second.end, first.end),
    ),
    ...filterByState('upcoming').sort((first, second) =>
      countDaysBetween(second.start, first.start),
    ),
    ...filterByState('ended').sort((first, second) =>
      countDaysBetween(first.end, second.end),
    ),
  ];
}

/** Returns the first challenge in `sortChallenges` order, unless it ended more than a week ago. */
export function findFeaturedChallenge(
  challenges: readonly Challenge[],
  today: LocalDate,
): Challenge | undefined {
  return sortChallenges(challenges).find(
    ({ end }) => countDaysBetween(end, today) <= DAYS_PER_WEEK,
  );
}

/** Returns the top three rows. The row of `userId` replaces the third when it is lower. */
export function listPreviewRows(
  leaderboard: readonly LeaderboardRow[],
  userId: string,
): LeaderboardRow[] {
  const lowerOwnRow = leaderboard
    .slice(PREVIEW_ROW_COUNT)
    .find(row => row.userId === userId);
  return lowerOwnRow
    ? [...leaderboard.slice(0, PREVIEW_ROW_COUNT - 1), lowerOwnRow]
    : leaderboard.slice(0, PREVIEW_ROW_COUNT);
}

export function listWinners(
  leaderboard: readonly LeaderboardRow[],
): LeaderboardRow[] {
  return leaderboard.filter(row => row.rank === 1 && row.count > 0);
}
