import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { recordVehicleChange } from '../vehicles/vehicle-changes.js';
import { lockVehicle, updateVehicle } from '../vehicles/vehicles.repository.js';
import type { Vehicle } from '../vehicles/vehicles.schemas.js';
import { copyAppearance } from './vehicle-appearance.repository.js';
import { applyCorrection, listChangedFields } from './vehicle-correction-rules.js';
import { publishGarageVehicleChanges } from './vehicle-events.repository.js';
import {
  archiveUnusedCopy,
  listActiveLinkedVehicles,
  publishLinkChange,
} from './vehicle-links.repository.js';
import { findRelinkTarget } from './vehicle-matching-rules.js';
import { listRelinkCandidates, moveVehicleLink } from './vehicle-matching.repository.js';

type VehicleChange = Record<'previous' | 'current', Vehicle>;

/** Propagates a stored edit to the linked rows. The caller holds the owner's vehicle list lock. */
@Injectable()
export class VehicleCorrectionsService {
  async propagateGarageChange(
    client: DatabaseClient,
    change: VehicleChange,
    ownerUserId: string | null,
  ): Promise<void> {
    if (listChangedFields(change.previous, change.current).length === 0) {
      return;
    }
    if (ownerUserId) {
      await this.correctOwnerVehicle(client, change, ownerUserId);
    }
    await publishGarageVehicleChanges(client, [change.current.id]);
  }

  async propagateOwnerChange(
    client: DatabaseClient,
    { previous, current }: VehicleChange,
  ): Promise<void> {
    const changedIds = (await copyAppearance(client, current.id, previous)).map(({ id }) => id);
    if (current.plate !== previous.plate) {
      for (const { id } of await listActiveLinkedVehicles(client, current.id)) {
        const before = await lockVehicle(client, id);
        const after = await updateVehicle(client, { ...before, plate: current.plate });
        await recordVehicleChange(client, { before, after });
        changedIds.push(id);
      }
    }
    await publishGarageVehicleChanges(client, changedIds);
  }

  private async correctOwnerVehicle(
    client: DatabaseClient,
    change: VehicleChange,
    ownerUserId: string,
  ): Promise<void> {
    const garageVehicleId = change.current.id;
    const candidates = await listRelinkCandidates(client, ownerUserId, garageVehicleId);
    const linkedVehicle = candidates.find(({ isLinked }) => isLinked);
    if (!linkedVehicle) {
      return;
    }
    const ownerVehicle = await lockVehicle(client, linkedVehicle.id);
    const otherVehicles = candidates.filter(({ isLinked }) => !isLinked);
    const target = findRelinkTarget(change, linkedVehicle, otherVehicles);
    if (target) {
      await moveVehicleLink(client, garageVehicleId, target.id);
      if (listChangedFields(change.previous, ownerVehicle).length === 0) {
        await archiveUnusedCopy(client, ownerVehicle.id);
      }
      await publishLinkChange(client, target.id, ownerUserId);
    } else if (linkedVehicle.isCreatedByLink) {
      await updateVehicle(client, applyCorrection(ownerVehicle, change));
    }
    await copyAppearance(client, garageVehicleId);
    await publishLinkChange(client, ownerVehicle.id, ownerUserId);
  }
}
