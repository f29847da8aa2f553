import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import { requireActiveLocation } from '../../garages/locations/locations.repository.js';
import { insertMissingParts } from './part-imports.repository.js';
import { findPartBySku, lockPartById, requirePart, updatePart } from './parts.repository.js';
import type { Part } from './parts.schemas.js';
import { createStockMover } from './stock-rules.js';
import type { StockTransferInput } from './stock.schemas.js';
import { StockService } from './stock.service.js';

@Injectable()
export class StockTransfersService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly stockService: StockService,
  ) {}

  /** Returns the source part after the transfer. An archived target part is restored. */
  transferStock(staff: Staff, partId: string, input: StockTransferInput): Promise<Part> {
    const { toLocationId, qty } = input;
    return this.database.runTransaction(staff, async (client) => {
      const source = await requirePart(client, staff.locationIds, partId);
      if (requireLocationInScope(staff, toLocationId) === source.locationId) {
        const message = `Expected a location other than the part's, received ${toLocationId}`;
        throw new FieldError('VALIDATION_FAILED', 'toLocationId', message);
      }
      await lockOpenGarage(client, staff.garageId);
      await requireActiveLocation(client, [toLocationId]);
      const target = await this.findOrCopyPart(client, staff, source, toLocationId);
      for (const id of [source.id, target.id].toSorted()) {
        await lockPartById(client, id);
      }
      const moveStock = ({ id }: Part, delta: number, note: string): Promise<Part> =>
        this.stockService.moveStock(client, createStockMover(staff, input), {
          partId: id,
          delta,
          reason: 'adjust',
          note,
        });
      const updatedTarget = await moveStock(target, qty, `Transfer from ${source.locationName}`);
      if (updatedTarget.isArchived) {
        const after = await updatePart(client, { ...updatedTarget, isArchived: false });
        await recordChange(client, {
          entity: 'part',
          subject: after.name,
          before: updatedTarget,
          after,
        });
      }
      return moveStock(source, -qty, `Transfer to ${target.locationName}`);
    });
  }

  private async findOrCopyPart(
    client: DatabaseClient,
    staff: Staff,
    { sku, name, cost, price, barcode }: Part,
    locationId: string,
  ): Promise<Part> {
    const copy = { locationId, sku, name, cost, price, barcode, qty: 0 };
    const now = this.clock.getCurrentTime();
    if ((await insertMissingParts(client, [copy], staff.name, now)) > 0) {
      await recordChange(client, { entity: 'part', subject: name, after: copy });
    }
    return requireFound(await findPartBySku(client, locationId, sku), 'part', { locationId, sku });
  }
}
