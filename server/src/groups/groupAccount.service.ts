import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import {
  type GroupData,
  GroupExportRepository,
} from './groupExport.repository.ts';
import { GroupsRepository } from './groups.repository.ts';
import { MembersRepository } from './members/members.repository.ts';

/** The part of account deletion and data export that concerns groups. */
@Injectable()
export class GroupAccountService {
  constructor(
    private readonly groupsRepository: GroupsRepository,
    private readonly membersRepository: MembersRepository,
    private readonly exportRepository: GroupExportRepository,
    private readonly database: Database,
  ) {}

  leaveAllGroups(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const groups = await this.groupsRepository.listUserGroups(userId);
      // Lock in id order so that two concurrent calls cannot deadlock.
      for (const groupId of groups.map(group => group.id).sort()) {
        await this.groupsRepository.lockGroup(groupId);
        await this.membersRepository.deleteMembership(groupId, userId);
        await this.groupsRepository.deleteGroupIfEmpty(groupId);
      }
    });
  }

  exportGroupData(userId: string): Promise<GroupData> {
    return this.exportRepository.getGroupData(userId);
  }
}
