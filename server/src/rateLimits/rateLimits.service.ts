import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { Clock } from '../clock/clock.ts';
import { ApiException } from '../http/apiException.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { RateLimitsRepository } from './rateLimits.repository.ts';

export type RateLimit = { name: string; maxPerHour: number };

/** Hourly limits that all instances share. */
@Injectable()
export class RateLimitsService implements OnModuleInit {
  constructor(
    private readonly rateLimitsRepository: RateLimitsRepository,
    private readonly jobsService: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'delete_ended_rate_limits',
      intervalMin: 60,
      run: () =>
        this.rateLimitsRepository.deleteEndedWindows(this.clock.getNow()),
    });
  }

  /** Counts one request by `subject` and throws 429 past the limit. A rolled-back transaction would undo the count. */
  async enforceLimit(
    { name, maxPerHour }: RateLimit,
    subject: string,
  ): Promise<void> {
    const now = this.clock.getNow();
    const requestCount = await this.rateLimitsRepository.incrementCount(
      `${name}:${subject}`,
      now,
      addHours(now, 1),
    );
    if (requestCount > maxPerHour) {
      throw new ApiException(
        HttpStatus.TOO_MANY_REQUESTS,
        'too_many_requests',
        `${name} is limited to ${maxPerHour} requests an hour`,
      );
    }
  }
}
