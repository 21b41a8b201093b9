import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.ts';
import {
  SessionsRepository,
  type StoredSession,
} from './sessions.repository.ts';

const TOKEN_BYTE_COUNT = 32;

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessionsRepository: SessionsRepository,
    private readonly clock: Clock,
  ) {}

  async issueToken(userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.sessionsRepository.insertSession(
      userId,
      token,
      this.clock.getNow(),
    );
    return token;
  }

  findSession(token: string): Promise<StoredSession | undefined> {
    return this.sessionsRepository.findSession(token);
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
