import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { VehicleRemovalController } from './vehicle-removal.controller.js';
import { VehicleRemovalService } from './vehicle-removal.service.js';

@Module({
  imports: [BookingsModule],
  controllers: [VehicleRemovalController],
  providers: [VehicleRemovalService],
})
export class VehicleRemovalModule {}
