import { type ReactElement, type ReactNode, useState } from 'react';
import { useDayBookings } from '@/api/bookings';
import { usePhoneConflicts } from '@/api/merges';
import type { Booking, JobSummary } from '@/api/schema.generated';
import { useStaff } from '@/api/staff';
import { AssignMechanicSheet } from '@/components/jobs/assign-mechanic-sheet';
import { PromisedTimeSheet } from '@/components/jobs/promised-time-sheet';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useCanBill } from '@/context/account-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { getCalendarDate } from '@/lib/dates';
import { PaymentSheet } from '../invoices/payment-sheet';
import { PhoneConflictRow } from '../merges/phone-conflict-row';
import { JobAttentionRow, LateArrivalRow } from './attention-rows';
import { type AttentionItem, isLateArrival, listAttentionItems } from './today-rules';
import { useLocalDates } from './use-local-dates';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

function useLateArrivals(now: Date): Booking[] {
  const locationId = useSelectedLocation()?.id;
  const dates = useLocalDates(now);
  const firstDate = dates[0] ?? getCalendarDate(now, 'UTC');
  const { data: firstBookings = [] } = useDayBookings(locationId, firstDate);
  const { data: secondBookings = [] } = useDayBookings(locationId, dates[1] ?? firstDate);
  // A booking that spans both dates is in both lists.
  const bookingById = new Map(
    [...firstBookings, ...secondBookings].map((booking) => [booking.id, booking]),
  );
  return [...bookingById.values()].filter((booking) => isLateArrival(booking, now));
}

interface AttentionSheetProps {
  /** The item at the time the sheet opened. */
  item: AttentionItem;
  jobs: JobSummary[];
  onClose: () => void;
}

function AttentionSheet({ item, jobs, onClose }: AttentionSheetProps): ReactNode {
  const job = jobs.find(({ id }) => id === item.job.id) ?? item.job;
  if (item.reason === 'unpaid') {
    // Another device can void or replace the invoice while the sheet is open.
    return (
      job.invoice &&
      job.invoice.id === item.job.invoice?.id && (
        <PaymentSheet
          invoice={{ ...job.invoice, currency: job.currency }}
          customerName={job.customerName}
          onClose={onClose}
        />
      )
    );
  }
  const Sheet = item.reason === 'overdue' ? PromisedTimeSheet : AssignMechanicSheet;
  return <Sheet job={job} onClose={onClose} />;
}

export function AttentionSection({ jobs }: { jobs: JobSummary[] }): ReactElement {
  const now = useCurrentTime();
  const lateArrivals = useLateArrivals(now);
  const { data: phoneConflicts = [] } = usePhoneConflicts();
  const canBill = useCanBill();
  const staffCount = useStaff().data?.length ?? 0;
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  // The sheet is outside its row, so that it keeps its input when a live update removes the row.
  const [sheetItem, setSheetItem] = useState<AttentionItem | null>(null);

  const rows = [
    ...listAttentionItems(jobs, now, staffCount, canBill).map((item) => (
      <JobAttentionRow
        key={item.job.id}
        item={item}
        now={now}
        onOpenSheet={() => setSheetItem(item)}
      />
    )),
    ...lateArrivals.map((booking) => (
      <LateArrivalRow key={booking.id} booking={booking} now={now} />
    )),
    ...phoneConflicts.map((conflict) => (
      <PhoneConflictRow key={conflict.customerId} conflict={conflict} />
    )),
  ];
  const hiddenRowCount = rows.length - maxRowCount;
  const expandAction = {
    label: `${hiddenRowCount} more`,
    onPress: () => setMaxRowCount(maxRowCount + ROW_COUNT_INCREMENT),
  };
  return (
    <>
      {rows.length > 0 && (
        <Section title="Needs attention" action={hiddenRowCount > 0 ? expandAction : undefined}>
          <ListCard>{rows.slice(0, maxRowCount)}</ListCard>
        </Section>
      )}
      {sheetItem && (
        <AttentionSheet item={sheetItem} jobs={jobs} onClose={() => setSheetItem(null)} />
      )}
    </>
  );
}
