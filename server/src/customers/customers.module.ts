import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ArchiveController } from './archive/archive.controller.js';
import { ArchiveService } from './archive/archive.service.js';
import { CustomersController } from './customers.controller.js';
import { CustomersService } from './customers.service.js';
import { LinkingService } from './linking/linking.service.js';
import { VehicleCorrectionsService } from './linking/vehicle-corrections.service.js';
import { DueCheckService } from './reminders/due-check.service.js';
import { RemindersController } from './reminders/reminders.controller.js';
import { RemindersService } from './reminders/reminders.service.js';
import { VehicleSelectionService } from './vehicle-selection.service.js';
import { CustomerVehiclesController } from './vehicles/customer-vehicles.controller.js';
import { CustomerVehiclesService } from './vehicles/customer-vehicles.service.js';
import { OwnVehicleMergesService } from './vehicles/own-vehicle-merges.service.js';
import { OwnVehiclesController } from './vehicles/own-vehicles.controller.js';
import { OwnVehiclesService } from './vehicles/own-vehicles.service.js';
import { VehicleSearchController } from './vehicles/vehicle-search.controller.js';
import { VehiclesService } from './vehicles/vehicles.service.js';

@Module({
  imports: [NotificationsModule],
  controllers: [
    ArchiveController,
    CustomerVehiclesController,
    CustomersController,
    OwnVehiclesController,
    RemindersController,
    VehicleSearchController,
  ],
  providers: [
    ArchiveService,
    CustomerVehiclesService,
    CustomersService,
    DueCheckService,
    LinkingService,
    OwnVehicleMergesService,
    OwnVehiclesService,
    RemindersService,
    VehicleCorrectionsService,
    VehicleSelectionService,
    VehiclesService,
  ],
  exports: [
    CustomerVehiclesService,
    CustomersService,
    DueCheckService,
    LinkingService,
    VehicleSelectionService,
    VehiclesService,
  ],
})
export class CustomersModule {}
