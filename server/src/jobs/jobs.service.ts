import { Injectable, Logger } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { Clock } from '../clock/clock.ts';
import { JobsRepository } from './jobs.repository.ts';

type Job = { name: string; intervalMin: number; run: () => Promise<void> };

/** Runs each registered job once per interval across all instances. */
@Injectable()
export class JobsService {
  private readonly logger = new Logger(JobsService.name);
  private readonly jobs: Job[] = [];

  constructor(
    private readonly jobsRepository: JobsRepository,
    private readonly clock: Clock,
  ) {}

  registerJob(job: Job): void {
    this.jobs.push(job);
  }

  @Interval(millisecondsInMinute)
  async runDueJobs(): Promise<void> {
    for (const job of this.jobs) {
      const now = this.clock.getNow();
      try {
        if (
          await this.jobsRepository.claimRun(
            job.name,
            now,
            addMinutes(now, job.intervalMin),
          )
        ) {
          await job.run();
        }
      } catch (error) {
        this.logger.error(`job ${job.name} failed: ${String(error)}`);
      }
    }
  }
}
