import { createLocalTimeSql } from '../../common/time-zones/time-zones.repository.js';

export interface ExportTable {
  scope: 'garage' | 'location';
  headers: string[];
  /**
   * Selects `cursor` and `cells` for the $3 records of garage or location $1 that follow cursor $2.
   * $4 and $5 are the first and last date, which can be infinite.
   * Every record yields at least one row, with NULL `cells` if it has nothing to export.
   */
  sql: string;
  /** The values of the parameters from $6. */
  extraValues?: unknown[];
}

export const LOCATION_NAME = '(SELECT name FROM locations WHERE id = $1)';
export const LOCATION_TIME_ZONE = '(SELECT time_zone FROM locations WHERE id = $1)';

export function createSequenceBatchSql(dateCondition: string): string {
  return `WHERE location_id = $1 AND sequence_number > coalesce($2, 0) AND ${dateCondition}
    ORDER BY sequence_number LIMIT $3`;
}

/** Tests whether the instant in `columnName` falls on the dates $4 to $5 at location $1. */
export function createInstantRangeSql(columnName: string): string {
  // The planner removes an infinite bound. It would estimate any other range as narrow, and sort it.
  return `(NOT isfinite($4::date) OR ${columnName} >= (SELECT to_instant(${LOCATION_TIME_ZONE}, $4::date)))
    AND (NOT isfinite($5::date) OR ${columnName} < (SELECT to_instant(${LOCATION_TIME_ZONE}, $5::date + 1)))`;
}

export function createFlagCellSql(condition: string): string {
  return `CASE WHEN ${condition} THEN 'Yes' ELSE 'No' END`;
}

export function createTimeCellSql(columnName: string): string {
  return `to_char(${createLocalTimeSql(LOCATION_TIME_ZONE, columnName)}, 'YYYY-MM-DD HH24:MI')`;
}
