import { Controller, Delete, Patch, Post } from '@nestjs/common';
import type { UserActor } from '../common/access/actor.js';
import { Audience, CurrentActor, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../common/decorators.js';
import { Idempotent } from '../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
import {
  type ServiceRecord,
  type ServiceRecordInput,
  serviceRecordInputSchema,
  serviceRecordSchema,
  type ServiceRecordUpdate,
  serviceRecordUpdateSchema,
} from './service-records.schemas.js';
import { ServiceRecordsService } from './service-records.service.js';

@Controller('me')
export class ServiceRecordsController {
  constructor(private readonly serviceRecordsService: ServiceRecordsService) {}

  @Post('vehicles/:id/service-records')
  @Audience('user')
  @Idempotent()
  @ReturnsCreated(serviceRecordSchema)
  createLogEntry(
    @CurrentActor() actor: UserActor,
    @IdParam() vehicleId: string,
    @JsonBody(serviceRecordInputSchema) input: ServiceRecordInput,
  ): Promise<ServiceRecord> {
    return this.serviceRecordsService.createLogEntry(actor, vehicleId, input);
  }

  @Patch('service-records/:id')
  @Audience('user')
  @Returns(serviceRecordSchema)
  updateLogEntry(
    @CurrentUserId() userId: string,
    @IdParam() recordId: string,
    @JsonBody(serviceRecordUpdateSchema) update: ServiceRecordUpdate,
  ): Promise<ServiceRecord> {
    return this.serviceRecordsService.updateLogEntry(userId, recordId, update);
  }

  @Delete('service-records/:id')
  @Audience('user')
  @ReturnsNoContent()
  deleteLogEntry(@CurrentUserId() userId: string, @IdParam() recordId: string): Promise<void> {
    return this.serviceRecordsService.deleteLogEntry(userId, recordId);
  }
}
