import { Module } from '@nestjs/common';
import { LinkingModule } from '../linking/linking.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { OwnVehiclesController } from './own-vehicles.controller.js';
import { OwnVehiclesService } from './own-vehicles.service.js';
import { VehiclesService } from './vehicles.service.js';

@Module({
  imports: [LinkingModule, RemindersModule],
  controllers: [OwnVehiclesController],
  providers: [OwnVehiclesService, VehiclesService],
  exports: [VehiclesService],
})
export class VehiclesModule {}
