import { Controller, Delete, Get, Patch, Put } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type CheckIn,
  checkInSchema,
  type CheckInUpdate,
  checkInUpdateSchema,
  type SignatureInput,
  signatureInputSchema,
} from './check-ins.schemas.js';
import { CheckInsService } from './check-ins.service.js';

@Controller('jobs/:id/check-in')
export class CheckInsController {
  constructor(private readonly checkInsService: CheckInsService) {}

  @Get()
  @Audience('staff')
  @Returns(checkInSchema)
  getCheckIn(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<CheckIn> {
    return this.checkInsService.getCheckIn(staff, jobId);
  }

  @Patch()
  @Audience('staff')
  @Returns(checkInSchema)
  updateCheckIn(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(checkInUpdateSchema) update: CheckInUpdate,
  ): Promise<CheckIn> {
    return this.checkInsService.updateCheckIn(staff, jobId, update);
  }

  @Put('signature')
  @Audience('staff')
  @Returns(checkInSchema)
  signCheckIn(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(signatureInputSchema) input: SignatureInput,
  ): Promise<CheckIn> {
    return this.checkInsService.signCheckIn(staff, jobId, input);
  }

  @Delete('signature')
  @Audience('staff')
  @Returns(checkInSchema)
  deleteCheckInSignature(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<CheckIn> {
    return this.checkInsService.deleteSignature(staff, jobId);
  }
}
