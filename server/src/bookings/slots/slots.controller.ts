import { Controller, Get, Query } from '@nestjs/common';
import { Audience } from '../../common/access/decorators.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { type SlotList, slotListSchema, type SlotQuery, slotQuerySchema } from './slots.schemas.js';
import { SlotsService } from './slots.service.js';

@Controller('locations/:id/slots')
export class SlotsController {
  constructor(private readonly slotsService: SlotsService) {}

  @Get()
  @Audience('public')
  @Returns(slotListSchema)
  listOpenSlots(
    @IdParam() locationId: string,
    @Query({ schema: slotQuerySchema }) query: SlotQuery,
  ): Promise<SlotList> {
    return this.slotsService.listOpenSlots(locationId, query);
  }
}
