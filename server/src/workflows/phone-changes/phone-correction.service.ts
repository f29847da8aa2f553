import { Injectable } from '@nestjs/common';
import { getUser } from '../../accounts/users/users.repository.js';
import type { User } from '../../accounts/users/users.schemas.js';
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
import { listCustomerVehicles } from '../../customers/vehicles/vehicles.repository.js';
import { hideMessagesFromCustomer } from '../../job-content/messages/messages.repository.js';
import { TrackingService } from '../../jobs/tracking/tracking.service.js';
import { deleteAccountNotifications } from '../../notifications/notifications.repository.js';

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
    await disconnectSubscribers(client, [garageId]);
  }
}

/** Removes the link, and everything of the garage's that it put into the account of `user`. */
async function unlinkCustomer(
  client: DatabaseClient,
  customer: CustomerRow,
  user: User,
): Promise<void> {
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

/** A customer's previous and new number may belong to two people, whose data must stay separate. */
@Injectable()
export class PhoneCorrectionService {
  constructor(
    private readonly linkingService: LinkingService,
    private readonly trackingService: TrackingService,
  ) {}

  /** `customer` is locked, and its new `phone` is already stored. */
  async transferAccess(client: DatabaseClient, customer: CustomerRow): Promise<void> {
    const user = customer.linkedUserId ? await getUser(client, customer.linkedUserId) : null;
    const isLinkKept =
      customer.isCreatedByBooking || (user?.isPhoneConfirmed && user.phone === customer.phone);
    if (user && !isLinkKept) {
      await unlinkCustomer(client, customer, user);
    }
    // This locks the customer's jobs, so no message is inserted until the commit.
    await this.trackingService.replaceTrackingTokens(client, customer.id);
    if (!isLinkKept) {
      for (const job of await hideMessagesFromCustomer(client, customer.id)) {
        await publishChange(client, 'message', job.id, [job.locationId]);
      }
    }
    await this.linkingService.linkCustomersByPhone(client, [customer.phone]);
  }
}
