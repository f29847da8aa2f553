import { Controller, Delete, Put } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, ReturnsNoContent } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type ArchiveState, archiveStateSchema } from './archive.schemas.js';
import { ArchiveService } from './archive.service.js';

@Controller('customers/:id')
export class ArchiveController {
  constructor(private readonly archiveService: ArchiveService) {}

  @Put('archive')
  @Audience('staff')
  @ReturnsNoContent()
  setCustomerArchiveState(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(archiveStateSchema) state: ArchiveState,
  ): Promise<void> {
    return this.archiveService.setArchiveState(staff, { customerId }, state.isArchived);
  }

  @Delete()
  @Audience('staff')
  @ReturnsNoContent()
  deleteCustomer(@CurrentStaff() staff: Staff, @IdParam() customerId: string): Promise<void> {
    return this.archiveService.deleteTarget(staff, { customerId });
  }

  @Put('vehicles/:vehicleId/archive')
  @Audience('staff')
  @ReturnsNoContent()
  setVehicleArchiveState(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
    @JsonBody(archiveStateSchema) state: ArchiveState,
  ): Promise<void> {
    return this.archiveService.setArchiveState(staff, { customerId, vehicleId }, state.isArchived);
  }

  @Delete('vehicles/:vehicleId')
  @Audience('staff')
  @ReturnsNoContent()
  deleteCustomerVehicle(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @IdParam('vehicleId') vehicleId: string,
  ): Promise<void> {
    return this.archiveService.deleteTarget(staff, { customerId, vehicleId });
  }
}
