import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { LinkingModule } from '../linking/linking.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { AccountClosureController } from './account-closure.controller.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { GarageClosureService } from './garage-closure.service.js';

@Module({
  imports: [AuthModule, BookingsModule, JobsModule, LinkingModule, StaffModule],
  controllers: [AccountClosureController],
  providers: [AccountDeletionService, GarageClosureService],
})
export class AccountClosureModule {}
