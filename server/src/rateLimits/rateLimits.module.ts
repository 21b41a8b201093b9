import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.ts';
import { RateLimitsRepository } from './rateLimits.repository.ts';
import { RateLimitsService } from './rateLimits.service.ts';

@Module({
  imports: [JobsModule],
  providers: [RateLimitsService, RateLimitsRepository],
  exports: [RateLimitsService],
})
export class RateLimitsModule {}
