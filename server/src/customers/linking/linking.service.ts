import { Injectable } from '@nestjs/common';
import { lockUsersByPhone } from '../../accounts/users/users.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { generateUuidV7 } from '../../common/uuid-v7.js';
import { lockVehicleLists } from '../vehicles/plate-uniqueness.repository.js';
import { clearAccountLinks, linkCustomersToUsers } from './customer-links.repository.js';
import { copyAppearance } from './vehicle-appearance.repository.js';
import { publishGarageVehicleChanges } from './vehicle-events.repository.js';
import { clearOwnerVehicleLinks, publishLinkChange } from './vehicle-links.repository.js';
import { decideLink } from './vehicle-matching-rules.js';
import {
  insertVehicleLinks,
  listMatchingInputs,
  listPendingOwnerIds,
  type MatchingInput,
  type VehicleLink,
} from './vehicle-matching.repository.js';

/** A row that is planned for one garage vehicle is a candidate for the following ones. */
function planLinks({
  ownerUserId,
  garageVehicles,
  ownerVehicles,
  tombstones,
}: MatchingInput): VehicleLink[] {
  const candidates = [...ownerVehicles];
  const links: VehicleLink[] = [];
  for (const vehicle of garageVehicles) {
    const decision = decideLink(vehicle, candidates, tombstones);
    const link = { ownerUserId, garageVehicleId: vehicle.id };
    if (decision.action === 'link') {
      links.push({ ...link, ownerVehicleId: decision.ownerVehicleId, isNew: false });
    } else if (decision.action === 'create') {
      const ownerVehicleId = generateUuidV7();
      candidates.push({ ...vehicle, id: ownerVehicleId });
      links.push({ ...link, ownerVehicleId, isNew: true });
    }
  }
  return links;
}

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
    const customers = await linkCustomersToUsers(client, confirmedPhones);
    await this.linkVehicles(
      client,
      customers.map(({ id }) => id),
    );
    for (const customer of customers) {
      await publishChange(client, 'customer', customer.id, [customer.garageId]);
    }
  }

  /** Links the unlinked vehicles of the locked `customerIds`, as `decideLink` specifies. */
  async linkVehicles(client: DatabaseClient, customerIds: string[]): Promise<void> {
    const userIds = await listPendingOwnerIds(client, customerIds);
    if (userIds.length === 0) {
      return;
    }
    await lockVehicleLists(client, userIds);
    const links = (await listMatchingInputs(client, customerIds)).flatMap(planLinks);
    await insertVehicleLinks(client, links);
    const changedVehicles = [];
    for (const { garageVehicleId, ownerVehicleId, ownerUserId } of links) {
      changedVehicles.push(...(await copyAppearance(client, ownerVehicleId)));
      await copyAppearance(client, garageVehicleId);
      await publishLinkChange(client, ownerVehicleId, ownerUserId);
    }
    await publishGarageVehicleChanges(
      client,
      changedVehicles.map(({ id }) => id),
    );
  }

  /** Detaches every garage's customer and vehicle rows from the account `userId`. */
  async unlinkAccount(client: DatabaseClient, userId: string): Promise<void> {
    for (const customer of await clearAccountLinks(client, userId)) {
      await publishChange(client, 'customer', customer.id, [customer.garageId]);
    }
    await clearOwnerVehicleLinks(client, userId);
  }
}
