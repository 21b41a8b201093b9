import { randomBytes } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { minutesInDay } from 'date-fns/constants';
import { differenceInDays } from 'date-fns/differenceInDays';
import { subDays } from 'date-fns/subDays';
import { Clock } from '../clock/clock.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import {
  SessionsRepository,
  type StoredSession,
} from './sessions.repository.ts';

const TOKEN_BYTE_COUNT = 32;
const MAX_IDLE_DAY_COUNT = 180;

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly sessionsRepository: SessionsRepository,
    private readonly jobsService: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'delete_expired_sessions',
      intervalMin: minutesInDay,
      run: () =>
        this.sessionsRepository.deleteSessionsUnusedSince(
          subDays(this.clock.getNow(), MAX_IDLE_DAY_COUNT),
        ),
    });
  }

  async issueToken(userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.sessionsRepository.insertSession(
      userId,
      token,
      this.clock.getNow(),
    );
    return token;
  }

  /** Returns the session of `token`, unless it has expired, and postpones its expiry. */
  async authenticateToken(token: string): Promise<StoredSession | undefined> {
    const now = this.clock.getNow();
    const session = await this.sessionsRepository.findSession(
      token,
      subDays(now, MAX_IDLE_DAY_COUNT),
    );
    if (session && differenceInDays(now, session.lastUsedAt) >= 1) {
      await this.sessionsRepository.recordUse(session.id, now);
    }
    return session;
  }

  revokeSession(sessionId: string): Promise<void> {
    return this.sessionsRepository.deleteSession(sessionId);
  }

  revokeOtherSessions(currentSession: StoredSession): Promise<void> {
    return this.sessionsRepository.deleteOtherSessions(currentSession);
  }

  revokeAllSessions(userId: string): Promise<void> {
    return this.sessionsRepository.deleteAllSessions(userId);
  }
}
