export interface ExportTable {
  scope: 'garage' | 'location';
  headers: string[];
  /**
   * Selects `cursor` and `cells` for the $3 records of garage or location $1 that follow cursor $2.
   * Every record yields at least one row, with NULL `cells` if it has nothing to export.
   */
  sql: string;
}

export const SEQUENCE_BATCH = `WHERE location_id = $1 AND sequence_number > coalesce($2, 0)
  ORDER BY sequence_number LIMIT $3`;
export const LOCATION_NAME = '(SELECT name FROM locations WHERE id = $1)';

export function formatFlag(condition: string): string {
  return `CASE WHEN ${condition} THEN 'Yes' ELSE 'No' END`;
}

export function formatLocalTime(columnName: string): string {
  return `to_char(${columnName} AT TIME ZONE time_zone, 'YYYY-MM-DD HH24:MI')`;
}

