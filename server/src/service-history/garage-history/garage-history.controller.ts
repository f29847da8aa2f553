import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import {
  type RecommendedWork,
  recommendedWorkSchema,
  type VehicleJob,
  type VehicleJobQuery,
  vehicleJobQuerySchema,
  vehicleJobSchema,
} from './garage-history.schemas.js';
import { GarageHistoryService } from './garage-history.service.js';
import {
  type ImportedService,
  type ImportedServiceQuery,
  importedServiceQuerySchema,
  importedServiceSchema,
} from './imported-services.schemas.js';

@Controller('customers/:id/vehicles/:vehicleId')
export class GarageHistoryController {
  constructor(private readonly garageHistoryService: GarageHistoryService) {}

  @Get('jobs')
  @Audience('staff')
  @Returns(createPageSchema(vehicleJobSchema))
  listVehicleJobs(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
    @Query({ schema: vehicleJobQuerySchema }) query: VehicleJobQuery,
  ): Promise<Page<VehicleJob>> {
    return this.garageHistoryService.listVehicleJobs(staff, customerId, vehicleId, query);
  }

  @Get('imported-services')
  @Audience('staff')
  @Returns(createPageSchema(importedServiceSchema))
  listImportedServices(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
    @Query({ schema: importedServiceQuerySchema }) query: ImportedServiceQuery,
  ): Promise<Page<ImportedService>> {
    return this.garageHistoryService.listImportedServices(staff, customerId, vehicleId, query);
  }

  @Get('recommended-work')
  @Audience('staff')
  @Returns(recommendedWorkSchema)
  getRecommendedWork(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
  ): Promise<RecommendedWork> {
    return this.garageHistoryService.getRecommendedWork(staff, customerId, vehicleId);
  }
}
