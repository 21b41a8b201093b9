import { Injectable } from '@nestjs/common';
import type { Session, SessionRequest } from '@sorrel/domain';
import { Clock } from '../clock/clock.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { EmailCodesService } from './emailCodes.service.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly emailCodesService: EmailCodesService,
    private readonly sessionsService: SessionsService,
    private readonly usersRepository: UsersRepository,
    private readonly clock: Clock,
  ) {}

  async signInWithCode({ email, code }: SessionRequest): Promise<Session> {
    await this.emailCodesService.consumeCode(email, code);
    return this.createSession(email);
  }

  /** Creates the account on first use. The caller has verified `email`. */
  async createSession(email: string): Promise<Session> {
    const userId = await this.usersRepository.findOrCreateUserId(
      email,
      this.clock.getNow(),
    );
    return {
      token: await this.sessionsService.issueToken(userId),
      userId,
      email,
    };
  }
}
