import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { JobsModule } from '../jobs/jobs.module.ts';
import { RateLimitsModule } from '../rateLimits/rateLimits.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AssetLinksController } from './assetLinks.controller.ts';
import { PasskeyChallengesRepository } from './passkeyChallenges.repository.ts';
import { PasskeyChallengesService } from './passkeyChallenges.service.ts';
import { PasskeysController } from './passkeys.controller.ts';
import { PasskeysRepository } from './passkeys.repository.ts';
import { PasskeysService } from './passkeys.service.ts';
import { RelyingPartyService } from './relyingParty.service.ts';

@Module({
  imports: [AuthModule, JobsModule, RateLimitsModule, UsersModule],
  controllers: [AssetLinksController, PasskeysController],
  providers: [
    PasskeyChallengesRepository,
    PasskeyChallengesService,
    PasskeysRepository,
    PasskeysService,
    RelyingPartyService,
  ],
})
export class PasskeysModule {}
