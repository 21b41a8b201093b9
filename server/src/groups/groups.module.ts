import { Module } from '@nestjs/common';
import { RateLimitsModule } from '../rateLimits/rateLimits.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { ChallengesController } from './challenges/challenges.controller.ts';
import { ChallengesRepository } from './challenges/challenges.repository.ts';
import { ChallengesService } from './challenges/challenges.service.ts';
import { FeedController } from './feed/feed.controller.ts';
import { FeedRepository } from './feed/feed.repository.ts';
import { FeedService } from './feed/feed.service.ts';
import { FeedActionsService } from './feed/feedActions.service.ts';
import { ProgressRepository } from './feed/progress.repository.ts';
import { ProgressService } from './feed/progress.service.ts';
import { GroupAccessService } from './groupAccess.service.ts';
import { GroupAccountService } from './groupAccount.service.ts';
import { GroupExportRepository } from './groupExport.repository.ts';
import { GroupsController } from './groups.controller.ts';
import { GroupsRepository } from './groups.repository.ts';
import { GroupsService } from './groups.service.ts';
import { MembersController } from './members/members.controller.ts';
import { MembersRepository } from './members/members.repository.ts';
import { MembersService } from './members/members.service.ts';

@Module({
  imports: [RateLimitsModule, UsersModule],
  controllers: [
    GroupsController,
    MembersController,
    FeedController,
    ChallengesController,
  ],
  providers: [
    ChallengesRepository,
    ChallengesService,
    FeedActionsService,
    FeedRepository,
    FeedService,
    GroupAccessService,
    GroupAccountService,
    GroupExportRepository,
    GroupsRepository,
    GroupsService,
    MembersRepository,
    MembersService,
    ProgressRepository,
    ProgressService,
  ],
  exports: [GroupAccountService],
})
export class GroupsModule {}
