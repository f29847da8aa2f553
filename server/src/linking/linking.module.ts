import { Module } from '@nestjs/common';
import { TrackingModule } from '../tracking/tracking.module.js';
import { LinkingService } from './linking.service.js';
import { PhoneCorrectionService } from './phone-correction.service.js';

@Module({
  imports: [TrackingModule],
  providers: [LinkingService, PhoneCorrectionService],
  exports: [LinkingService, PhoneCorrectionService],
})
export class LinkingModule {}
