import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { ShareLinksModule } from '../share-links/share-links.module.js';
import { TrackingModule } from '../tracking/tracking.module.js';
import { LiveListener } from './live-listener.service.js';
import { LiveGateway } from './live.gateway.js';
import { SubscriptionRegistry } from './subscription-registry.js';

@Module({
  imports: [AuthModule, ShareLinksModule, TrackingModule],
  providers: [LiveGateway, LiveListener, SubscriptionRegistry],
})
export class LiveModule {}
