import { getCalendarDate } from '../../common/calendar.js';
import type {
  PdfDescription,
  PdfField,
  PdfSummary,
  PdfTotals,
} from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import type { Estimate, EstimateLine } from '../../jobs/estimates/estimates.schemas.js';
import type { JobView } from '../../jobs/job-views.repository.js';
import type { Letterhead } from '../documents.repository.js';
import {
  CHANNEL_LABELS,
  describeCustomer,
  describeJobVehicle,
  describeSeller,
  joinDetails,
} from './shared-sections.js';
import {
  assignGroupTitles,
  describeWorkTable,
  listTaxRows,
  type WorkLine,
} from './work-sections.js';

const STATUS_NOTES = {
  sent: 'Waiting for your approval',
  approved: 'Approved. This is not an invoice.',
  declined: 'This work was not approved.',
  superseded: 'The work or its price has changed.',
  withdrawn: 'This estimate was withdrawn.',
};

function describeSummary(estimate: Estimate, formats: PdfFormats): PdfSummary {
  const { status, partialApproval } = estimate;
  const note = STATUS_NOTES[status];
  if (status === 'sent' || status === 'approved') {
    const label = status === 'sent' ? 'Estimated total' : 'Approved total';
    return { label, value: formats.formatMoney((partialApproval ?? estimate).total), note };
  }
  return {
    label: 'Status',
    value: status === 'declined' ? 'DECLINED' : 'VOID',
    note,
    mark: 'negative',
  };
}

function formatLineStatus(line: EstimateLine, { formatMoney }: PdfFormats): string {
  return joinDetails(
    line.isPreviouslyApproved && 'Approved earlier',
    line.previousValues && `Approved earlier at ${formatMoney(line.previousValues.total)}`,
    line.isOptional && 'Optional',
  );
}

/** `includedLines` sum to the approved totals: a declined increase keeps its previous values. */
function partitionLines(
  { lines, groups, partialApproval }: Estimate,
  formats: PdfFormats,
): { includedLines: WorkLine[]; declinedLines: WorkLine[] } {
  const labelledLines = assignGroupTitles(lines, groups).map((line) => ({
    ...line,
    statusLabel: formatLineStatus(line, formats),
  }));
  const declinedLines = labelledLines.filter(({ id }) =>
    partialApproval?.declinedLineIds.includes(id),
  );
  const { jobDiscounts, repricedLines } = partialApproval ?? {};
  const includedLines = labelledLines.flatMap((line): WorkLine[] => {
    if (jobDiscounts && line.groupId === null) {
      return jobDiscounts.filter(({ id }) => id === line.id);
    }
    const repricedLine = repricedLines?.find(({ id }) => id === line.id);
    if (declinedLines.includes(line)) {
      return line.previousValues ? [{ ...line, ...line.previousValues, ...repricedLine }] : [];
    }
    return [{ ...line, ...repricedLine }];
  });
  return { includedLines, declinedLines };
}

function describeAnswer(estimate: Estimate, timeZone: string, formats: PdfFormats): PdfField[] {
  const { status, respondedAt, responseChannel } = estimate;
  if (!respondedAt || !responseChannel) {
    return [];
  }
  const date = formats.formatDate(getCalendarDate(respondedAt, timeZone));
  const statusLabel = status === 'declined' ? 'Declined' : 'Approved';
  return [
    {
      label: 'Your answer',
      value: `${statusLabel} ${CHANNEL_LABELS[responseChannel]} on ${date}.`,
    },
  ];
}

function describeTotals(
  estimate: Estimate,
  letterhead: Letterhead,
  formats: PdfFormats,
): PdfTotals {
  const { formatMoney } = formats;
  const totals = estimate.partialApproval ?? estimate;
  const splitRows = [
    { label: 'Approved earlier', value: formatMoney(estimate.previouslyApprovedTotal) },
    { label: 'Additional work', value: formatMoney(totals.additionalTotal) },
  ];
  return {
    kind: 'totals',
    rows: [
      ...listTaxRows(totals, formats),
      {
        label: `Total (${letterhead.currency})`,
        value: formatMoney(totals.total),
        variant: 'final',
      },
      ...(estimate.previouslyApprovedTotal > 0 ? splitRows : []),
    ],
    notes: describeAnswer(estimate, letterhead.timeZone, formats),
  };
}

export function describeEstimate(
  letterhead: Letterhead,
  job: JobView,
  estimate: Estimate,
): PdfDescription {
  const { seller, customer, currency, timeZone, footer } = letterhead;
  const formats = createPdfFormats(seller.countryCode, currency);
  const { includedLines, declinedLines } = partitionLines(estimate, formats);
  const number = `${job.number}-${estimate.version}`;
  const quote = job.storedQuote;
  const title = quote ? 'Quote' : 'Estimate';
  const vehicle = describeJobVehicle(job, formats);
  return {
    ...describeSeller(seller, formats),
    title,
    subtitle: number,
    fileName: `${title.toLowerCase()}-${number}.pdf`,
    parties: [
      describeCustomer('Prepared for', customer, formats),
      // A quote has no odometer reading.
      quote ? { ...vehicle, details: vehicle.details.with(0, job.vehicle.plate) } : vehicle,
    ],
    summary: describeSummary(estimate, formats),
    sections: [
      {
        kind: 'facts',
        fields: [
          { label: 'Date', value: formats.formatDate(getCalendarDate(estimate.sentAt, timeZone)) },
          quote
            ? { label: 'Valid until', value: formats.formatDate(quote.expiryDate) }
            : { label: 'Job', value: job.number },
          { label: 'Prepared by', value: estimate.sentByName },
          { label: 'Purchase order', value: job.purchaseOrder },
        ],
      },
      {
        kind: 'notes',
        fields: [
          { label: 'Customer reported', value: job.complaint },
          { label: 'Our note', value: estimate.note },
        ],
      },
      describeWorkTable(includedLines, formats),
      describeTotals(estimate, letterhead, formats),
      { ...describeWorkTable(declinedLines, formats), title: 'Declined, and not in the total' },
      estimate.status === 'sent' && {
        kind: 'blanks',
        labels: ['Approved by', 'Signature', 'Date'],
      },
    ],
    footer,
  };
}
