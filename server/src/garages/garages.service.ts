import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError, FieldError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { disconnectSubscribers, publishChange } from '../live/live.repository.js';
import { listLocationsById } from '../locations/locations.repository.js';
import { LocationsService } from '../locations/locations.service.js';
import { MediaSigner } from '../media/media-signer.service.js';
import { MediaService } from '../media/media.service.js';
import { insertService } from '../services/services.repository.js';
import { insertStaffMember } from '../staff/staff.repository.js';
import { getUser } from '../users/users.repository.js';
import {
  findGarage,
  type GarageRow,
  hasEstimates,
  insertGarage,
  lockGarage,
  updateGarage,
} from './garages.repository.js';
import type { Garage, GarageInput, GarageUpdate } from './garages.schemas.js';

@Injectable()
export class GaragesService {
  constructor(
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly locationsService: LocationsService,
    private readonly mediaService: MediaService,
    private readonly mediaSigner: MediaSigner,
  ) {}

  createGarage(
    userId: string,
    input: GarageInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<Garage> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const { role } = await getUser(client, userId);
      if (role !== 'garage') {
        throw new ApiError('FORBIDDEN', `A user with role ${role} cannot create a garage`);
      }
      const garage = await insertGarage(client, userId, input);
      await insertStaffMember(client, {
        garageId: garage.id,
        userId,
        role: 'admin',
        locationIds: [],
      });
      const location = await this.locationsService.addLocation(client, garage.id, input.location);
      for (const service of input.services ?? []) {
        await insertService(client, garage.id, service);
      }
      await disconnectSubscribers(client, [userId]);
      return { ...garage, logo: null, locations: [location] };
    });
  }

  async getGarage(staff: Staff, garageId: string): Promise<Garage> {
    const garage = requireFound(await findGarage(this.database, staff, garageId), 'Garage');
    return this.loadGarage(this.database, staff, garage);
  }

  updateGarage(staff: Staff, garageId: string, update: GarageUpdate): Promise<Garage> {
    return this.database.runTransaction(async (client) => {
      const previousGarage = requireFound(await lockGarage(client, staff, garageId), 'Garage');
      if (update.logoMediaId && update.logoMediaId !== previousGarage.logoMediaId) {
        await this.mediaService.requireOwnMedia(client, staff.userId, update.logoMediaId);
      }
      const garage = await updateGarage(client, { ...previousGarage, ...update });
      const isCurrencyChanged = garage.currency !== previousGarage.currency;
      if (isCurrencyChanged && (await hasEstimates(client, garageId))) {
        const message = `Fixed at ${previousGarage.currency} since the first estimate`;
        throw new FieldError('CURRENCY_LOCKED', 'currency', message);
      }
      await publishChange(client, 'garage', garageId, [garageId]);
      if (isCurrencyChanged || garage.taxRatePct !== previousGarage.taxRatePct) {
        // This changes the totals of every job without an estimate. Reconnecting refetches them.
        await disconnectSubscribers(client, [garageId]);
      }
      return this.loadGarage(client, staff, garage);
    });
  }

  private async loadGarage(
    client: DatabaseClient,
    staff: Staff,
    garage: GarageRow,
  ): Promise<Garage> {
    return {
      ...garage,
      logo: garage.logoMediaId ? this.mediaSigner.signMedia(garage.logoMediaId) : null,
      locations: await listLocationsById(client, staff.locationIds),
    };
  }
}
