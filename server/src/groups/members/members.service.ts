import { HttpStatus, Injectable } from '@nestjs/common';
import type { ShareFlags } from '@sorrel/domain';
import { Clock } from '../../clock/clock.ts';
import { ApiException } from '../../http/apiException.ts';
import { generateInviteCode } from '../generateInviteCode.ts';
import {
  type GroupAccess,
  GroupAccessService,
} from '../groupAccess.service.ts';
import { GroupsRepository } from '../groups.repository.ts';
import { MembersRepository } from './members.repository.ts';

function assertOtherMember(
  { viewer, members }: GroupAccess,
  memberId: string,
): void {
  if (memberId === viewer.userId) {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'invalid_request',
      'memberId must not be the id of the requesting user',
    );
  }
  if (!members.some(member => member.userId === memberId)) {
    throw new ApiException(
      HttpStatus.NOT_FOUND,
      'member_not_found',
      `the group has no member with id ${memberId}`,
    );
  }
}

@Injectable()
export class MembersService {
  constructor(
    private readonly membersRepository: MembersRepository,
    private readonly groupsRepository: GroupsRepository,
    private readonly accessService: GroupAccessService,
    private readonly clock: Clock,
  ) {}

  updateShareFlags(
    userId: string,
    groupId: string,
    shareFlags: Partial<ShareFlags>,
  ): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, () =>
      this.membersRepository.updateShareFlags(groupId, userId, shareFlags),
    );
  }

  leaveGroup(userId: string, groupId: string): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, async () => {
      await this.membersRepository.deleteMembership(groupId, userId);
      await this.groupsRepository.deleteGroupIfEmpty(groupId);
    });
  }

  /** Also replaces the invite code, which the removed member knows. */
  removeMember(
    userId: string,
    groupId: string,
    memberId: string,
  ): Promise<void> {
    return this.accessService.runAsOwner(userId, groupId, async access => {
      assertOtherMember(access, memberId);
      await this.membersRepository.deleteMembership(groupId, memberId);
      await this.groupsRepository.updateInviteCode(
        groupId,
        generateInviteCode(),
      );
    });
  }

  /** A block applies in both directions and in every group that the two users share. */
  blockMember(
    userId: string,
    groupId: string,
    memberId: string,
  ): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, async access => {
      assertOtherMember(access, memberId);
      await this.membersRepository.insertBlock(
        userId,
        memberId,
        this.clock.getNow(),
      );
    });
  }

  unblockMember(
    userId: string,
    groupId: string,
    memberId: string,
  ): Promise<void> {
    return this.accessService.runAsMember(userId, groupId, () =>
      this.membersRepository.deleteBlock(userId, memberId),
    );
  }
}
