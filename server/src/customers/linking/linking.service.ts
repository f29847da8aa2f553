import { Injectable } from '@nestjs/common';
import { lockUsersByPhone } from '../../accounts/users/users.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { clearAccountLinks, linkCustomersToUsers } from './customer-links.repository.js';
import { type Appearance, copyAppearance } from './vehicle-appearance.repository.js';
import {
  clearOwnerVehicleLinks,
  deleteVehicleLinks,
  linkVehiclesByPlate,
  publishLinkChange,
} from './vehicle-links.repository.js';

/** Links a garage's customers and vehicles to owners' accounts. */
@Injectable()
export class LinkingService {
  /** Links every unlinked customer with one of `phones` to the account that confirmed the number. */
  async linkCustomersByPhone(client: DatabaseClient, phones: string[]): Promise<void> {
    const users = await lockUsersByPhone(client, phones);
    const confirmedPhones = users.filter((user) => user.isPhoneConfirmed).map((user) => user.phone);
    if (confirmedPhones.length === 0) {
      return;
    }
    for (const customer of await linkCustomersToUsers(client, confirmedPhones)) {
      await this.linkVehicles(client, [customer.id]);
      await publishChange(client, 'customer', customer.id, [customer.garageId]);
    }
  }

  async linkVehicles(client: DatabaseClient, customerIds: string[]): Promise<void> {
    for (const vehicle of await linkVehiclesByPlate(client, customerIds)) {
      await copyAppearance(client, vehicle.id);
      await copyAppearance(client, vehicle.garageVehicleId);
      await publishLinkChange(client, vehicle.id, vehicle.ownerUserId);
    }
  }

  /** Runs `copyAppearance`, and publishes the change to each changed row's owner or garage. */
  async shareAppearance(
    client: DatabaseClient,
    sourceId: string,
    replacedValues?: Appearance,
  ): Promise<void> {
    for (const vehicle of await copyAppearance(client, sourceId, replacedValues)) {
      for (const resource of ['vehicle', 'reminder', 'customer', 'job', 'booking'] as const) {
        await publishChange(client, resource, vehicle.id, [vehicle.ownerUserId, vehicle.garageId]);
      }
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
}
