import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { recordChange } from '../common/audit/audit.repository.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { FieldError, requireFound } from '../common/errors/api-error.js';
import {
  disconnectSubscribers,
  publishChange,
} from '../common/live-events/live-events.repository.js';
import { MediaSigner } from '../common/media/media-signer.service.js';
import { MediaService } from '../common/media/media.service.js';
import { getNextCounterValue, setNextCounterValue } from './counters.repository.js';
import { hasPricingChange, roundFeeAmounts, validateFeeAmounts } from './garage-rules.js';
import {
  findGarage,
  type GarageRow,
  getHighestInvoiceNumber,
  hasEstimates,
  hasPayments,
  lockGarage,
  updateGarage,
} from './garages.repository.js';
import type { Garage, GarageUpdate } from './garages.schemas.js';
import { listLocationsById } from './locations/locations.repository.js';

async function setNextInvoiceNumber(
  client: DatabaseClient,
  garageId: string,
  nextNumber: number,
): Promise<void> {
  const previousNumber = await getNextCounterValue(client, garageId, 'invoice');
  // The counter's lock comes first, so that the check includes an invoice that is being issued.
  await setNextCounterValue(client, garageId, 'invoice', nextNumber);
  const highestNumber = await getHighestInvoiceNumber(client, garageId);
  if (nextNumber <= highestNumber) {
    const message = `Expected more than the highest issued number ${highestNumber}, received ${nextNumber}`;
    throw new FieldError('INVOICE_NUMBER_TOO_LOW', 'nextInvoiceNumber', message);
  }
  await recordChange(client, {
    entity: 'garage',
    before: { nextInvoiceNumber: previousNumber },
    after: { nextInvoiceNumber: nextNumber },
  });
}

@Injectable()
export class GaragesService {
  constructor(
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly mediaSigner: MediaSigner,
  ) {}

  async getGarage(staff: Staff, garageId: string): Promise<Garage> {
    const garage = requireFound(await findGarage(this.database, staff, garageId), 'garage', {
      garageId,
    });
    return this.loadGarage(this.database, staff, garage);
  }

  updateGarage(staff: Staff, garageId: string, update: GarageUpdate): Promise<Garage> {
    return this.database.runTransaction(staff, async (client) => {
      const previousGarage = requireFound(await lockGarage(client, staff, garageId), 'garage', {
        garageId,
      });
      if (update.logoMediaId && update.logoMediaId !== previousGarage.logoMediaId) {
        await this.mediaService.requireOwnMedia(client, staff.userId, update.logoMediaId);
      }
      const values = { ...previousGarage, ...update };
      validateFeeAmounts(update.automaticFees ?? [], values.currency);
      const automaticFees = roundFeeAmounts(values.automaticFees, values.currency);
      const garage = await updateGarage(client, { ...values, automaticFees });
      const isCurrencyChanged = garage.currency !== previousGarage.currency;
      if (
        isCurrencyChanged &&
        ((await hasEstimates(client, garageId)) || (await hasPayments(client, garageId)))
      ) {
        const message = `Expected ${previousGarage.currency} after the first estimate or deposit, received ${garage.currency}`;
        throw new FieldError('CURRENCY_LOCKED', 'currency', message);
      }
      if (update.nextInvoiceNumber !== undefined) {
        await setNextInvoiceNumber(client, garageId, update.nextInvoiceNumber);
      }
      await recordChange(client, { entity: 'garage', before: previousGarage, after: garage });
      await publishChange(client, 'garage', garageId, [garageId]);
      if (hasPricingChange(garage, previousGarage)) {
        // This can change the totals or `hasOutdatedTaxes` of all open jobs. Reconnecting refetches them.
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
    const locations = await listLocationsById(client, staff.locationIds);
    return {
      ...garage,
      nextInvoiceNumber: await getNextCounterValue(client, garage.id, 'invoice'),
      logo: garage.logoMediaId ? this.mediaSigner.signMedia(garage.logoMediaId) : null,
      locations: locations.filter(({ isArchived }) => !isArchived),
      archivedLocations: locations.filter(({ isArchived }) => isArchived),
    };
  }
}
