import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.ts';
import { QuotasModule } from '../quotas/quotas.module.ts';
import { RateLimitsModule } from '../rateLimits/rateLimits.module.ts';
import { GroundingRepository } from './grounding/grounding.repository.ts';
import { GroundingService } from './grounding/grounding.service.ts';
import { RecognitionService } from './recognition.service.ts';
import { ScansController } from './scans.controller.ts';
import { ScansRepository } from './scans.repository.ts';
import { ScansService } from './scans.service.ts';

@Module({
  imports: [JobsModule, QuotasModule, RateLimitsModule],
  controllers: [ScansController],
  providers: [
    GroundingService,
    GroundingRepository,
    RecognitionService,
    ScansService,
    ScansRepository,
  ],
})
export class ScansModule {}
