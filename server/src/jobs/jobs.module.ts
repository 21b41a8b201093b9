import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { JobsRepository } from './jobs.repository.ts';
import { JobsService } from './jobs.service.ts';

@Module({
  imports: [ScheduleModule.forRoot()],
  providers: [JobsService, JobsRepository],
  exports: [JobsService],
})
export class JobsModule {}
