import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import type { Page } from '../../common/pagination.js';
import { createStaffNameSql } from '../../garages/staff/staff.repository.js';
import type { TimeEntry } from '../../jobs/time/time-entries.schemas.js';
import {
  IS_OVERNIGHT,
  TIME_ENTRY_COLUMNS,
  TIME_ENTRY_JOINS,
} from '../../jobs/time/time-entry-views.repository.js';
import type { ReportScope } from '../report-scope-rules.js';
import { IS_IN_SCOPE, listPeriodRecords } from '../reports.repository.js';
import type { BilledLabour, BilledQuery, ClockedQuery, MechanicHours } from './hours.schemas.js';

export interface HoursScope extends ReportScope {
  /** The only staff member whose hours the caller may read. Null for an admin. */
  staffId: string | null;
  now: Date;
}

const IS_READABLE = '($staffId::uuid IS NULL OR mechanic_id = $staffId)';
const IS_SELECTED = `${IS_READABLE} AND ($mechanicId::uuid IS NULL OR mechanic_id = $mechanicId)`;

export function listMechanicHours(
  client: DatabaseClient,
  scope: HoursScope,
): Promise<MechanicHours[]> {
  const sql = `SELECT mechanic_id, ${createStaffNameSql('mechanic_id')} AS mechanic_name,
      round(sum(clocked_seconds) / 3600.0, 2) AS clocked_hours, sum(billed_hours) AS billed_hours,
      sum(overnight_count) AS overnight_count
    FROM (
      SELECT mechanic_id, sum(counted_seconds), count(*) FILTER (WHERE ${IS_OVERNIGHT}), 0
      FROM time_entries WHERE ${IS_IN_SCOPE} AND ${IS_READABLE} GROUP BY mechanic_id
      UNION ALL
      SELECT mechanic_id, 0, 0, sum(hours)
      FROM billed_hours WHERE ${IS_IN_SCOPE} AND ${IS_READABLE} GROUP BY mechanic_id
    ) AS sums (mechanic_id, clocked_seconds, overnight_count, billed_hours)
    GROUP BY mechanic_id
    ORDER BY mechanic_name, mechanic_id`;
  return client.queryRows(...bindParameters(sql, { ...scope }));
}

export function listClockedEntries(
  client: DatabaseClient,
  scope: HoursScope,
  query: ClockedQuery,
): Promise<Page<TimeEntry>> {
  return listPeriodRecords(client, scope, query, {
    tableName: 'time_entries',
    condition: `${IS_SELECTED} AND ($isOvernight::boolean IS NULL OR ${IS_OVERNIGHT} = $isOvernight)`,
    columns: TIME_ENTRY_COLUMNS,
    joins: TIME_ENTRY_JOINS,
    parameters: { mechanicId: query.mechanicId, isOvernight: query.isOvernight },
  });
}

export function listBilledLabour(
  client: DatabaseClient,
  scope: HoursScope,
  query: BilledQuery,
): Promise<Page<BilledLabour>> {
  return listPeriodRecords(client, scope, query, {
    tableName: 'billed_hours',
    condition: `${IS_SELECTED}
      AND ($isUnassigned::boolean IS NULL OR (mechanic_id IS NULL) = $isUnassigned)`,
    columns: `billed_hours.sequence_number::text AS id, invoices.number AS invoice_number,
      vehicle ->> 'plate' AS plate, ${createStaffNameSql('mechanic_id')} AS mechanic_name`,
    joins: 'JOIN invoices ON invoices.id = invoice_id',
    parameters: { mechanicId: query.mechanicId, isUnassigned: query.isUnassigned },
  });
}
