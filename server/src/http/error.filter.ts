import { STATUS_CODES } from 'node:http';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { ApiError } from '@sorrel/domain';
import { snakeCase } from 'es-toolkit';
import type { Response } from 'express';
import { z } from 'zod';
import { DatabaseUnavailableError } from '../database/databaseErrors.ts';
import { ApiException } from './apiException.ts';

/** What Express middleware throws for a bad request, such as an oversized body. */
const middlewareErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
});

function buildApiError(statusCode: number, message: string): ApiError {
  return {
    statusCode,
    code: snakeCase(STATUS_CODES[statusCode] ?? 'error'),
    message,
  };
}

function convertExpectedError(error: unknown): ApiError | undefined {
  if (error instanceof ApiException) {
    return {
      statusCode: error.getStatus(),
      code: error.code,
      message: error.message,
    };
  }
  if (error instanceof HttpException) {
    return buildApiError(error.getStatus(), error.message);
  }
  const { data } = middlewareErrorSchema.safeParse(error);
  return data && buildApiError(data.status, data.message);
}

function convertServerError(error: unknown): ApiError {
  if (error instanceof DatabaseUnavailableError) {
    return {
      statusCode: HttpStatus.SERVICE_UNAVAILABLE,
      code: 'database_unavailable',
      message: 'the database did not answer',
    };
  }
  return buildApiError(
    HttpStatus.INTERNAL_SERVER_ERROR,
    'the server could not complete the request',
  );
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const expectedError = convertExpectedError(error);
    if (!expectedError) {
      response.log.error({ err: error }, 'unexpected error');
    }
    if (response.headersSent) {
      // Closing the socket is the only way to mark a streamed body as incomplete.
      response.destroy();
      return;
    }
    const body = expectedError ?? convertServerError(error);
    response.status(body.statusCode).json(body);
  }
}
