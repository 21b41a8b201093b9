import { randomUUID } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import {
  type CreateGroupRequest,
  DEFAULT_SHARE_FLAGS,
  type Group,
  type JoinGroupRequest,
  MAX_GROUPS_PER_USER,
  MAX_MEMBER_COUNT,
  type ShareFlags,
} from '@sorrel/domain';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { ApiException } from '../http/apiException.ts';
import {
  type RateLimit,
  RateLimitsService,
} from '../rateLimits/rateLimits.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { generateInviteCode } from './generateInviteCode.ts';
import { GroupAccessService } from './groupAccess.service.ts';
import { type GroupRow, GroupsRepository } from './groups.repository.ts';
import {
  type Member,
  MembersRepository,
} from './members/members.repository.ts';

const USER_JOIN_LIMIT: RateLimit = {
  name: 'group_joins_per_user',
  maxPerHour: 20,
};
const IP_JOIN_LIMIT: RateLimit = {
  name: 'group_joins_per_ip',
  maxPerHour: 300,
};

/** Copies member fields by name, because `Member` also holds private ones. */
function buildGroup(
  group: GroupRow,
  members: Member[],
  viewerId: string,
): Group {
  const viewer = members.find(member => member.userId === viewerId);
  return {
    ...group,
    members: members.map(({ userId, displayName, joinedAt, isBlocked }) => ({
      userId,
      displayName,
      role: userId === group.ownerId ? 'owner' : 'member',
      joinedAt,
      isBlocked,
    })),
    shareFlags: viewer?.shareFlags ?? DEFAULT_SHARE_FLAGS,
  };
}

@Injectable()
export class GroupsService {
  constructor(
    private readonly groupsRepository: GroupsRepository,
    private readonly membersRepository: MembersRepository,
    private readonly usersRepository: UsersRepository,
    private readonly accessService: GroupAccessService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listGroups(userId: string): Promise<Group[]> {
    const groups = await this.groupsRepository.listUserGroups(userId);
    const members = await this.membersRepository.listMembers(
      groups.map(group => group.id),
      userId,
    );
    return groups.map(group =>
      buildGroup(
        group,
        members.filter(member => member.groupId === group.id),
        userId,
      ),
    );
  }

  async getGroup(userId: string, groupId: string): Promise<Group> {
    const { group, members } = await this.accessService.getAccess(
      userId,
      groupId,
    );
    return buildGroup(group, members, userId);
  }

  createGroup(
    userId: string,
    { id = randomUUID(), name, shareFlags }: CreateGroupRequest,
  ): Promise<Group> {
    return this.database.runInTransaction(async () => {
      await this.usersRepository.lockUser(userId);
      const isNew = await this.groupsRepository.insertGroup(
        id,
        name,
        generateInviteCode(),
        this.clock.getNow(),
      );
      if (isNew) {
        await this.addMember(userId, id, shareFlags);
      } else {
        // The user may have switched a flag off between a timeout and this retry.
        await this.membersRepository.updateShareFlags(id, userId, shareFlags);
      }
      return this.getGroup(userId, id);
    });
  }

  async joinGroup(
    userId: string,
    { inviteCode, shareFlags }: JoinGroupRequest,
    ipAddress: string,
  ): Promise<Group> {
    await this.rateLimitsService.enforceLimit(USER_JOIN_LIMIT, userId);
    await this.rateLimitsService.enforceLimit(IP_JOIN_LIMIT, ipAddress);

    return this.database.runInTransaction(async () => {
      await this.usersRepository.lockUser(userId);
      const groupId =
        await this.groupsRepository.lockGroupByInviteCode(inviteCode);
      if (!groupId) {
        throw new ApiException(
          HttpStatus.NOT_FOUND,
          'unknown_invite_code',
          'inviteCode matches no group',
        );
      }
      await this.addMember(userId, groupId, shareFlags);
      return this.getGroup(userId, groupId);
    });
  }

  renameGroup(userId: string, groupId: string, name: string): Promise<void> {
    return this.accessService.runAsOwner(userId, groupId, () =>
      this.groupsRepository.updateName(groupId, name),
    );
  }

  replaceInviteCode(userId: string, groupId: string): Promise<void> {
    return this.accessService.runAsOwner(userId, groupId, () =>
      this.groupsRepository.updateInviteCode(groupId, generateInviteCode()),
    );
  }

  /** The caller holds the locks on the user and the group, which keeps both limits exact. */
  private async addMember(
    userId: string,
    groupId: string,
    shareFlags: ShareFlags,
  ): Promise<void> {
    const userGroups = await this.groupsRepository.listUserGroups(userId);
    if (userGroups.some(group => group.id === groupId)) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'already_member',
        `the user is already a member of group ${groupId}`,
      );
    }
    if (userGroups.length >= MAX_GROUPS_PER_USER) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'too_many_groups',
        `a user is limited to ${MAX_GROUPS_PER_USER} groups`,
      );
    }
    if (
      (await this.membersRepository.countMembers(groupId)) >= MAX_MEMBER_COUNT
    ) {
      throw new ApiException(
        HttpStatus.CONFLICT,
        'group_full',
        `a group is limited to ${MAX_MEMBER_COUNT} members`,
      );
    }
    await this.membersRepository.insertMembership(
      groupId,
      userId,
      shareFlags,
      this.clock.getNow(),
    );
  }
}
