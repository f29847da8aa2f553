import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { getUser } from '../../accounts/users/users.repository.js';
import type { User } from '../../accounts/users/users.schemas.js';
import { transferJobLedgers } from '../../billing/ledger/ledger-transfers.repository.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import {
  disconnectSubscribers,
  publishChange,
} from '../../common/live-events/live-events.repository.js';
import type { CustomerRow } from '../../customers/customers.repository.js';
import {
  clearCustomerLink,
  insertBookingCustomer,
} from '../../customers/linking/customer-links.repository.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import {
  listBookingVehicleIds,
  moveVehiclesToCustomer,
} from '../../customers/linking/vehicle-copies.repository.js';
import { deleteVehicleLinks } from '../../customers/linking/vehicle-links.repository.js';
import { resetJobReminders } from '../../customers/reminders/next-service.repository.js';
import { lockVehicleLists } from '../../customers/vehicles/plate-uniqueness.repository.js';
import { listCustomerVehicles } from '../../customers/vehicles/vehicles.repository.js';
import { hideMessagesFromCustomer } from '../../job-content/messages/messages.repository.js';
import { JobNotifier } from '../../jobs/job-notifier.service.js';
import {
  listCustomerJobIds,
  listRecentCustomerJobs,
} from '../../jobs/tracking-tokens.repository.js';
import { TrackingService } from '../../jobs/tracking/tracking.service.js';
import {
  deleteAccountNotifications,
  deleteUnsentAccountEmails,
} from '../../notifications/notifications.repository.js';
import { lockCustomerJobs } from '../jobs/job-locks.repository.js';

/** The new number receives the link of a delivered job for this many days after `deliveredAt`. */
const LINK_RESEND_DAYS = 7;

/** Moves the vehicles that the bookings of `user` added to a separate customer of that account. */
async function separateBookingVehicles(
  client: DatabaseClient,
  { id: customerId, garageId }: CustomerRow,
  user: User,
): Promise<void> {
  const vehicleIds = await listBookingVehicleIds(client, customerId);
  if (vehicleIds.length > 0) {
    const { id: newCustomerId } = await insertBookingCustomer(client, garageId, user);
    await moveVehiclesToCustomer(client, vehicleIds, newCustomerId);
    await transferJobLedgers(client, newCustomerId);
    await deleteUnsentAccountEmails(client, customerId);
    await disconnectSubscribers(client, [garageId]);
  }
}

/** Clears the link, and deletes the vehicle rows and notifications that it created for `user`. */
async function unlinkCustomer(
  client: DatabaseClient,
  customer: CustomerRow,
  user: User,
): Promise<void> {
  await lockVehicleLists(client, [user.id]);
  await separateBookingVehicles(client, customer, user);
  const vehicles = await listCustomerVehicles(client, customer.id);
  await deleteVehicleLinks(
    client,
    vehicles.map((vehicle) => vehicle.id),
  );
  await deleteAccountNotifications(client, customer.id);
  await clearCustomerLink(client, customer.id);
  await disconnectSubscribers(client, [user.id]);
}

/** Revokes the access that a customer's previous `phone` granted, and links the new one. */
@Injectable()
export class PhoneCorrectionService {
  constructor(
    private readonly clock: Clock,
    private readonly jobNotifier: JobNotifier,
    private readonly linkingService: LinkingService,
    private readonly trackingService: TrackingService,
  ) {}

  /** `customer` is locked, and its new `phone` is already stored. */
  async transferAccess(
    client: DatabaseClient,
    customer: CustomerRow,
    previousPhone: string | null,
  ): Promise<void> {
    // Blocks new messages on these jobs until commit.
    await lockCustomerJobs(client, customer.id);
    if (previousPhone !== null) {
      await this.revokeAccess(client, customer);
    }
    await this.linkingService.linkCustomersByPhone(client, customer.phone ? [customer.phone] : []);
    const cutoff = subDays(this.clock.getCurrentTime(), LINK_RESEND_DAYS);
    for (const job of await listRecentCustomerJobs(client, customer.id, cutoff)) {
      await this.jobNotifier.sendTrackingLink(client, job);
    }
  }

  private async revokeAccess(client: DatabaseClient, customer: CustomerRow): Promise<void> {
    const user = customer.linkedUserId ? await getUser(client, customer.linkedUserId) : null;
    const isLinkKept =
      customer.isCreatedByBooking || (user?.isPhoneConfirmed && user.phone === customer.phone);
    if (user && !isLinkKept) {
      await unlinkCustomer(client, customer, user);
    }
    const jobIds = await listCustomerJobIds(client, customer.id);
    await this.trackingService.replaceTrackingTokens(client, jobIds);
    if (!isLinkKept) {
      await resetJobReminders(client, jobIds);
      for (const job of await hideMessagesFromCustomer(client, jobIds)) {
        await publishChange(client, 'message', job.id, [job.locationId]);
      }
    }
  }
}
