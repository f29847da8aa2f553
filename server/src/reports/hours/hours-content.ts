import { toLocalTime } from '../../common/time-zones/time-zone-rules.js';
import type { TimeEntry } from '../../jobs/time/time-entries.schemas.js';
import {
  createTable,
  type ItemColumn,
  type ReportCell,
  type ReportContent,
} from '../report-files/report-content.js';
import type { ReportScope } from '../report-scope-rules.js';
import type { BilledLabour, HoursReport, MechanicHours } from './hours.schemas.js';

function createTimeCell(instant: string | null, timeZone: string): ReportCell {
  return (
    instant && { date: toLocalTime(instant, timeZone).toISOString().slice(0, 16).replace('T', ' ') }
  );
}

function getEntryNote({ isOvernight, isCorrected, endedAt }: TimeEntry): string | null {
  if (isOvernight) {
    return 'Ran overnight, not counted';
  }
  if (endedAt === null) {
    return 'Still running, not counted';
  }
  return isCorrected ? 'Set by an admin' : null;
}

const MECHANIC_COLUMN: ItemColumn<{ mechanicName: string | null }> = {
  header: 'Mechanic',
  getCell: ({ mechanicName }) => mechanicName ?? 'No mechanic',
};

const SUM_COLUMNS: ItemColumn<MechanicHours>[] = [
  MECHANIC_COLUMN,
  { header: 'Clocked hours', getCell: ({ clockedHours }) => clockedHours },
  { header: 'Billed hours', getCell: ({ billedHours }) => billedHours },
  { header: 'Overnight timers', getCell: ({ overnightCount }) => overnightCount },
];

const ENTRY_COLUMNS: ItemColumn<TimeEntry>[] = [
  MECHANIC_COLUMN,
  { header: 'Job', getCell: ({ jobNumber }) => jobNumber },
  { header: 'Start', getCell: ({ startedAt, timeZone }) => createTimeCell(startedAt, timeZone) },
  { header: 'End', getCell: ({ endedAt, timeZone }) => createTimeCell(endedAt, timeZone) },
  { header: 'Hours', getCell: ({ hours }) => hours },
  { header: 'Note', getCell: getEntryNote },
];

const LABOUR_COLUMNS: ItemColumn<BilledLabour>[] = [
  MECHANIC_COLUMN,
  { header: 'Invoice', getCell: ({ invoiceNumber }) => invoiceNumber },
  { header: 'Date', getCell: ({ date }) => ({ date }) },
  { header: 'Hours', getCell: ({ hours }) => hours },
];

export function createHoursContent(
  scope: ReportScope,
  { clockedHours, byMechanic }: HoursReport,
  entries: AsyncIterable<TimeEntry[]>,
  labour: AsyncIterable<BilledLabour[]>,
): ReportContent {
  return {
    title: 'Hours',
    scope,
    headline: { label: 'Clocked hours', amount: clockedHours },
    tables: [
      createTable('By mechanic', [byMechanic], SUM_COLUMNS),
      createTable('Clocked', entries, ENTRY_COLUMNS),
      createTable('Billed', labour, LABOUR_COLUMNS),
    ],
  };
}
