import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type CustomerVehicleInput,
  customerVehicleInputSchema,
  type CustomerVehicleQuery,
  customerVehicleQuerySchema,
  type CustomerVehicleUpdate,
  customerVehicleUpdateSchema,
} from './customer-vehicles.schemas.js';
import { CustomerVehiclesService } from './customer-vehicles.service.js';
import { ECHOED_VEHICLE_FIELDS } from './echoed-fields.js';
import { type Vehicle, vehicleSchema } from './vehicles.schemas.js';

@Controller('customers/:id/vehicles')
export class CustomerVehiclesController {
  constructor(private readonly customerVehiclesService: CustomerVehiclesService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(vehicleSchema))
  listCustomerVehicles(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @Query({ schema: customerVehicleQuerySchema }) query: CustomerVehicleQuery,
  ): Promise<Page<Vehicle>> {
    return this.customerVehiclesService.listVehicles(staff, customerId, query);
  }

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(vehicleSchema)
  createCustomerVehicle(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(customerVehicleInputSchema) input: CustomerVehicleInput,
  ): Promise<Vehicle> {
    return this.customerVehiclesService.createVehicle(staff, customerId, input);
  }

  @Patch(':vehicleId')
  @Audience('staff')
  @Returns(vehicleSchema)
  updateCustomerVehicle(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
    @JsonBody(customerVehicleUpdateSchema, ECHOED_VEHICLE_FIELDS) update: CustomerVehicleUpdate,
  ): Promise<Vehicle> {
    return this.customerVehiclesService.updateVehicle(staff, customerId, vehicleId, update);
  }
}
