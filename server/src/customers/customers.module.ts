import { Module } from '@nestjs/common';
import { LinkingModule } from '../linking/linking.module.js';
import { VehiclesModule } from '../vehicles/vehicles.module.js';
import { CustomerVehiclesController } from './customer-vehicles.controller.js';
import { CustomerVehiclesService } from './customer-vehicles.service.js';
import { CustomersController } from './customers.controller.js';
import { CustomersService } from './customers.service.js';
import { VehicleSelectionService } from './vehicle-selection.service.js';

@Module({
  imports: [LinkingModule, VehiclesModule],
  controllers: [CustomersController, CustomerVehiclesController],
  providers: [CustomersService, CustomerVehiclesService, VehicleSelectionService],
  exports: [VehicleSelectionService],
})
export class CustomersModule {}
