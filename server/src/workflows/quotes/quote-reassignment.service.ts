import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { setArchiveState } from '../../customers/archive/archive.repository.js';
import { VehicleSelectionService } from '../../customers/vehicle-selection.service.js';
import { retractPendingEstimate } from '../../jobs/estimates/estimates.repository.js';
import { getIntakeValues, lockJobParties } from '../job-edits/job-edits.service.js';
import { JobReassignmentService } from '../job-edits/job-reassignment.service.js';
import { VehicleReassignmentService } from '../job-edits/vehicle-reassignment.service.js';
import { lockQuote, type QuoteRow, rejectBookedQuote } from './quote-access.js';
import { updateQuote } from './quotes.repository.js';

interface QuoteParties {
  customerId: string;
  vehicleId?: string;
}

/** Corrects the customer of a quote. */
@Injectable()
export class QuoteReassignmentService {
  constructor(
    private readonly jobReassignmentService: JobReassignmentService,
    private readonly vehicleReassignmentService: VehicleReassignmentService,
    private readonly vehicleSelectionService: VehicleSelectionService,
  ) {}

  /** Locks both customers, so it must precede any other lock of the transaction. */
  async reassignQuote(
    client: DatabaseClient,
    staff: Staff,
    quoteId: string,
    parties: QuoteParties,
  ): Promise<void> {
    const { customerId } = parties;
    await lockJobParties(client, staff, quoteId, parties);
    const { quote } = await lockQuote(client, staff, quoteId);
    if (customerId === quote.customerId) {
      return;
    }
    rejectBookedQuote(quote);
    const before = await getIntakeValues(client, quoteId);
    const vehicleId = await this.resolveVehicleId(client, quote, parties);
    await setArchiveState(client, { customerId }, false);
    const vehicleDescription = vehicleId ? null : quote.vehicleDescription;
    await updateQuote(client, { ...quote, customerId, vehicleId, vehicleDescription });
    await this.jobReassignmentService.transferAccess(client, staff, quote);
    await retractPendingEstimate(client, quoteId, 'withdrawn');
    const after = await getIntakeValues(client, quoteId);
    await recordChange(client, { entity: 'job', jobId: quoteId, before, after });
    for (const id of [quote.customerId, customerId]) {
      await publishChange(client, 'customer', id, [staff.garageId]);
    }
  }

  private async resolveVehicleId(
    client: DatabaseClient,
    quote: QuoteRow,
    parties: QuoteParties,
  ): Promise<string | null> {
    const { customerId } = parties;
    const vehicleId =
      parties.vehicleId ??
      (quote.vehicleId &&
        (await this.vehicleReassignmentService.reassignVehicle(
          client,
          { ...quote, vehicleId: quote.vehicleId },
          customerId,
        )));
    if (vehicleId) {
      const selection = { locationId: quote.locationId, customerId, vehicleId };
      await this.vehicleSelectionService.resolveSelection(client, quote.garageId, selection);
    }
    return vehicleId;
  }
}
