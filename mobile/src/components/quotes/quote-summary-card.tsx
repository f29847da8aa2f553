import type { ReactElement } from 'react';
import type { CustomerJob, Job } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { formatQuoteDuration } from './quote-messages';

interface QuoteSummaryCardProps {
  job: Job | CustomerJob;
  approvedTotal: number;
}

/** Identifies the accepted work in the forms that book it or check it in. */
export function QuoteSummaryCard({ job, approvedTotal }: QuoteSummaryCardProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        title={formatVehicleName(job.vehicle)}
        subtitle={joinDetails(job.number, job.quote && formatQuoteDuration(job.quote))}
        leading={<IconTile icon="file-signature" color={colors.success} />}
        trailing={<AmountText amount={approvedTotal} currency={job.currency} variant="label" />}
      />
    </ListCard>
  );
}
