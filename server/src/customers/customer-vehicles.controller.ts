import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import {
  type Vehicle,
  type VehicleInput,
  vehicleInputSchema,
  vehicleSchema,
  type VehicleUpdate,
  vehicleUpdateSchema,
} from '../vehicles/vehicles.schemas.js';
import { CustomerVehiclesService } from './customer-vehicles.service.js';

@Controller('customers/:id/vehicles')
export class CustomerVehiclesController {
  constructor(private readonly customerVehiclesService: CustomerVehiclesService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(vehicleSchema))
  listCustomerVehicles(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
  ): Promise<Page<Vehicle>> {
    return this.customerVehiclesService.listVehicles(staff, customerId);
  }

  @Post()
  @Audience('staff')
  @ReturnsCreated(vehicleSchema)
  createCustomerVehicle(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @Body({ schema: vehicleInputSchema }) input: VehicleInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Vehicle> {
    return this.customerVehiclesService.createVehicle(staff, customerId, input, idempotencyKey);
  }

  @Patch(':vehicleId')
  @Audience('staff')
  @Returns(vehicleSchema)
  updateCustomerVehicle(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
    @Body({ schema: vehicleUpdateSchema }) update: VehicleUpdate,
  ): Promise<Vehicle> {
    return this.customerVehiclesService.updateVehicle(staff, customerId, vehicleId, update);
  }
}
