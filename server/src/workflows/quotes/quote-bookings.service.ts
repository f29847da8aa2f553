import { Injectable } from '@nestjs/common';
import { BookingNotifier, type Party } from '../../bookings/booking-notifier.service.js';
import { calculateReminderTime } from '../../bookings/booking-rules.js';
import { BookingStatusService } from '../../bookings/booking-status.service.js';
import { insertBooking } from '../../bookings/bookings.repository.js';
import { SlotsService } from '../../bookings/slots/slots.service.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { copyVehicleToCustomer } from '../../customers/linking/vehicle-copies.repository.js';
import { VehicleSelectionService } from '../../customers/vehicle-selection.service.js';
import { lockOwnVehicle } from '../../customers/vehicles/own-vehicle-access.js';
import { getPlateKey } from '../../customers/vehicles/vehicle-rules.js';
import { listCustomerVehicles } from '../../customers/vehicles/vehicles.repository.js';
import { isStaffActor, type JobActor, type TrackingActor } from '../../jobs/job-access.js';
import { rejectLostQuote, requireQuoteState } from '../../jobs/quotes/quote-guards.js';
import type { QuoteState } from '../../jobs/quotes/quote-state.schemas.js';
import { lockQuote, type QuoteRow, rejectBookedQuote } from './quote-access.js';
import { updateQuote } from './quotes.repository.js';
import type { QuoteBookingInput } from './quotes.schemas.js';

const LINK_BOOKING_LIMIT = { name: 'bookings per quote link', maxHitCount: 10, windowMinutes: 60 };

/** Books a time for an accepted quote. A customer's booking is a request, as any other is. */
@Injectable()
export class QuoteBookingsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly bookingNotifier: BookingNotifier,
    private readonly bookingStatusService: BookingStatusService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly slotsService: SlotsService,
    private readonly vehicleSelectionService: VehicleSelectionService,
  ) {}

  bookQuote(actor: JobActor, quoteId: string, input: QuoteBookingInput): Promise<QuoteState> {
    return this.database.runTransaction(actor, async (client) => {
      const { quote, location } = await lockQuote(client, actor, quoteId);
      rejectLostQuote(quoteId, quote);
      rejectBookedQuote(quote);
      if (quote.status !== 'accepted') {
        throw new ApiError('QUOTE_NOT_ACCEPTED', `quoteId ${quoteId} has status ${quote.status}`);
      }
      const { garageId, locationId, customerId, labourHours } = quote;
      const request = { ...input, labourHours };
      const interval = await this.slotsService.resolveInterval(client, location, request);
      const vehicleId = await this.resolveVehicleId(client, actor, quote, input);
      if (!isStaffActor(actor)) {
        await this.slotsService.rejectDuplicateRequest(client, vehicleId, interval);
      }
      await updateQuote(client, { ...quote, vehicleId });
      const party = isStaffActor(actor) ? 'garage' : 'owner';
      const state = {
        ...interval,
        status: party === 'garage' ? 'confirmed' : 'requested',
      } as const;
      const values = { garageId, locationId, customerId, vehicleId, quoteId, note: input.note };
      const booking = await insertBooking(
        client,
        { ...state, ...values },
        calculateReminderTime(state, this.clock.getCurrentTime()),
      );
      await this.bookingNotifier.notifyBookingEvent(client, booking, state.status, party);
      return requireQuoteState(client, quoteId);
    });
  }

  /** Rate limited, because each booking notifies staff and can insert a vehicle. */
  async bookTrackedQuote(actor: TrackingActor, input: QuoteBookingInput): Promise<QuoteState> {
    await this.rateLimitsService.enforceLimit(LINK_BOOKING_LIMIT, actor.jobId, 'BOOKING_LIMIT');
    return this.bookQuote(actor, actor.jobId, input);
  }

  cancelTrackedBooking(actor: TrackingActor): Promise<void> {
    return this.database.runTransaction(actor, async (client) => {
      const { quote } = await lockQuote(client, actor, actor.jobId);
      await this.cancelBooking(client, quote, 'owner');
    });
  }

  /** Cancels the booking of the locked quote, if it has one. A null `actingParty` notifies nobody. */
  async cancelBooking(
    client: DatabaseClient,
    { booking, locationId }: QuoteRow,
    actingParty: Party | null,
  ): Promise<void> {
    if (booking) {
      const key = { id: booking.id, locationId };
      await this.bookingStatusService.changeStatus(client, key, 'cancelled', actingParty);
    }
  }

  /** A customer cannot replace a vehicle that staff selected. A known plate selects its stored row. */
  private async resolveVehicleId(
    client: DatabaseClient,
    actor: JobActor,
    quote: QuoteRow,
    input: QuoteBookingInput,
  ): Promise<string> {
    const { garageId, locationId, customerId } = quote;
    const isSelectable = isStaffActor(actor) || quote.vehicleDescription !== null;
    const { newVehicle } = input;
    let vehicleId = quote.vehicleId ?? undefined;
    if (isSelectable && input.vehicleId) {
      vehicleId = input.vehicleId;
      if (!isStaffActor(actor) && actor.userId) {
        const ownVehicle = await lockOwnVehicle(client, actor.userId, vehicleId);
        vehicleId = (await copyVehicleToCustomer(client, ownVehicle, garageId, customerId)).id;
      }
    } else if (isSelectable && newVehicle) {
      const vehicles = await listCustomerVehicles(client, customerId);
      vehicleId = vehicles.find(
        ({ plate, isArchived }) =>
          !isArchived && getPlateKey(plate) === getPlateKey(newVehicle.plate),
      )?.id;
    }
    const selection = { locationId, customerId, vehicleId, newVehicle };
    return (await this.vehicleSelectionService.resolveSelection(client, garageId, selection))
      .vehicle.id;
  }
}
