import { Controller, Get, Patch } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns } from '../common/decorators.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
import {
  type ServicePlan,
  servicePlanSchema,
  type ServicePlanUpdate,
  servicePlanUpdateSchema,
} from '../customers/reminders/reminders.schemas.js';
import { JobRecordsService } from './job-records.service.js';

@Controller('jobs/:id/service-plan')
export class JobRecordsController {
  constructor(private readonly jobRecordsService: JobRecordsService) {}

  @Get()
  @Audience('staff')
  @Returns(servicePlanSchema)
  getServicePlan(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<ServicePlan> {
    return this.jobRecordsService.getServicePlan(staff, jobId);
  }

  @Patch()
  @Audience('staff')
  @Returns(servicePlanSchema)
  updateServicePlan(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(servicePlanUpdateSchema) update: ServicePlanUpdate,
  ): Promise<ServicePlan> {
    return this.jobRecordsService.updateServicePlan(staff, jobId, update);
  }
}
