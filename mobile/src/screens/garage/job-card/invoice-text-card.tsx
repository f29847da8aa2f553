import { type ReactElement, useState } from 'react';
import { useUpdateJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { TextSheet } from '@/components/garage/text-sheet';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { longTextSchema, shortTextSchema } from '@/lib/field-schemas';

const SHEET_PROPS_BY_FIELD = {
  workDone: { title: 'Work done', label: 'What you found and fixed', schema: longTextSchema },
  purchaseOrder: {
    title: 'Purchase order',
    label: 'The customer’s reference',
    kind: 'code',
    schema: shortTextSchema,
  },
} as const;

/** The job's texts that its next invoice copies. */
export function InvoiceTextCard({ job }: { job: Job }): ReactElement {
  const updateJob = useUpdateJob(job.id);
  const [fieldName, setFieldName] = useState<keyof typeof SHEET_PROPS_BY_FIELD | null>(null);
  return (
    <>
      <ListCard>
        <ListRow
          title="Work done"
          subtitle={job.workDone ?? 'Add a summary for the invoice'}
          leading={<IconTile icon="clipboard-check" />}
          onPress={() => setFieldName('workDone')}
        />
        <ListRow
          title="Purchase order"
          subtitle={job.purchaseOrder ?? 'Add the customer’s reference'}
          leading={<IconTile icon="receipt" />}
          onPress={() => setFieldName('purchaseOrder')}
        />
      </ListCard>
      {fieldName !== null && (
        <TextSheet
          {...SHEET_PROPS_BY_FIELD[fieldName]}
          hint={
            job.invoice
              ? `${job.invoice.number} stays as issued. Void and reissue it to print this.`
              : 'Printed on the invoice.'
          }
          defaultValue={job[fieldName] ?? ''}
          submitLabel="Save"
          onSubmit={(text) => updateJob({ [fieldName]: text })}
          onClose={() => setFieldName(null)}
        />
      )}
    </>
  );
}
