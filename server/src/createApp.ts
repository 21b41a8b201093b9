import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { MAX_SYNC_BODY_BYTES } from '@sorrel/domain';
import { json, type RequestHandler } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.ts';
import type { ServerDependencies } from './dependencies.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { createRequestLogger, createServiceLogger } from './http/loggers.ts';
import { RequestValidationPipe } from './http/validation.pipe.ts';
import { RequestRateGuard } from './rateLimits/requestRate.guard.ts';

const MAX_JSON_BODY_BYTES = 100_000;
// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as the server closes it.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Android's HTTP cache would otherwise keep replies and search URLs on disk after a sign-out or a deletion. */
const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

function serveOpenApiDocument(app: NestExpressApplication): void {
  const options = new DocumentBuilder()
    .setTitle('Sorrel')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, options),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'openapi.json',
    },
  );
}

export async function createApp(
  dependencies: ServerDependencies,
): Promise<NestExpressApplication> {
  const { config, logDestination } = dependencies;
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(dependencies),
    {
      abortOnError: false,
      bodyParser: false,
      logger: createServiceLogger(config.LOG_LEVEL, logDestination),
    },
  );
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', config.TRUSTED_PROXIES ?? false);
  app.set('etag', false);
  app.use(createRequestLogger(config.LOG_LEVEL, logDestination));
  app.use(helmet(), preventCaching);
  app.use('/sync', json({ limit: MAX_SYNC_BODY_BYTES }));
  app.use(json({ limit: MAX_JSON_BODY_BYTES }));
  // Runs after AuthGuard, which identifies the user.
  app.useGlobalGuards(app.get(RequestRateGuard));
  app.useGlobalPipes(new RequestValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  serveOpenApiDocument(app);
  return app;
}
