import { Injectable } from '@nestjs/common';
import { requireSchedule } from '../../bookings/schedule.repository.js';
import {
  requireLocationInScope,
  selectLocationIds,
  type Staff,
} from '../../common/access/session.js';
import { addCalendarDays, getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { FieldError } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { generateToken } from '../../common/tokens.js';
import type { OwnJobQuery } from '../../customer-portal/jobs/customer-jobs.schemas.js';
import { setArchiveState } from '../../customers/archive/archive.repository.js';
import { VehicleSelectionService } from '../../customers/vehicle-selection.service.js';
import { getDefaultOdometerUnit } from '../../customers/vehicles/vehicle-rules.js';
import { incrementCounter } from '../../garages/counters.repository.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import { requireActiveLocation } from '../../garages/locations/locations.repository.js';
import type { Location } from '../../garages/locations/locations.schemas.js';
import { calculateJobTotals } from '../../jobs/job-summaries.js';
import { publishJobChange } from '../../jobs/jobs.repository.js';
import type { Job } from '../../jobs/jobs.schemas.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { createQuoteState } from '../../jobs/quotes/quote-rules.js';
import type { QuoteState } from '../../jobs/quotes/quote-state.schemas.js';
import { getPricingSettings } from '../../jobs/taxes/job-tax-rules.js';
import { calculateApprovedTotal } from '../../jobs/work/approval-rules.js';
import { insertAutomaticFees } from '../../jobs/work/line-items.repository.js';
import { lockQuote, type QuoteRow, rejectBookedQuote } from './quote-access.js';
import { QuoteBookingsService } from './quote-bookings.service.js';
import { listOwnQuotes, listQuotes, type QuoteView } from './quote-lists.repository.js';
import { QuoteReassignmentService } from './quote-reassignment.service.js';
import { insertQuote, updateQuote } from './quotes.repository.js';
import {
  DEFAULT_VALIDITY_DAYS,
  type OwnQuote,
  type QuoteInput,
  type QuoteQuery,
  type QuoteSummary,
  type QuoteUpdate,
} from './quotes.schemas.js';

function resolveExpiryDate(
  expiryDate: string | undefined,
  { timeZone }: Location,
  now: Date,
): string {
  const currentDate = getCalendarDate(now, timeZone);
  if (expiryDate && expiryDate < currentDate) {
    const message = `Expected ${currentDate} or later, received ${expiryDate}`;
    throw new FieldError('VALIDATION_FAILED', 'expiryDate', message);
  }
  return expiryDate ?? addCalendarDays(currentDate, DEFAULT_VALIDITY_DAYS);
}

@Injectable()
export class QuotesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobsService: JobsService,
    private readonly quoteBookingsService: QuoteBookingsService,
    private readonly quoteReassignmentService: QuoteReassignmentService,
    private readonly vehicleSelectionService: VehicleSelectionService,
  ) {}

  async listQuotes(staff: Staff, query: QuoteQuery): Promise<Page<QuoteSummary>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const views = await listQuotes(this.database, staff.garageId, locationIds, query);
    const quotes = views.map((view) => ({
      ...view,
      total: calculateJobTotals(view).total,
      quote: this.getQuoteState(view),
    }));
    return createPage(quotes, query.limit, ({ storedQuote }) => storedQuote.quoteNumber);
  }

  async listOwnQuotes(userId: string, query: OwnJobQuery): Promise<Page<OwnQuote>> {
    const quotes = (await listOwnQuotes(this.database, userId, query)).map((view) => ({
      ...view,
      quote: this.getQuoteState(view),
      total:
        view.pendingEstimateTotal ??
        calculateApprovedTotal(view.lineAmounts, getPricingSettings(view)),
    }));
    return createPage(quotes, query.limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  /** Notifies nobody. Stores only `id` with the idempotency key. */
  async createQuote(staff: Staff, input: QuoteInput): Promise<Job> {
    const { garageId } = staff;
    const locationId = requireLocationInScope(staff, input.locationId);
    const { id } = await this.database.runTransaction(staff, async (client) => {
      await lockOpenGarage(client, garageId);
      await requireActiveLocation(client, [locationId]);
      const location = await requireSchedule(client, locationId);
      const now = this.clock.getCurrentTime();
      const values = {
        ...input,
        ...(await this.resolveParties(client, garageId, input)),
        garageId,
        expiryDate: resolveExpiryDate(input.expiryDate, location, now),
        odometerUnit: getDefaultOdometerUnit(location.countryCode),
        trackingToken: generateToken(),
        quoteNumber: await incrementCounter(client, garageId, 'quote'),
      };
      const quote = await insertQuote(client, values, now);
      await insertAutomaticFees(client, quote);
      await publishJobChange(client, quote);
      return { id: quote.id };
    });
    return this.jobsService.getJob(staff, id);
  }

  updateQuote(staff: Staff, quoteId: string, { customerId, ...update }: QuoteUpdate): Promise<Job> {
    const { vehicleId } = update;
    return this.database.runTransaction(staff, async (client) => {
      if (customerId) {
        await this.quoteReassignmentService.reassignQuote(client, staff, quoteId, {
          customerId,
          vehicleId,
        });
      }
      const { quote, location } = await lockQuote(client, staff, quoteId);
      if (update.expiryDate !== quote.expiryDate) {
        resolveExpiryDate(update.expiryDate, location, this.clock.getCurrentTime());
      }
      let editedQuote: QuoteRow = { ...quote, ...update };
      if (vehicleId && vehicleId !== quote.vehicleId) {
        rejectBookedQuote(quote);
        const parties = await this.resolveParties(client, staff.garageId, { ...quote, vehicleId });
        editedQuote = { ...editedQuote, ...parties };
      }
      await updateQuote(client, editedQuote);
      return this.jobsService.loadJob(client, staff, quoteId);
    });
  }

  /** Cancels its booking unless that is checked in. A null `lostReason` reopens the quote. */
  setLostReason(staff: Staff, quoteId: string, lostReason: string | null): Promise<Job> {
    return this.database.runTransaction(staff, async (client) => {
      const { quote } = await lockQuote(client, staff, quoteId);
      if (lostReason === null) {
        await requireActiveLocation(client, [quote.locationId]);
      } else if (quote.booking?.status !== 'checked_in') {
        await this.quoteBookingsService.cancelBooking(client, quote, 'garage');
      }
      await updateQuote(client, { ...quote, lostReason });
      return this.jobsService.loadJob(client, staff, quoteId);
    });
  }

  private async resolveParties(
    client: DatabaseClient,
    garageId: string,
    { vehicleDescription, ...selection }: QuoteInput,
  ): Promise<Pick<QuoteRow, 'customerId' | 'vehicleId' | 'vehicleDescription'>> {
    if (selection.vehicleId ?? selection.newVehicle) {
      const { customerId, vehicle } = await this.vehicleSelectionService.resolveSelection(
        client,
        garageId,
        selection,
      );
      return { customerId, vehicleId: vehicle.id, vehicleDescription: null };
    }
    if (!vehicleDescription) {
      const message = 'Required when vehicleId and newVehicle are undefined';
      throw new FieldError('VALIDATION_FAILED', 'vehicleDescription', message);
    }
    const customerId = await this.vehicleSelectionService.resolveCustomerId(
      client,
      garageId,
      selection,
    );
    await setArchiveState(client, { customerId }, false);
    return { customerId, vehicleId: null, vehicleDescription };
  }

  private getQuoteState(view: QuoteView): QuoteState {
    return createQuoteState(view.storedQuote, view, this.clock.getCurrentTime());
  }
}
