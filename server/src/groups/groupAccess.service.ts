import { HttpStatus, Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { ApiException } from '../http/apiException.ts';
import { type GroupRow, GroupsRepository } from './groups.repository.ts';
import {
  type Member,
  MembersRepository,
} from './members/members.repository.ts';

/** `viewer` is the member who made the request. */
export type GroupAccess = {
  group: GroupRow;
  viewer: Member;
  members: Member[];
  /** The members, `viewer` included, with no block between them and `viewer`. */
  visibleMembers: Member[];
};

export function assertOwner({ group, viewer }: GroupAccess): void {
  if (group.ownerId !== viewer.userId) {
    throw new ApiException(
      HttpStatus.FORBIDDEN,
      'owner_required',
      `the user is not the owner of group ${group.id}`,
    );
  }
}

/** The access check of every route under `/groups/:groupId`. */
@Injectable()
export class GroupAccessService {
  constructor(
    private readonly groupsRepository: GroupsRepository,
    private readonly membersRepository: MembersRepository,
    private readonly database: Database,
  ) {}

  /** Throws the same 404 for a missing group and for a non-member. */
  async getAccess(userId: string, groupId: string): Promise<GroupAccess> {
    const group = await this.groupsRepository.findUserGroup(userId, groupId);
    const members = await this.membersRepository.listMembers([groupId], userId);
    const viewer = members.find(member => member.userId === userId);
    if (!group || !viewer) {
      throw new ApiException(
        HttpStatus.NOT_FOUND,
        'group_not_found',
        `the user has no group with id ${groupId}`,
      );
    }
    const visibleMembers = members.filter(
      member => !member.isBlocked && !member.hasBlockedViewer,
    );
    return { group, viewer, members, visibleMembers };
  }

  /** Runs a write with the group locked, so that its members cannot change meanwhile. */
  runAsMember(
    userId: string,
    groupId: string,
    operation: (access: GroupAccess) => Promise<void>,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.groupsRepository.lockGroup(groupId);
      await operation(await this.getAccess(userId, groupId));
    });
  }

  runAsOwner(
    userId: string,
    groupId: string,
    operation: (access: GroupAccess) => Promise<void>,
  ): Promise<void> {
    return this.runAsMember(userId, groupId, access => {
      assertOwner(access);
      return operation(access);
    });
  }
}
