import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { CustomerJob } from '@/api/schema.generated';
import { SlotField } from '@/components/bookings/slot-picker';
import { TextField } from '@/components/form/text-fields';
import { QuoteSummaryCard } from './quote-summary-card';

/** The fields of a customer's request for a time. `children` are the vehicle's fields. */
export function QuoteRequestFields({
  job,
  children,
}: {
  job: CustomerJob;
  children: ReactNode;
}): ReactElement {
  const { control } = useFormContext<{ start: string; note: string }>();
  return (
    <>
      <QuoteSummaryCard job={job} approvedTotal={job.approvedWork?.total ?? 0} />
      <SlotField
        control={control}
        name="start"
        isClearedWhenTaken
        locationId={job.locationId}
        timeZone={job.timeZone}
        labourHours={job.quote?.labourHours}
      />
      {children}
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        kind="multiline"
        placeholder="Anything the garage should know?"
      />
    </>
  );
}
