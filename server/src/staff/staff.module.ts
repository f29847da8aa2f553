import { Module } from '@nestjs/common';
import { MembershipService } from './membership.service.js';
import { StaffController } from './staff.controller.js';
import { StaffService } from './staff.service.js';

@Module({
  controllers: [StaffController],
  providers: [StaffService, MembershipService],
  exports: [MembershipService],
})
export class StaffModule {}
