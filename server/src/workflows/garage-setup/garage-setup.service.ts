import { Injectable } from '@nestjs/common';
import { insertService } from '../../catalog/services/services.repository.js';
import type { UserActor } from '../../common/access/actor.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { insertGarage } from '../../garages/garages.repository.js';
import type { Garage } from '../../garages/garages.schemas.js';
import { LocationsService } from '../../garages/locations/locations.service.js';
import { insertStaffMember } from '../../garages/staff/staff.repository.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import type { GarageInput } from './garage-setup.schemas.js';

@Injectable()
export class GarageSetupService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly locationsService: LocationsService,
  ) {}

  async createGarage(actor: UserActor, input: GarageInput): Promise<Garage> {
    if (!this.config.isGarageSignUpOpen) {
      throw new ApiError(
        'GARAGE_SIGN_UP_CLOSED',
        'Cannot create a garage while GARAGE_SIGN_UP is closed',
      );
    }
    const { userId } = actor;
    return this.database.runTransaction(actor, async (client) => {
      const garage = await insertGarage(client, userId, input);
      await insertStaffMember(client, {
        garageId: garage.id,
        userId,
        role: 'admin',
        locationIds: [],
      });
      const location = await this.locationsService.addLocation(client, garage.id, input.location);
      for (const [index, service] of (input.services ?? []).entries()) {
        validateAmount(`services.${index}.labourRate`, service.labourRate, garage.currency);
        await insertService(client, garage.id, service);
      }
      await disconnectSubscribers(client, [userId]);
      return {
        ...garage,
        logo: null,
        locations: [location],
        archivedLocations: [],
        nextInvoiceNumber: 1,
      };
    });
  }
}
