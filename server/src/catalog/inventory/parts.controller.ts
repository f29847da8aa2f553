import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type Part,
  type PartInput,
  partInputSchema,
  type PartQuery,
  partQuerySchema,
  partSchema,
  type PartUpdate,
  partUpdateSchema,
} from './parts.schemas.js';
import { PartsService } from './parts.service.js';

/** App 1.0.0 sends them with each edit. */
const ECHOED_PART_FIELDS = ['locationId'];

@Controller('parts')
export class PartsController {
  constructor(private readonly partsService: PartsService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(partSchema))
  listParts(
    @CurrentStaff() staff: Staff,
    @Query({ schema: partQuerySchema }) query: PartQuery,
  ): Promise<Page<Part>> {
    return this.partsService.listParts(staff, query);
  }

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(partSchema)
  createPart(
    @CurrentStaff() staff: Staff,
    @JsonBody(partInputSchema) input: PartInput,
  ): Promise<Part> {
    return this.partsService.createPart(staff, input);
  }

  @Get(':id')
  @Audience('staff')
  @Returns(partSchema)
  getPart(@CurrentStaff() staff: Staff, @IdParam() partId: string): Promise<Part> {
    return this.partsService.getPart(staff, partId);
  }

  @Patch(':id')
  @Audience('staff')
  @Returns(partSchema)
  updatePart(
    @CurrentStaff() staff: Staff,
    @IdParam() partId: string,
    @JsonBody(partUpdateSchema, ECHOED_PART_FIELDS) update: PartUpdate,
  ): Promise<Part> {
    return this.partsService.updatePart(staff, partId, update);
  }
}
