import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JobsModule } from '../jobs/jobs.module.ts';
import { MailModule } from '../mail/mail.module.ts';
import { RateLimitsModule } from '../rateLimits/rateLimits.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthGuard } from './auth.guard.ts';
import { EmailCodesRepository } from './emailCodes.repository.ts';
import { EmailCodesService } from './emailCodes.service.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './signIn.service.ts';

@Module({
  imports: [JobsModule, MailModule, RateLimitsModule, SyncModule, UsersModule],
  controllers: [AuthController],
  providers: [
    EmailCodesService,
    EmailCodesRepository,
    SessionsService,
    SessionsRepository,
    SignInService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [EmailCodesService, SessionsService, SignInService],
})
export class AuthModule {}
