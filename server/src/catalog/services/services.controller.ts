import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type Service,
  type ServiceInput,
  serviceInputSchema,
  type ServiceQuery,
  serviceQuerySchema,
  serviceSchema,
  type ServiceUpdate,
  serviceUpdateSchema,
} from './services.schemas.js';
import { ServicesService } from './services.service.js';

@Controller('services')
export class ServicesController {
  constructor(private readonly servicesService: ServicesService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(serviceSchema))
  listServices(
    @CurrentStaff() staff: Staff,
    @Query({ schema: serviceQuerySchema }) query: ServiceQuery,
  ): Promise<Page<Service>> {
    return this.servicesService.listServices(staff, query);
  }

  @Post()
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(serviceSchema)
  createService(
    @CurrentStaff() staff: Staff,
    @JsonBody(serviceInputSchema) input: ServiceInput,
  ): Promise<Service> {
    return this.servicesService.createService(staff, input);
  }

  @Patch(':id')
  @Audience('admin')
  @Returns(serviceSchema)
  updateService(
    @CurrentStaff() staff: Staff,
    @IdParam() serviceId: string,
    @JsonBody(serviceUpdateSchema) update: ServiceUpdate,
  ): Promise<Service> {
    return this.servicesService.updateService(staff, serviceId, update);
  }
}
