import { Module } from '@nestjs/common';
import { LinkingModule } from '../linking/linking.module.js';
import { PhoneConfirmationController } from './phone-confirmation.controller.js';
import { PhoneConfirmationService } from './phone-confirmation.service.js';

@Module({
  imports: [LinkingModule],
  controllers: [PhoneConfirmationController],
  providers: [PhoneConfirmationService],
})
export class PhoneConfirmationModule {}
