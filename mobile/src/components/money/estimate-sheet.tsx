import type { ReactElement } from 'react';
import type { Estimate } from '@/api/schema.generated';
import { BottomSheet, type BottomSheetProps } from '@/components/ui/bottom-sheet';
import { Text } from '@/components/ui/text';
import { WorkBreakdown } from './work-breakdown';

interface EstimateSheetProps extends Omit<BottomSheetProps, 'children'> {
  estimate: Estimate;
  currency: string;
}

/** A read-only estimate version. Lines excluded from the approval are struck through. */
export function EstimateSheet({
  estimate,
  currency,
  ...sheetProps
}: EstimateSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {estimate.note !== null && <Text>{estimate.note}</Text>}
      <WorkBreakdown work={estimate} currency={currency} />
    </BottomSheet>
  );
}
