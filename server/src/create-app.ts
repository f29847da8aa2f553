import { StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { WsAdapter } from '@nestjs/platform-ws';
import { pino } from 'pino';
import { AppModule } from './app.module.js';
import { createAppVersionCheck } from './common/app-version.js';
import type { AppDependencies } from './common/common.module.js';
import { ErrorFilter } from './common/errors/error.filter.js';
import { ValidationPipe } from './common/errors/validation.pipe.js';
import { createNestLogger, createRequestLogger, REQUEST_ID_HEADER } from './common/logging.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** Builds the application. Production, development and tests differ only in `dependencies`. */
export async function createApp(dependencies: AppDependencies): Promise<NestExpressApplication> {
  const { config } = dependencies;
  const logger = pino({ level: config.logLevel });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(dependencies), {
    bodyParser: false,
    abortOnError: false,
    // Otherwise a busy keep-alive connection delays the shutdown indefinitely.
    return503OnClosing: true,
    logger: createNestLogger(logger),
  });
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.useSecurityHeaders();
  app.enableCors({
    origin: config.corsOrigin,
    exposedHeaders: [REQUEST_ID_HEADER],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.use(createAppVersionCheck(config.minAppVersion));
  app.useBodyParser('json', { limit: '256kb' });
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
  app.useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  return app;
}
