import { randomUUID } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import {
  type Challenge,
  type ChallengeRequest,
  type DateRange,
  findMissingShareFlag,
  getChallengeState,
  getLocalDate,
  type LocalDate,
  MAX_OPEN_CHALLENGE_COUNT,
} from '@sorrel/domain';
import { omit } from 'es-toolkit';
import { Clock } from '../../clock/clock.ts';
import { ApiException } from '../../http/apiException.ts';
import {
  type GroupAccess,
  GroupAccessService,
} from '../groupAccess.service.ts';
import type { Member } from '../members/members.repository.ts';
import {
  type ChallengeRow,
  ChallengesRepository,
  type Participant,
} from './challenges.repository.ts';

function assertNotEnded(range: DateRange, today: LocalDate): void {
  if (getChallengeState(range, today) === 'ended') {
    throw new ApiException(
      HttpStatus.CONFLICT,
      'challenge_ended',
      `end ${range.end} is before the user's date ${today}`,
    );
  }
}

@Injectable()
export class ChallengesService {
  constructor(
    private readonly challengesRepository: ChallengesRepository,
    private readonly accessService: GroupAccessService,
    private readonly clock: Clock,
  ) {}

  async listChallenges(userId: string, groupId: string): Promise<Challenge[]> {
    const access = await this.accessService.getAccess(userId, groupId);
    const challenges = await this.challengesRepository.listChallenges(groupId);
    const leaderboardRows = await this.challengesRepository.listLeaderboardRows(
      groupId,
      this.listVisibleParticipants(access, challenges),
    );
    const today = this.getToday(access.viewer);

    return challenges.map(({ participantIds, ...challenge }) => ({
      ...challenge,
      state: getChallengeState(challenge, today),
      hasJoined: participantIds.includes(userId),
      leaderboard: leaderboardRows
        .filter(row => row.challengeId === challenge.id)
        .map(row => omit(row, ['challengeId'])),
    }));
  }

  async createChallenge(
    userId: string,
    groupId: string,
    { id = randomUUID(), ...definition }: ChallengeRequest,
  ): Promise<Pick<Challenge, 'id'>> {
    await this.accessService.runAsOwner(userId, groupId, async ({ viewer }) => {
      const today = this.getToday(viewer);
      assertNotEnded(definition, today);
      const challenges =
        await this.challengesRepository.listChallenges(groupId);
      const otherOpenChallenges = challenges.filter(
        challenge => challenge.end >= today && challenge.id !== id,
      );
      if (otherOpenChallenges.length >= MAX_OPEN_CHALLENGE_COUNT) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'too_many_challenges',
          `a group is limited to ${MAX_OPEN_CHALLENGE_COUNT} upcoming or active challenges`,
        );
      }
      await this.challengesRepository.insertChallenge(groupId, id, definition);
    });
    return { id };
  }

  deleteChallenge(
    userId: string,
    groupId: string,
    challengeId: string,
  ): Promise<void> {
    return this.accessService.runAsOwner(userId, groupId, () =>
      this.challengesRepository.deleteChallenge(groupId, challengeId),
    );
  }

  joinChallenge(
    userId: string,
    groupId: string,
    challengeId: string,
  ): Promise<void> {
    return this.accessService.runAsMember(
      userId,
      groupId,
      async ({ viewer }) => {
        const challenge = await this.challengesRepository.findChallenge(
          groupId,
          challengeId,
        );
        if (!challenge) {
          throw new ApiException(
            HttpStatus.NOT_FOUND,
            'challenge_not_found',
            `the group has no challenge with id ${challengeId}`,
          );
        }
        assertNotEnded(challenge, this.getToday(viewer));
        const missingFlag = findMissingShareFlag(
          challenge.type,
          viewer.shareFlags,
        );
        if (missingFlag) {
          throw new ApiException(
            HttpStatus.CONFLICT,
            'share_flag_required',
            `a ${challenge.type} challenge requires shareFlags.${missingFlag}`,
          );
        }
        await this.challengesRepository.insertParticipant(
          groupId,
          challengeId,
          userId,
          this.clock.getNow(),
        );
      },
    );
  }

  leaveChallenge(
    userId: string,
    groupId: string,
    challengeId: string,
  ): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, () =>
      this.challengesRepository.deleteParticipant(groupId, challengeId, userId),
    );
  }

  private getToday(member: Member): LocalDate {
    return getLocalDate(this.clock.getNow().getTime(), member.timeZone);
  }

  /** Hidden participants are excluded before ranking, so a gap in the ranks cannot reveal them. */
  private listVisibleParticipants(
    { visibleMembers }: GroupAccess,
    challenges: ChallengeRow[],
  ): Participant[] {
    return visibleMembers.flatMap(member => {
      const today = this.getToday(member);
      return challenges
        .filter(challenge => challenge.participantIds.includes(member.userId))
        .filter(
          challenge => !findMissingShareFlag(challenge.type, member.shareFlags),
        )
        .map(challenge => ({
          challengeId: challenge.id,
          userId: member.userId,
          today,
        }));
    });
  }
}
