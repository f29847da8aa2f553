import { StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { WsAdapter } from '@nestjs/platform-ws';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import { pino } from 'pino';
import { AppModule } from './app.module.js';
import { createAppVersionCheck } from './common/app-version.js';
import type { AppDependencies } from './common/common.module.js';
import { ErrorFilter } from './common/errors/error.filter.js';
import { ValidationPipe } from './common/errors/validation.pipe.js';
import { HealthService } from './common/health/health.service.js';
import { createNestLogger, createRequestLogger, REQUEST_ID_HEADER } from './common/logging.js';
import { Metrics } from './common/metrics/metrics.service.js';
import { UnreadBodyInterceptor } from './common/request-body/unread-body.interceptor.js';
import { isFormCallback } from './workflows/sms-callbacks/sms-callbacks.controller.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** A phone's HTTP cache outlives the session. A route may override the header. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Builds the application. Production, development and tests differ only in `dependencies`. */
export async function createApp(dependencies: AppDependencies): Promise<NestExpressApplication> {
  const { config } = dependencies;
  const logger = pino({ level: config.logLevel });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(dependencies), {
    bodyParser: false,
    abortOnError: false,
    logger: createNestLogger(logger),
  });
  await app.get(HealthService).checkStartup();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(app.get(Metrics).createRequestTimer());
  app.use(disableCaching);
  app.use(compression());
  app.useSecurityHeaders();
  app.enableCors({
    origin: config.corsOrigin,
    exposedHeaders: [REQUEST_ID_HEADER],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.use(createAppVersionCheck(config.minAppVersion));
  app.useBodyParser('json', { limit: '256kb' });
  app.useBodyParser('urlencoded', { type: isFormCallback });
  app.useGlobalInterceptors(new UnreadBodyInterceptor(app.get(Reflector)));
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
  app.useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(new WsAdapter(app));
  return app;
}
