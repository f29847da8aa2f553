import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../common/database/database-client.js';
import {
  clearAccountLinks,
  clearCustomerLink,
  linkCustomersToUsers,
} from '../customers/customers.repository.js';
import { disconnectSubscribers, publishChange } from '../live/live.repository.js';
import { deleteAccountNotifications } from '../notifications/notifications.repository.js';
import { lockUsersByPhone } from '../users/users.repository.js';
import {
  clearOwnerVehicleLinks,
  deleteVehicleLinks,
  linkVehiclesByPlate,
  publishLinkChange,
} from '../vehicles/vehicle-links.repository.js';
import { listCustomerVehicles } from '../vehicles/vehicles.repository.js';

/** Connects a garage's customers and vehicles to owners' accounts. */
@Injectable()
export class LinkingService {
  /** Links every unlinked customer with one of `phones` to the account that confirmed the number. */
  async linkCustomersByPhone(client: DatabaseClient, phones: string[]): Promise<void> {
    await lockUsersByPhone(client, phones);
    for (const customer of await linkCustomersToUsers(client, phones)) {
      await this.linkVehicles(client, [customer.id]);
      await publishChange(client, 'customer', customer.id, [customer.garageId]);
    }
  }

  async linkVehicles(client: DatabaseClient, customerIds: string[]): Promise<void> {
    for (const vehicle of await linkVehiclesByPlate(client, customerIds)) {
      await publishLinkChange(client, vehicle.id, vehicle.ownerUserId);
    }
  }

  /** Matches a garage's vehicle again after its plate changed. */
  async relinkVehicle(
    client: DatabaseClient,
    customerId: string,
    vehicleId: string,
  ): Promise<void> {
    await deleteVehicleLinks(client, [vehicleId]);
    await this.linkVehicles(client, [customerId]);
  }

  /** Detaches every garage's customer and vehicle rows from the account `userId`. */
  async unlinkAccount(client: DatabaseClient, userId: string): Promise<void> {
    for (const customer of await clearAccountLinks(client, userId)) {
      await publishChange(client, 'customer', customer.id, [customer.garageId]);
    }
    await clearOwnerVehicleLinks(client, userId);
  }

  /** Removes the link and everything of the garage's that it put into the account `userId`. */
  async unlinkCustomer(client: DatabaseClient, customerId: string, userId: string): Promise<void> {
    const vehicles = await listCustomerVehicles(client, customerId);
    await deleteVehicleLinks(
      client,
      vehicles.map((vehicle) => vehicle.id),
    );
    await deleteAccountNotifications(client, customerId);
    await clearCustomerLink(client, customerId);
    await disconnectSubscribers(client, [userId]);
  }
}
