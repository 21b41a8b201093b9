import 'reflect-metadata';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { MAX_REQUEST_BODY_BYTES } from '@sorrel/domain';
import helmet from 'helmet';
import { AppModule } from './app.module.ts';
import type { ServerDependencies } from './dependencies.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { RequestValidationPipe } from './http/validation.pipe.ts';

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
      logger:
        config.LOG_LEVEL !== 'silent' &&
        new ConsoleLogger({
          json: true,
          logLevels: ['warn', 'error', 'fatal'],
        }),
    },
  );
  app.set('trust proxy', config.TRUSTED_PROXIES ?? false);
  app.use(createRequestLogger(config.LOG_LEVEL, logDestination));
  app.use(helmet());
  app.useBodyParser('json', { limit: MAX_REQUEST_BODY_BYTES });
  app.useGlobalPipes(new RequestValidationPipe());
  app.useGlobalFilters(new ErrorFilter());
  serveOpenApiDocument(app);
  return app;
}
