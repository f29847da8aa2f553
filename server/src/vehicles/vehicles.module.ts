import { Module } from '@nestjs/common';
import { OwnVehiclesController } from './own-vehicles.controller.js';
import { OwnVehiclesService } from './own-vehicles.service.js';
import { VehiclesService } from './vehicles.service.js';

@Module({
  controllers: [OwnVehiclesController],
  providers: [OwnVehiclesService, VehiclesService],
  exports: [VehiclesService],
})
export class VehiclesModule {}
