import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { calculateMarkupPrice } from '../../pricing/markup-rules.js';
import { requireJob } from '../job-access.js';
import { getCurrentSettings } from '../taxes/job-tax-rules.js';
import { getJobPricing } from '../taxes/job-taxes.repository.js';
import { getMarkupSettings } from './price-proposals.repository.js';
import type { PriceProposal, PriceProposalQuery } from './price-proposals.schemas.js';

@Injectable()
export class PriceProposalsService {
  constructor(private readonly database: Database) {}

  async getPriceProposal(staff: Staff, query: PriceProposalQuery): Promise<PriceProposal> {
    const { database } = this;
    const locationId = requireLocationInScope(staff, query.locationId);
    const job = query.jobId ? await requireJob(database, staff, query.jobId) : undefined;
    const settings = await getMarkupSettings(database, locationId);
    if (settings.markupPct === null) {
      return { price: null };
    }
    const pricing = job ? await getJobPricing(database, job.id) : getCurrentSettings(settings);
    return { price: calculateMarkupPrice(query, settings.markupPct, pricing) };
  }
}
