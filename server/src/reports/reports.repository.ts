import type { DatabaseClient } from '../common/database/database-client.js';
import { bindParameters } from '../common/database/named-parameters.js';
import { createPage, type Page } from '../common/pagination.js';
import type { ReportLocations, ReportScope } from './report-scope-rules.js';
import type { RecordKey, RecordQuery } from './reports.schemas.js';

/** Its placeholders are fields of `ReportScope`. */
export const IS_IN_SCOPE = 'location_id = ANY ($locationIds) AND date BETWEEN $from AND $to';

interface RecordSource {
  /** Has an index on `(location_id, date, sequence_number)`. */
  tableName: string;
  condition: string;
  /** Evaluated only for the rows of the page, as are `joins`. */
  columns: string;
  joins: string;
  parameters?: Record<string, unknown>;
}

export function getReportLocations(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
  now: Date,
): Promise<ReportLocations> {
  return client.queryRow(
    `SELECT $2::uuid[] AS location_ids, (SELECT currency FROM garages WHERE id = $1) AS currency,
       coalesce(json_agg(name ORDER BY name), '[]') AS location_names,
       coalesce(mode() WITHIN GROUP (ORDER BY country_code), '') AS country_code,
       coalesce(json_agg(date), '[]') AS current_dates,
       coalesce(max(date), $3::timestamptz::date) AS latest_date
     FROM locations, CAST(to_local_time(time_zone, $3::timestamptz) AS date) AS date
     WHERE id = ANY ($2)`,
    [garageId, locationIds, now],
  );
}

/**
 * Lists the newest records first. Reads at most one page from each location's index range. With a
 * constant LIMIT above an average location's row count, the planner would sort the whole period.
 */
export async function listPeriodRecords<Item>(
  client: DatabaseClient,
  scope: ReportScope,
  { cursor, limit }: RecordQuery,
  { tableName, condition, columns, joins, parameters }: RecordSource,
): Promise<Page<Item>> {
  const orderAndLimit =
    'ORDER BY date DESC, sequence_number DESC LIMIT (SELECT $rowCount::integer)';
  const sql = `SELECT ${tableName}.*, ${columns}
    FROM (
      SELECT records.*, location_name
      FROM (SELECT id, name FROM locations WHERE id = ANY ($locationIds))
        AS locations (id, location_name)
      CROSS JOIN LATERAL (
        SELECT * FROM ${tableName}
        WHERE location_id = locations.id AND date BETWEEN $from AND least($to, $cursorDate::date)
          AND ($cursorDate IS NULL OR (date, sequence_number) < ($cursorDate, $cursorNumber))
          AND ${condition}
        ${orderAndLimit}
      ) AS records
      ${orderAndLimit}
    ) AS ${tableName}
    ${joins}
    ORDER BY ${tableName}.date DESC, ${tableName}.sequence_number DESC`;
  const rows = await client.queryRows<Item & RecordKey>(
    ...bindParameters(sql, {
      ...scope,
      ...parameters,
      cursorDate: cursor?.date,
      cursorNumber: cursor?.sequenceNumber,
      rowCount: limit + 1,
    }),
  );
  return createPage(rows, limit, ({ date, sequenceNumber }) => ({ date, sequenceNumber }));
}
