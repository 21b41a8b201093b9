import type { LoggerService } from '@nestjs/common';
import { noop, pick } from 'es-toolkit';
import type { Request, Response } from 'express';
import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, pino } from 'pino';
import { type HttpLogger, pinoHttp } from 'pino-http';

function serializeError(error: Error): object {
  // PostgreSQL quotes row values in `message` and `detail`.
  if (error instanceof pg.DatabaseError) {
    return {
      type: 'DatabaseError',
      code: error.code,
      table: error.table,
      constraint: error.constraint,
      routine: error.routine,
    };
  }
  return { type: error.name, stack: error.stack };
}

/** Logs the route pattern and never the URL, headers or body, which hold tokens, addresses and health data. */
export function createRequestLogger(
  level: LevelWithSilent,
  destination: DestinationStream,
): HttpLogger<Request, Response> {
  return pinoHttp<Request, Response>(
    {
      level,
      wrapSerializers: false,
      // For a 5xx, pino-http adds an error with its own stack. ErrorFilter logs the real one.
      customErrorObject: (_request, _response, _error, fields) =>
        pick(fields, ['res', 'responseTime']),
      serializers: {
        req: (request: Request) => ({ id: request.id, method: request.method }),
        res: (response: Response) => ({
          statusCode: response.statusCode,
          route: response.req.route?.path,
        }),
        err: serializeError,
      },
    },
    destination,
  );
}

/** Writes the warnings and errors of Nest's `Logger` in the request log's format. */
export function createServiceLogger(
  level: LevelWithSilent,
  destination: DestinationStream,
): LoggerService {
  const logger = pino({ level }, destination);
  return {
    log: noop,
    warn: (message, context) => logger.warn({ context }, String(message)),
    error: (message, stack, context) =>
      logger.error({ context, stack }, String(message)),
  };
}
