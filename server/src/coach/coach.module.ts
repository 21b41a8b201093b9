import { Module } from '@nestjs/common';
import { QuotasModule } from '../quotas/quotas.module.ts';
import { RateLimitsModule } from '../rateLimits/rateLimits.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { CoachController } from './coach.controller.ts';
import { CoachRepository } from './coach.repository.ts';
import { CoachService } from './coach.service.ts';

@Module({
  imports: [QuotasModule, RateLimitsModule, UsersModule],
  controllers: [CoachController],
  providers: [CoachService, CoachRepository],
})
export class CoachModule {}
