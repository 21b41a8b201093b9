import { Injectable } from '@nestjs/common';
import {
  addDays,
  DAYS_PER_WEEK,
  getInstantMs,
  getLocalDate,
  listWeeklyTrendChanges,
  type SharedProgress,
  type ShareFlagName,
} from '@sorrel/domain';
import { Clock } from '../../clock/clock.ts';
import { hashText } from '../../database/hashText.ts';
import type { Member } from '../members/members.repository.ts';
import type { FeedContent } from './feed.repository.ts';
import { type MemberRange, ProgressRepository } from './progress.repository.ts';

const PROGRESS_DAY_COUNT = 90;

type SharedRange = MemberRange & Pick<Member, 'timeZone' | 'shareFlags'>;

/** Starts a week before the member joined, or 90 days ago when that is later. */
function getSharedRange(
  { userId, joinedAt, timeZone, shareFlags }: Member,
  now: Date,
): SharedRange {
  const today = getLocalDate(now.getTime(), timeZone);
  const firstSharedDate = addDays(
    getLocalDate(Date.parse(joinedAt), timeZone),
    -DAYS_PER_WEEK,
  );
  const firstFeedDate = addDays(today, 1 - PROGRESS_DAY_COUNT);
  const start =
    firstSharedDate > firstFeedDate ? firstSharedDate : firstFeedDate;
  return { userId, timeZone, shareFlags, start, end: today };
}

/** The id is a hash of `sourceKey`, so reactions outlast an edit and record ids stay private. */
function buildContent(
  userId: string,
  sourceKey: string,
  at: string,
  progress: SharedProgress,
): FeedContent {
  const id = hashText(`${userId}:${progress.type}:${sourceKey}`).toString(
    'hex',
    0,
    16,
  );
  return { id, userId, kind: 'progress', text: null, progress, at };
}

/** Derives progress items from members' logs. Nothing is stored, so edits and flags apply at once. */
@Injectable()
export class ProgressService {
  constructor(
    private readonly progressRepository: ProgressRepository,
    private readonly clock: Clock,
  ) {}

  async listProgress(members: Member[]): Promise<FeedContent[]> {
    const now = this.clock.getNow();
    const ranges = members.map(member => getSharedRange(member, now));
    const filterRanges = (flagName: ShareFlagName): SharedRange[] =>
      ranges.filter(range => range.shareFlags[flagName]);

    const contents = [
      ...(await this.listWorkouts(filterRanges('workouts'))),
      ...(await this.listStreakMilestones(filterRanges('streak'))),
      ...(await this.listTrendChanges(filterRanges('weight'))),
    ];
    // A phone's clock can be ahead of the server's.
    const maxInstant = now.toISOString();
    return contents.map(content =>
      content.at > maxInstant ? { ...content, at: maxInstant } : content,
    );
  }

  private async listWorkouts(ranges: SharedRange[]): Promise<FeedContent[]> {
    const workouts = await this.progressRepository.listWorkouts(ranges);
    return workouts.map(
      ({ userId, id, finishedAt, date, title, durationMin }) =>
        buildContent(userId, id, finishedAt, {
          type: 'workout',
          date,
          title,
          durationMin,
        }),
    );
  }

  private async listStreakMilestones(
    ranges: SharedRange[],
  ): Promise<FeedContent[]> {
    const milestones =
      await this.progressRepository.listStreakMilestones(ranges);
    return milestones.map(({ userId, reachedAt, date, dayCount }) =>
      buildContent(userId, date, reachedAt, { type: 'streak', date, dayCount }),
    );
  }

  private async listTrendChanges(
    ranges: SharedRange[],
  ): Promise<FeedContent[]> {
    const histories = await this.progressRepository.listWeightHistories(ranges);
    return ranges.flatMap(({ userId, timeZone, start }) => {
      const entries =
        histories.find(history => history.userId === userId)?.entries ?? [];
      return listWeeklyTrendChanges(entries, start).map(
        ({ weekStart, date, changeKg }) => {
          // A weight entry has no time of day.
          const at = new Date(
            getInstantMs(date, '00:00', timeZone),
          ).toISOString();
          return buildContent(userId, weekStart, at, {
            type: 'weight_trend',
            date,
            changeKg,
          });
        },
      );
    });
  }
}
