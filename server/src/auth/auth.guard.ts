import {
  type CanActivate,
  type ExecutionContext,
  HttpStatus,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { SYNC_EPOCH_HEADER } from '@sorrel/domain';
import type { Response } from 'express';
import { ApiException } from '../http/apiException.ts';
import { SyncService } from '../sync/sync.service.ts';
import { type AuthenticatedRequest, IS_PUBLIC } from './auth.decorators.ts';
import { SessionsService } from './sessions.service.ts';

/** Requires a session on every route that is not marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
    private readonly syncService: SyncService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (
      this.reflector.get<boolean | undefined>(IS_PUBLIC, context.getHandler())
    ) {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session =
      token && (await this.sessionsService.authenticateToken(token));
    if (!session) {
      // A changed epoch tells the phone that a restore lost its session, so it keeps its records.
      context
        .switchToHttp()
        .getResponse<Response>()
        .setHeader(SYNC_EPOCH_HEADER, await this.syncService.getEpoch());
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'unauthorized',
        'the bearer token is missing, unknown, expired or revoked',
      );
    }
    request.userId = session.userId;
    request.sessionId = session.id;
    return true;
  }
}
