import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';

export const IS_PUBLIC = Symbol('isPublic');

export type AuthenticatedRequest = Request & {
  userId: string;
  sessionId: string;
};

function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.switchToHttp().getRequest();
}

/** Lets a route be called without a session token. */
export function Public(): MethodDecorator {
  return applyDecorators(
    SetMetadata(IS_PUBLIC, true),
    ApiOperation({ security: [] }),
  );
}

export const UserId = createParamDecorator(
  (_data, context) => getRequest(context).userId,
);
export const SessionId = createParamDecorator(
  (_data, context) => getRequest(context).sessionId,
);
