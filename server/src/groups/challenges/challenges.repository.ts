import { Injectable } from '@nestjs/common';
import {
  type ChallengeDefinition,
  DEFAULT_TARGET_WATER_ML,
  type LeaderboardRow,
  type LocalDate,
} from '@sorrel/domain';
import { Database } from '../../database/database.ts';

export type ChallengeRow = ChallengeDefinition & {
  id: string;
  groupId: string;
  participantIds: string[];
};

/** `today` is in the participant's own time zone; later logs do not count yet. */
export type Participant = {
  challengeId: string;
  userId: string;
  today: LocalDate;
};

const MAX_LISTED_CHALLENGE_COUNT = 20;

const SELECT_CHALLENGES = `
  SELECT id, group_id, type, target, start_date AS start, end_date AS end,
         ARRAY(SELECT user_id FROM challenge_participants
               WHERE group_id = challenges.group_id AND challenge_id = challenges.id) AS participant_ids
  FROM challenges`;

const IS_COUNTED_LOG =
  'user_id = participants.user_id AND date BETWEEN start_date AND least(end_date, today)';

// As in `findTargetsForDate`, dates before a user's first targets use those.
const WATER_TARGET_ML = `coalesce(
  (SELECT water_ml FROM targets
   WHERE user_id = participants.user_id AND id <= to_char(date, 'YYYY-MM-DD') ORDER BY id DESC LIMIT 1),
  (SELECT water_ml FROM targets WHERE user_id = participants.user_id ORDER BY id LIMIT 1),
  ${DEFAULT_TARGET_WATER_ML})`;

@Injectable()
export class ChallengesRepository {
  constructor(private readonly database: Database) {}

  /** Returns the challenges that end last, which include every open one. */
  listChallenges(groupId: string): Promise<ChallengeRow[]> {
    return this.database.query(
      `${SELECT_CHALLENGES} WHERE group_id = $1 ORDER BY end_date DESC, id LIMIT $2`,
      [groupId, MAX_LISTED_CHALLENGE_COUNT],
    );
  }

  findChallenge(
    groupId: string,
    challengeId: string,
  ): Promise<ChallengeRow | undefined> {
    return this.database.queryOptional(
      `${SELECT_CHALLENGES} WHERE group_id = $1 AND id = $2`,
      [groupId, challengeId],
    );
  }

  /** Counts and ranks `participants` within each of their challenges, in one query. */
  listLeaderboardRows(
    groupId: string,
    participants: Participant[],
  ): Promise<(LeaderboardRow & { challengeId: string })[]> {
    return this.database.query(
      `WITH scores AS MATERIALIZED (
         SELECT challenge_id, participants.user_id, CASE challenges.type
           WHEN 'workouts' THEN (
             SELECT count(*) FROM list_counted_workouts(participants.user_id, start_date, least(end_date, today)))
           WHEN 'log_days' THEN (SELECT count(DISTINCT date) FROM diary_entries WHERE ${IS_COUNTED_LOG})
           WHEN 'water_days' THEN (
             SELECT count(*) FROM (
               SELECT date FROM water_logs WHERE ${IS_COUNTED_LOG}
               GROUP BY date HAVING sum(ml) >= ${WATER_TARGET_ML}
             ) AS water_days)
           END AS count
         FROM unnest($2::uuid[], $3::uuid[], $4::date[]) AS participants (challenge_id, user_id, today)
         JOIN challenges ON challenges.group_id = $1 AND challenges.id = challenge_id
       )
       SELECT challenge_id, user_id, display_name, count,
              rank() OVER (PARTITION BY challenge_id ORDER BY count DESC)
       FROM scores LEFT JOIN profiles USING (user_id)
       ORDER BY rank, display_name, user_id`,
      [
        groupId,
        participants.map(participant => participant.challengeId),
        participants.map(participant => participant.userId),
        participants.map(participant => participant.today),
      ],
    );
  }

  async insertChallenge(
    groupId: string,
    challengeId: string,
    { type, target, start, end }: ChallengeDefinition,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO challenges (group_id, id, type, target, start_date, end_date)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
      [groupId, challengeId, type, target, start, end],
    );
  }

  async deleteChallenge(groupId: string, challengeId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM challenges WHERE group_id = $1 AND id = $2',
      [groupId, challengeId],
    );
  }

  async insertParticipant(
    groupId: string,
    challengeId: string,
    userId: string,
    now: Date,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO challenge_participants (group_id, challenge_id, user_id, joined_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
      [groupId, challengeId, userId, now],
    );
  }

  async deleteParticipant(
    groupId: string,
    challengeId: string,
    userId: string,
  ): Promise<void> {
    await this.database.query(
      'DELETE FROM challenge_participants WHERE group_id = $1 AND challenge_id = $2 AND user_id = $3',
      [groupId, challengeId, userId],
    );
  }
}
