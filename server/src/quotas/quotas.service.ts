import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import {
  addDays,
  FREE_QUOTA_LIMITS,
  getInstantMs,
  getLocalDate,
  getQuotaPeriod,
  type QuotaKind,
  type RemainingQuotas,
} from '@sorrel/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { minutesInDay } from 'date-fns/constants';
import { subWeeks } from 'date-fns/subWeeks';
import { mapValues } from 'es-toolkit';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { ApiException } from '../http/apiException.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { type User, UsersRepository } from '../users/users.repository.ts';
import { QuotasRepository } from './quotas.repository.ts';

@Injectable()
export class QuotasService implements OnModuleInit {
  constructor(
    private readonly quotasRepository: QuotasRepository,
    private readonly usersRepository: UsersRepository,
    private readonly jobsService: JobsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'delete_ended_quota_periods',
      intervalMin: minutesInDay,
      run: () =>
        this.quotasRepository.deletePeriodsEndedBefore(
          subWeeks(this.clock.getNow(), 1),
        ),
    });
  }

  async getRemainingQuotas(user: User): Promise<RemainingQuotas> {
    if (user.premium) {
      return { photoScans: null, coachSessions: null };
    }
    const now = this.clock.getNow();
    const useCounts = await this.quotasRepository.countUses(
      user.id,
      getLocalDate(now.getTime(), user.timeZone),
      now,
    );
    return mapValues(FREE_QUOTA_LIMITS, (limit, kind) =>
      Math.max(0, limit - useCounts[kind]),
    );
  }

  /** Returns a reservation id, or throws 402. The reservation expires unless committed within `timeoutMs`. */
  reserveQuota(
    userId: string,
    kind: QuotaKind,
    timeoutMs: number,
  ): Promise<string> {
    return this.database.runInTransaction(async () => {
      await this.usersRepository.lockUser(userId);
      const now = this.clock.getNow();
      const user = await this.usersRepository.getUser(userId, now);
      const remainingQuotas = await this.getRemainingQuotas(user);
      if (remainingQuotas[kind] === 0) {
        throw new ApiException(
          HttpStatus.PAYMENT_REQUIRED,
          'quota_exceeded',
          `the free limit of ${FREE_QUOTA_LIMITS[kind]} ${kind} is used`,
        );
      }

      const period = getQuotaPeriod(
        kind,
        getLocalDate(now.getTime(), user.timeZone),
      );
      return this.quotasRepository.insertReservation({
        userId,
        kind,
        periodEndDate: period.end,
        periodEndsAt: new Date(
          getInstantMs(addDays(period.end, 1), '00:00', user.timeZone),
        ),
        expiresAt: addMilliseconds(now, timeoutMs),
      });
    });
  }

  /** Moves the expiry to `timeoutMs` from now. Has no effect on an expired or committed reservation. */
  extendReservation(reservationId: string, timeoutMs: number): Promise<void> {
    const now = this.clock.getNow();
    return this.quotasRepository.updateExpiry(
      reservationId,
      now,
      addMilliseconds(now, timeoutMs),
    );
  }

  /** Makes the use permanent. Returns false when the reservation has expired or was released. */
  commitQuota(reservationId: string): Promise<boolean> {
    return this.quotasRepository.commitReservation(
      reservationId,
      this.clock.getNow(),
    );
  }

  /** Has no effect on a committed reservation. */
  releaseQuota(reservationId: string): Promise<void> {
    return this.quotasRepository.deleteUncommittedReservation(reservationId);
  }
}
