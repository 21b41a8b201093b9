import { Inject, Injectable, Logger } from '@nestjs/common';
import {
  addDays,
  buildCoachDraft,
  type CoachContext,
  type CoachDraft,
  type CoachRequest,
  type CoachTask,
  createCoachTask,
  getLocalDate,
} from '@sorrel/domain';
import { Clock } from '../clock/clock.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import {
  type RateLimit,
  RateLimitsService,
} from '../rateLimits/rateLimits.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { CoachRepository } from './coach.repository.ts';
import { COACH_MODEL, type CoachModel } from './coachModel.ts';

/** Below the app's request timeout, so that the standard session still reaches it. */
const MODEL_TIMEOUT_MS = 15_000;
const RESERVATION_TIMEOUT_MS = 2 * MODEL_TIMEOUT_MS;
/** A load lifted before this period is no guide to today's. */
const HISTORY_DAY_COUNT = 90;
const COACH_RATE_LIMIT: RateLimit = { name: 'coach', maxPerHour: 30 };

@Injectable()
export class CoachService {
  private readonly logger = new Logger(CoachService.name);

  constructor(
    @Inject(COACH_MODEL) private readonly coachModel: CoachModel,
    private readonly coachRepository: CoachRepository,
    private readonly usersRepository: UsersRepository,
    private readonly quotasService: QuotasService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly clock: Clock,
  ) {}

  /** Uses quota only for a session that the model chose and the client is still waiting for. */
  async createDraft(
    userId: string,
    request: CoachRequest,
    disconnectSignal: AbortSignal,
  ): Promise<CoachDraft> {
    await this.rateLimitsService.enforceLimit(COACH_RATE_LIMIT, userId);
    const context = await this.loadContext(userId, request);
    const task = createCoachTask(context);

    const reservationId = await this.quotasService.reserveQuota(
      userId,
      'coachSessions',
      RESERVATION_TIMEOUT_MS,
    );
    const answer = await this.requestAnswer(task, disconnectSignal);
    const draft = buildCoachDraft(context, task, answer);
    if (draft.isStandard || disconnectSignal.aborted) {
      await this.quotasService.releaseQuota(reservationId);
    } else {
      await this.quotasService.commitQuota(reservationId);
    }
    return draft;
  }

  private async loadContext(
    userId: string,
    request: CoachRequest,
  ): Promise<CoachContext> {
    const now = this.clock.getNow();
    const { timeZone } = await this.usersRepository.getUser(userId, now);
    const today = getLocalDate(now.getTime(), timeZone);
    const [history, units] = await Promise.all([
      this.coachRepository.listHistory(userId, {
        start: addDays(today, -HISTORY_DAY_COUNT),
        end: today,
      }),
      this.coachRepository.getUnits(userId),
    ]);
    return { request, today, history, weightUnit: units.weight };
  }

  /** Returns `null` when the model fails or times out. */
  private async requestAnswer(
    task: CoachTask,
    disconnectSignal: AbortSignal,
  ): Promise<unknown> {
    const timeoutSignal = AbortSignal.timeout(MODEL_TIMEOUT_MS);
    try {
      return await this.coachModel.selectExercises(
        task,
        AbortSignal.any([timeoutSignal, disconnectSignal]),
      );
    } catch (error) {
      this.logger.warn(
        timeoutSignal.aborted
          ? `coach model timed out after ${MODEL_TIMEOUT_MS} ms`
          : `coach model failed: ${String(error)}`,
      );
      return null;
    }
  }
}
