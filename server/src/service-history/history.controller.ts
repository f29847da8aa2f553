import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns } from '../common/decorators.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { HistoryService } from './history.service.js';
import {
  type HistorySummary,
  historySummarySchema,
  type ServiceRecord,
  type ServiceRecordQuery,
  serviceRecordQuerySchema,
  serviceRecordSchema,
} from './service-records.schemas.js';

@Controller('me')
export class HistoryController {
  constructor(private readonly historyService: HistoryService) {}

  @Get('service-records')
  @Audience('user')
  @Returns(createPageSchema(serviceRecordSchema))
  listOwnServiceRecords(
    @CurrentUserId() userId: string,
    @Query({ schema: serviceRecordQuerySchema }) query: ServiceRecordQuery,
  ): Promise<Page<ServiceRecord>> {
    return this.historyService.listOwnRecords(userId, query);
  }

  @Get('vehicles/:id/service-records')
  @Audience('user')
  @Returns(createPageSchema(serviceRecordSchema))
  listServiceRecords(
    @CurrentUserId() userId: string,
    @IdParam() vehicleId: string,
    @Query({ schema: serviceRecordQuerySchema }) query: ServiceRecordQuery,
  ): Promise<Page<ServiceRecord>> {
    return this.historyService.listVehicleRecords(userId, vehicleId, query);
  }

  @Get('vehicles/:id/history-summary')
  @Audience('user')
  @Returns(historySummarySchema)
  getHistorySummary(
    @CurrentUserId() userId: string,
    @IdParam() vehicleId: string,
  ): Promise<HistorySummary> {
    return this.historyService.getSummary(userId, vehicleId);
  }
}
