import { Injectable } from '@nestjs/common';
import type { StockMover } from '../../catalog/inventory/stock-rules.js';
import { StockService } from '../../catalog/inventory/stock.service.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError } from '../../common/errors/api-error.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { listLineItems, updateLineUsage } from './line-items.repository.js';
import type { LineRow } from './line-rules.js';
import { listRemainingPartLines } from './part-usage-rules.js';

/** Concurrent jobs must lock their parts in the same order. */
function sortByPart(lines: LineRow[]): LineRow[] {
  return lines.toSorted((first, second) =>
    String(first.partId).localeCompare(String(second.partId)),
  );
}

/** Writes the stock moves of lines with `isUsed`. The caller holds the job's lock. */
@Injectable()
export class PartUsageService {
  constructor(private readonly stockService: StockService) {}

  /** Skips a line that already has that state, so a line is deducted once. */
  async setLineUsage(
    client: DatabaseClient,
    mover: StockMover,
    lines: LineRow[],
    isUsed: boolean,
  ): Promise<void> {
    for (const line of sortByPart(lines.filter((candidate) => candidate.isUsed !== isUsed))) {
      await this.moveLineStock(client, mover, line, isUsed ? -line.qty : line.qty);
      await updateLineUsage(client, line.id, isUsed);
    }
  }

  /** Writes the compensating move of each used line that `newLines` changes or removes. */
  async moveChangedStock(
    client: DatabaseClient,
    mover: StockMover,
    oldLines: LineRow[],
    newLines: LineRow[],
  ): Promise<void> {
    for (const line of sortByPart(oldLines.filter(({ isUsed }) => isUsed))) {
      const newQty = newLines.find(({ id }) => id === line.id)?.qty ?? 0;
      if (newQty !== line.qty) {
        await this.moveLineStock(client, mover, line, sumDecimals([line.qty, -newQty]));
      }
    }
  }

  async useApprovedParts(client: DatabaseClient, mover: StockMover, jobId: string): Promise<void> {
    const lines = listRemainingPartLines(await listLineItems(client, jobId));
    await this.setLineUsage(client, mover, lines, true);
  }

  async returnUsedParts(client: DatabaseClient, mover: StockMover, jobId: string): Promise<void> {
    await this.setLineUsage(client, mover, await listLineItems(client, jobId), false);
  }

  private async moveLineStock(
    client: DatabaseClient,
    mover: StockMover,
    { id, partId, jobId }: LineRow,
    delta: number,
  ): Promise<void> {
    if (!partId) {
      throw new FieldError(
        'VALIDATION_FAILED',
        'partId',
        `Expected a part for lineItemId ${id}, received null`,
      );
    }
    await this.stockService.moveStock(client, mover, { partId, jobId, delta, reason: 'job' });
  }
}
