import { getCalendarDate } from '../../common/calendar.js';
import type { PdfDescription, PdfTable } from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import { formatNationalPhone } from '../../common/phone.js';
import type { CheckInRow } from '../../jobs/check-ins/check-ins.repository.js';
import type { JobView } from '../../jobs/job-views.repository.js';
import { listApprovedLines } from '../../jobs/work/approval-rules.js';
import type { GroupRow, JobWork } from '../../jobs/work/group-rules.js';
import { isUnapproved, type LineRow } from '../../jobs/work/line-rules.js';
import type { Letterhead } from '../documents.repository.js';
import { describeCheckIn } from './check-in-sections.js';
import { describeJobVehicle, describeSeller, joinDetails } from './shared-sections.js';
import {
  assignGroupTitles,
  formatLineDetail,
  formatLineQuantity,
  listGroupedRows,
} from './work-sections.js';

const BLANK_ROW_COUNT = 6;

const NOTES_TABLE: PdfTable = {
  kind: 'table',
  columns: [{ title: 'Findings and notes', widthRatio: 1 }],
  rows: Array.from({ length: BLANK_ROW_COUNT }, () => ({ cells: [''] })),
};

function describeTasks(
  lines: LineRow[],
  groups: GroupRow[],
  isApproved: boolean,
  formats: PdfFormats,
): PdfTable {
  const tasks = lines.filter(({ kind }) => kind !== 'fee' && kind !== 'discount');
  const changedIds = tasks.filter((line) => !isApproved && line.previousValues).map(({ id }) => id);
  return {
    kind: 'table',
    title: isApproved ? 'Approved work' : 'Not approved yet',
    columns: [
      { title: 'Description', widthRatio: 0.76 },
      { title: 'Qty', widthRatio: 0.12, align: 'right' },
      { title: isApproved ? 'Done' : '', widthRatio: 0.12, align: 'right' },
    ],
    rows: listGroupedRows(assignGroupTitles(tasks, groups), (line) => ({
      cells: [line.description, formatLineQuantity(line, formats), ''],
      detail: joinDetails(
        formatLineDetail(line),
        changedIds.includes(line.id) && 'Changes an approved line',
      ),
      hasCheckbox: isApproved,
    })),
  };
}

/** Has no price, fee, discount or declined line. */
export function describeJobSheet(
  { seller }: Letterhead,
  job: JobView,
  { lines, groups }: JobWork,
  checkIn: CheckInRow,
): PdfDescription {
  const formats = createPdfFormats(seller.countryCode);
  const phones = [job.customerPhone, job.customerAlternatePhone];
  return {
    ...describeSeller(seller, formats),
    title: 'Job sheet',
    subtitle:
      job.stage === 'cancelled'
        ? `${job.number} (${formats.localizeSpelling('cancelled')})`
        : job.number,
    fileName: `job-sheet-${job.number}.pdf`,
    parties: [
      {
        label: 'Customer',
        name: job.customerName,
        details: phones.map((phone) => phone && formatNationalPhone(phone)),
      },
      describeJobVehicle(job, formats),
    ],
    summary: { label: 'Plate', value: job.vehicle.plate },
    sections: [
      {
        kind: 'facts',
        fields: [
          {
            label: 'Received',
            value: formats.formatDate(getCalendarDate(job.createdAt, job.timeZone)),
          },
          {
            label: 'Promised',
            value: job.promisedAt && formats.formatInstant(job.promisedAt, job.timeZone),
          },
          { label: 'Mechanic', value: job.mechanicName ?? 'Not assigned' },
          { label: 'Purchase order', value: job.purchaseOrder },
          { label: 'Key tag', value: checkIn.keyTag },
          { label: 'Comeback of', value: checkIn.comebackOf?.number },
        ],
      },
      {
        kind: 'notes',
        fields: [
          { label: 'Customer reported', value: job.complaint },
          { label: 'Work done', value: job.workDone },
        ],
      },
      ...describeCheckIn(job, checkIn, formats),
      describeTasks(listApprovedLines(lines), groups, true, formats),
      describeTasks(lines.filter(isUnapproved), groups, false, formats),
      NOTES_TABLE,
      { kind: 'blanks', labels: ['Odometer out', 'Completed by', 'Checked by', 'Date'] },
    ],
  };
}
