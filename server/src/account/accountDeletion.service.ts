import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import type { SessionRequest } from '@sorrel/domain';
import { EmailCodesService } from '../auth/emailCodes.service.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { GroupAccountService } from '../groups/groupAccount.service.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { UsersRepository } from '../users/users.repository.ts';

@Injectable()
export class AccountDeletionService implements OnModuleInit {
  private readonly logger = new Logger(AccountDeletionService.name);
  constructor(
    private readonly usersRepository: UsersRepository,
    private readonly emailCodesService: EmailCodesService,
    private readonly sessionsService: SessionsService,
    private readonly groupAccountService: GroupAccountService,
    private readonly jobsService: JobsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'purge_deleted_users',
      intervalMin: 60,
      run: () => this.usersRepository.purgeDeletedUsers(),
    });
  }

  /** Makes the account unreachable at once. The purge job removes its rows. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.usersRepository.markUserDeleted(userId, this.clock.getNow());
      await this.sessionsService.revokeAllSessions(userId);
      await this.groupAccountService.leaveAllGroups(userId);
    });
    // After a database restore, the operator repeats the deletions in this log.
    this.logger.warn(`account ${userId} deleted`);
  }

  /** Returns false when the verified address has no account. */
  async deleteAccountWithCode({
    email,
    code,
  }: SessionRequest): Promise<boolean> {
    await this.emailCodesService.consumeCode(email, code);
    const userId = await this.usersRepository.findUserId(email);
    if (userId === undefined) {
      return false;
    }
    await this.deleteAccount(userId);
    return true;
  }
}
