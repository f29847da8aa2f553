import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { sumDecimals } from '../../pricing/decimals.js';
import {
  incrementPartQty,
  lockPart,
  lockPartById,
  publishPartChange,
  requirePart,
} from './parts.repository.js';
import type { Part } from './parts.schemas.js';
import { insertStockMove, listStockMoves, type NewStockMove } from './stock-moves.repository.js';
import { createStockMover, isStockShortage, type StockMover } from './stock-rules.js';
import type {
  StockCountInput,
  StockMove,
  StockMoveInput,
  StockMoveQuery,
} from './stock.schemas.js';

@Injectable()
export class StockService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  /**
   * The only writer of an existing part's `qty`. An import inserts a new part together with its
   * opening move (`insertMissingParts`), so `qty` always equals the sum of the moves.
   * A `delta` of 0 writes nothing. Returns the part after the move. The caller checks access to it.
   */
  async moveStock(
    client: DatabaseClient,
    { byName, isShortageAllowed }: StockMover,
    move: NewStockMove,
  ): Promise<Part> {
    const part = await lockPartById(client, move.partId);
    if (move.delta === 0) {
      return part;
    }
    if (isStockShortage(part.qty, move.delta) && !isShortageAllowed) {
      throw new ApiError(
        'INSUFFICIENT_STOCK',
        `delta ${move.delta} takes qty ${part.qty} of SKU ${part.sku} below 0, which requires confirmNegativeStock from an admin`,
      );
    }
    await insertStockMove(client, move, byName, this.clock.getCurrentTime());
    await publishPartChange(client, part);
    return incrementPartQty(client, part.id, move.delta);
  }

  createStockMove(staff: Staff, partId: string, input: StockMoveInput): Promise<Part> {
    return this.database.runTransaction(staff, async (client) => {
      await requirePart(client, staff.locationIds, partId);
      return this.moveStock(client, createStockMover(staff, input), { ...input, partId });
    });
  }

  /** Computes the difference under the part's lock, so the result is always the counted `qty`. */
  recordStockCount(staff: Staff, partId: string, { qty, note }: StockCountInput): Promise<Part> {
    return this.database.runTransaction(staff, async (client) => {
      const part = requireFound(await lockPart(client, staff.locationIds, partId), 'part', {
        partId,
      });
      const delta = sumDecimals([qty, -part.qty]);
      return this.moveStock(client, createStockMover(staff), {
        partId,
        delta,
        reason: 'adjust',
        note,
      });
    });
  }

  async listStockMoves(
    staff: Staff,
    partId: string,
    query: StockMoveQuery,
  ): Promise<Page<StockMove>> {
    await requirePart(this.database, staff.locationIds, partId);
    const moves = await listStockMoves(this.database, partId, query);
    return createPage(moves, query.limit, (move) => move.sequenceNumber);
  }
}
