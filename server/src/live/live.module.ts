import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { LiveCursorsService } from './live-cursors.service.js';
import { LiveListener } from './live-listener.service.js';
import { LiveGateway } from './live.gateway.js';
import { SubscriptionRegistry } from './subscription-registry.js';

@Module({
  imports: [AccountsModule, JobsModule],
  providers: [LiveCursorsService, LiveGateway, LiveListener, SubscriptionRegistry],
})
export class LiveModule {}
