import {
  type CanActivate,
  type ExecutionContext,
  HttpStatus,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiException } from '../http/apiException.ts';
import { type AuthenticatedRequest, IS_PUBLIC } from './auth.decorators.ts';
import { SessionsService } from './sessions.service.ts';

/** Requires a session on every route that is not marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (
      this.reflector.get<boolean | undefined>(IS_PUBLIC, context.getHandler())
    ) {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await this.sessionsService.findSession(token));
    if (!session) {
      throw new ApiException(
        HttpStatus.UNAUTHORIZED,
        'unauthorized',
        'the bearer token is missing, unknown or revoked',
      );
    }
    request.userId = session.userId;
    request.sessionId = session.id;
    return true;
  }
}
