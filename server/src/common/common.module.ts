import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from './clock.js';
import { Config } from './config.js';
import { connectDatabase, Database } from './database/database.js';
import { IdempotencyService } from './idempotency/idempotency.service.js';
import { RateLimitsService } from './rate-limits/rate-limits.service.js';
import { MailSender, PushSender, SmsSender } from './senders/senders.js';
import { TaskRunner } from './tasks/task-runner.service.js';

export interface AppDependencies {
  config: Config;
  clock: Clock;
  smsSender: SmsSender;
  pushSender: PushSender;
  mailSender: MailSender;
}

@Module({})
export class CommonModule {
  /** `dependencies` is absent in preview mode, which instantiates no provider. */
  static forRoot(dependencies?: AppDependencies): DynamicModule {
    const providers = [
      { provide: Config, useFactory: () => dependencies?.config },
      { provide: Clock, useFactory: () => dependencies?.clock },
      { provide: SmsSender, useFactory: () => dependencies?.smsSender },
      { provide: PushSender, useFactory: () => dependencies?.pushSender },
      { provide: MailSender, useFactory: () => dependencies?.mailSender },
      {
        provide: Database,
        useFactory: (config: Config) => connectDatabase(config.databaseUrl),
        inject: [Config],
      },
      TaskRunner,
      IdempotencyService,
      RateLimitsService,
    ];
    return { module: CommonModule, global: true, providers, exports: providers };
  }
}
