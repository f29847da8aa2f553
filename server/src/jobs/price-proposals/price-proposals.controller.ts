import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns } from '../../common/decorators.js';
import {
  type PriceProposal,
  type PriceProposalQuery,
  priceProposalQuerySchema,
  priceProposalSchema,
} from './price-proposals.schemas.js';
import { PriceProposalsService } from './price-proposals.service.js';

@Controller('price-proposal')
export class PriceProposalsController {
  constructor(private readonly priceProposalsService: PriceProposalsService) {}

  @Get()
  @Audience('staff')
  @Returns(priceProposalSchema)
  getPriceProposal(
    @CurrentStaff() staff: Staff,
    @Query({ schema: priceProposalQuerySchema }) query: PriceProposalQuery,
  ): Promise<PriceProposal> {
    return this.priceProposalsService.getPriceProposal(staff, query);
  }
}
