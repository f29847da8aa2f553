import { type DynamicModule, Global, Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { Clock } from './clock.js';
import { Config } from './config.js';
import { connectDatabase, Database } from './database/database.js';
import { GeocodingController } from './geocoding/geocoding.controller.js';
import { GeocodingService } from './geocoding/geocoding.service.js';
import { HealthController } from './health/health.controller.js';
import { HealthService } from './health/health.service.js';
import { KeyExpiryService } from './idempotency/key-expiry.service.js';
import { createMediaStorage } from './media/create-media-storage.js';
import { MediaSigner } from './media/media-signer.service.js';
import { MediaStorage } from './media/media-storage.js';
import { MediaController } from './media/media.controller.js';
import { MediaService } from './media/media.service.js';
import { MetricsServer } from './metrics/metrics-server.service.js';
import { Metrics } from './metrics/metrics.service.js';
import { PdfRenderer } from './pdf/pdf-renderer.service.js';
import { RateLimitsService } from './rate-limits/rate-limits.service.js';
import { WorkLimiter } from './rate-limits/work-limiter.service.js';
import { MailSender, PushSender, SmsSender } from './senders/senders.js';
import { ServerSettingsController } from './server-settings/server-settings.controller.js';
import { TaskRunner } from './tasks/task-runner.service.js';
import { TimeZonesController } from './time-zones/time-zones.controller.js';
import { TimeZonesService } from './time-zones/time-zones.service.js';
import { ThreadPoolFactory } from './worker-threads/thread-pool-factory.js';

export interface AppDependencies {
  config: Config;
  clock: Clock;
  smsSender: SmsSender;
  pushSender: PushSender;
  mailSender: MailSender;
  threadPoolFactory: ThreadPoolFactory;
}

@Global()
@Module({
  imports: [MulterModule.register()],
  controllers: [
    GeocodingController,
    HealthController,
    MediaController,
    ServerSettingsController,
    TimeZonesController,
  ],
  providers: [
    {
      provide: Database,
      useFactory: (config: Config, clock: Clock) =>
        connectDatabase(config.databaseUrl, clock, config.databaseTimeouts),
      inject: [Config, Clock],
    },
    { provide: MediaStorage, useFactory: createMediaStorage, inject: [Config] },
    GeocodingService,
    HealthService,
    KeyExpiryService,
    MediaService,
    MediaSigner,
    Metrics,
    MetricsServer,
    PdfRenderer,
    RateLimitsService,
    TaskRunner,
    TimeZonesService,
    WorkLimiter,
  ],
  exports: [
    Database,
    MediaService,
    MediaSigner,
    Metrics,
    PdfRenderer,
    RateLimitsService,
    TaskRunner,
    WorkLimiter,
  ],
})
export class CommonModule {
  /** `dependencies` is absent in preview mode, which instantiates no provider. */
  static forRoot(dependencies?: AppDependencies): DynamicModule {
    const providers = [
      { provide: Config, useFactory: () => dependencies?.config },
      { provide: Clock, useFactory: () => dependencies?.clock },
      { provide: ThreadPoolFactory, useFactory: () => dependencies?.threadPoolFactory },
      {
        provide: SmsSender,
        useFactory: (metrics: Metrics) =>
          dependencies && metrics.instrumentSender('sms', dependencies.smsSender),
        inject: [Metrics],
      },
      {
        provide: PushSender,
        useFactory: (metrics: Metrics) =>
          dependencies && metrics.instrumentSender('push', dependencies.pushSender),
        inject: [Metrics],
      },
      {
        provide: MailSender,
        useFactory: (metrics: Metrics) =>
          dependencies && metrics.instrumentSender('email', dependencies.mailSender),
        inject: [Metrics],
      },
    ];
    return { module: CommonModule, providers, exports: providers };
  }
}
