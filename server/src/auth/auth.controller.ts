import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
} from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import {
  type EmailCodeRequest,
  emailCodeRequestSchema,
  type Session,
  type SessionRequest,
  sessionRequestSchema,
  sessionSchema,
} from '@sorrel/domain';
import { Public, SessionId, UserId } from './auth.decorators.ts';
import { EmailCodesService } from './emailCodes.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './signIn.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly emailCodesService: EmailCodesService,
    private readonly signInService: SignInService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Public()
  @Post('email-codes')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendCode(
    @Body({ schema: emailCodeRequestSchema }) body: EmailCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.emailCodesService.sendCode(body.email, ipAddress);
  }

  @Public()
  @Post('sessions')
  @ApiCreatedResponse({ standardSchema: sessionSchema })
  createSession(
    @Body({ schema: sessionRequestSchema }) body: SessionRequest,
  ): Promise<Session> {
    return this.signInService.signInWithCode(body);
  }

  @Delete('sessions/current')
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeSession(@SessionId() sessionId: string): Promise<void> {
    return this.sessionsService.revokeSession(sessionId);
  }

  @Delete('sessions/others')
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeOtherSessions(
    @UserId() userId: string,
    @SessionId() sessionId: string,
  ): Promise<void> {
    return this.sessionsService.revokeOtherSessions({ id: sessionId, userId });
  }
}
