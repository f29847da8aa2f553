import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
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
  @ReturnsCreated(serviceRecordSchema)
  createLogEntry(
    @CurrentUserId() userId: string,
    @IdParam() vehicleId: string,
    @Body({ schema: serviceRecordInputSchema }) input: ServiceRecordInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<ServiceRecord> {
    return this.serviceRecordsService.createLogEntry(userId, vehicleId, input, idempotencyKey);
  }

  @Patch('service-records/:id')
  @Audience('user')
  @Returns(serviceRecordSchema)
  updateLogEntry(
    @CurrentUserId() userId: string,
    @IdParam() recordId: string,
    @Body({ schema: serviceRecordUpdateSchema }) update: ServiceRecordUpdate,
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
