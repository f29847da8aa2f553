import { Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Vehicle, vehicleSchema } from '../../customers/vehicles/vehicles.schemas.js';
import {
  type VehicleTransferInput,
  vehicleTransferInputSchema,
} from './vehicle-transfers.schemas.js';
import { VehicleTransfersService } from './vehicle-transfers.service.js';

@Controller('customers/:id/vehicles/:vehicleId')
export class VehicleTransfersController {
  constructor(private readonly transfersService: VehicleTransfersService) {}

  @Post('transfer')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(vehicleSchema)
  transferVehicle(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
    @JsonBody(vehicleTransferInputSchema) input: VehicleTransferInput,
  ): Promise<Vehicle> {
    return this.transfersService.transferVehicle(staff, { customerId, vehicleId }, input);
  }
}
