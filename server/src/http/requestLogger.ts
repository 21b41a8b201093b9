import type { Request, Response } from 'express';
import pg from 'pg';
import type { DestinationStream, LevelWithSilent } from 'pino';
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
