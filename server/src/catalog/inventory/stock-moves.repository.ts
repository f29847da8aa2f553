import type { DatabaseClient } from '../../common/database/database-client.js';
import type { StockMove, StockMoveQuery } from './stock.schemas.js';

export interface NewStockMove extends Pick<StockMove, 'partId' | 'delta' | 'reason'> {
  /** Required when `reason` is `job`, and absent otherwise. */
  jobId?: string;
  note?: string | null;
}

export async function insertStockMove(
  client: DatabaseClient,
  move: NewStockMove,
  byName: string,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO stock_moves (part_id, delta, reason, job_id, note, by_name, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [move.partId, move.delta, move.reason, move.jobId, move.note, byName, now],
  );
}

/** Has no scope filter: the caller has already established access to `partId`. */
export function listStockMoves(
  client: DatabaseClient,
  partId: string,
  { cursor, limit }: StockMoveQuery,
): Promise<(StockMove & { sequenceNumber: number })[]> {
  return client.queryRows(
    `SELECT stock_moves.*, locations.time_zone,
       (SELECT number FROM jobs WHERE id = stock_moves.job_id) AS job_number
     FROM stock_moves
     JOIN parts ON parts.id = stock_moves.part_id
     JOIN locations ON locations.id = parts.location_id
     WHERE stock_moves.part_id = $1 AND ($2::bigint IS NULL OR stock_moves.sequence_number < $2)
     ORDER BY stock_moves.sequence_number DESC
     LIMIT $3`,
    [partId, cursor, limit + 1],
  );
}
