import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Customer, customerSchema } from '../../customers/customers.schemas.js';
import { CustomerMergesService } from './customer-merges.service.js';
import {
  type CustomerMergeInput,
  customerMergeInputSchema,
  type MergePreview,
  mergePreviewSchema,
  type VehicleMergeInput,
  vehicleMergeInputSchema,
} from './merges.schemas.js';
import { VehicleMergesService } from './vehicle-merges.service.js';

@Controller('customers/:id')
export class MergesController {
  constructor(
    private readonly customerMergesService: CustomerMergesService,
    private readonly vehicleMergesService: VehicleMergesService,
  ) {}

  @Get('merge-preview')
  @Audience('admin')
  @Returns(mergePreviewSchema)
  previewCustomerMerge(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @Query({ schema: customerMergeInputSchema }) query: CustomerMergeInput,
  ): Promise<MergePreview> {
    return this.customerMergesService.previewMerge(staff, customerId, query.duplicateCustomerId);
  }

  @Post('merge')
  @Audience('admin')
  @Idempotent()
  @Returns(customerSchema)
  mergeCustomers(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(customerMergeInputSchema) input: CustomerMergeInput,
  ): Promise<Customer> {
    return this.customerMergesService.mergeCustomers(staff, customerId, input.duplicateCustomerId);
  }

  @Post('vehicles/:vehicleId/merge')
  @Audience('admin')
  @Idempotent()
  @Returns(customerSchema)
  mergeVehicles(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
    @JsonBody(vehicleMergeInputSchema) { duplicateVehicleId }: VehicleMergeInput,
  ): Promise<Customer> {
    return this.vehicleMergesService.mergeVehicles(
      staff,
      customerId,
      vehicleId,
      duplicateVehicleId,
    );
  }
}
