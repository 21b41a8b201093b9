import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.ts';
import { RateLimitsModule } from '../rateLimits/rateLimits.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { BillingController } from './billing.controller.ts';
import { BillingRepository } from './billing.repository.ts';
import { BillingService } from './billing.service.ts';
import { EntitlementsService } from './entitlements.service.ts';

@Module({
  imports: [JobsModule, RateLimitsModule, UsersModule],
  controllers: [BillingController],
  providers: [BillingService, BillingRepository, EntitlementsService],
})
export class BillingModule {}
