import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Job } from '@/api/schema.generated';
import { TextField } from '@/components/form/text-fields';
import { PriceProposalRow } from '@/components/inventory/price-proposal-row';
import type { LineFormValues } from './line-form-schema';

interface LineCostFieldProps {
  job: Job;
  kind: 'part' | 'sublet';
  /** When set, the cost proposes `unitPrice`. */
  markupPct?: number;
}

export function LineCostField({ job, kind, markupPct }: LineCostFieldProps): ReactElement {
  const { control } = useFormContext<LineFormValues>();
  const taxable = useWatch({ control, name: 'taxable' });
  return (
    <>
      <TextField
        control={control}
        name="unitCost"
        label="Your cost each"
        hint="Before tax. The customer never sees it."
        kind="money"
        unit={job.currency}
        selectTextOnFocus
      />
      {markupPct !== undefined && (
        <PriceProposalRow
          markupPct={markupPct}
          costFieldName="unitCost"
          priceFieldName="unitPrice"
          query={{ locationId: job.locationId, jobId: job.id, kind, taxable: String(taxable) }}
        />
      )}
    </>
  );
}
