import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { CustomerVehiclesService } from './customer-vehicles.service.js';
import {
  type VehicleMatch,
  vehicleMatchSchema,
  type VehicleModel,
  vehicleModelSchema,
  type VehicleSearch,
  vehicleSearchSchema,
} from './vehicle-search.schemas.js';

@Controller('vehicles')
export class VehicleSearchController {
  constructor(private readonly customerVehiclesService: CustomerVehiclesService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(vehicleMatchSchema))
  searchVehicles(
    @CurrentStaff() staff: Staff,
    @Query({ schema: vehicleSearchSchema }) query: VehicleSearch,
  ): Promise<Page<VehicleMatch>> {
    return this.customerVehiclesService.searchVehicles(staff, query);
  }

  @Get('models')
  @Audience('staff')
  @Returns(createPageSchema(vehicleModelSchema))
  listVehicleModels(@CurrentStaff() staff: Staff): Promise<Page<VehicleModel>> {
    return this.customerVehiclesService.listModels(staff);
  }
}
