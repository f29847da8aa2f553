import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { FieldError } from '../common/errors/api-error.js';
import { StockService } from '../inventory/stock.service.js';
import { listLineItems, updateLineUsage } from './line-items.repository.js';
import type { LineItem, StockConfirmation } from './line-items.schemas.js';

/** Keeps stock equal to the used lines. The caller holds the job's lock. */
@Injectable()
export class PartUsageService {
  constructor(private readonly stockService: StockService) {}

  /** Does nothing when the line already has that state, so a line is deducted once. */
  async setLineUsage(
    client: DatabaseClient,
    staff: Staff,
    line: LineItem,
    usage: StockConfirmation & { isUsed: boolean },
  ): Promise<LineItem> {
    if (line.isUsed === usage.isUsed) {
      return line;
    }
    await this.moveLineStock(client, staff, line, {
      ...usage,
      delta: usage.isUsed ? -line.qty : line.qty,
    });
    return updateLineUsage(client, line.id, usage.isUsed);
  }

  async moveLineStock(
    client: DatabaseClient,
    staff: Staff,
    { partId, jobId }: LineItem,
    { delta, confirmNegativeStock }: StockConfirmation & { delta: number },
  ): Promise<void> {
    if (!partId) {
      throw new FieldError('VALIDATION_FAILED', 'partId', 'The line has no part from stock');
    }
    await this.stockService.moveStock(client, staff, {
      partId,
      jobId,
      delta,
      reason: 'job',
      confirmNegativeStock,
    });
  }

  async useApprovedParts(
    client: DatabaseClient,
    staff: Staff,
    jobId: string,
    confirmation: StockConfirmation,
  ): Promise<void> {
    const lines = await this.listStockLines(client, jobId);
    for (const line of lines.filter(({ approved }) => approved)) {
      await this.setLineUsage(client, staff, line, { ...confirmation, isUsed: true });
    }
  }

  async returnUsedParts(client: DatabaseClient, staff: Staff, jobId: string): Promise<void> {
    for (const line of await this.listStockLines(client, jobId)) {
      await this.setLineUsage(client, staff, line, { isUsed: false });
    }
  }

  /** Sorted by part, so that concurrent jobs lock their parts in the same order. */
  private async listStockLines(client: DatabaseClient, jobId: string): Promise<LineItem[]> {
    const lines = await listLineItems(client, jobId);
    return lines
      .filter((line) => line.partId !== null)
      .sort((first, second) => String(first.partId).localeCompare(String(second.partId)));
  }
}
