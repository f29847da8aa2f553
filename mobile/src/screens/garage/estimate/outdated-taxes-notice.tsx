import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApplyCurrentTaxes } from '@/api/estimates';
import type { Job } from '@/api/schema.generated';
import { showDeliveryToast } from '@/components/customers/delivery-toast';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { getFirstName } from '@/lib/text';

export function OutdatedTaxesNotice({ job }: { job: Job }): ReactElement {
  const applyCurrentTaxes = useApplyCurrentTaxes(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function applyTaxesAndClose(): Promise<void> {
    await applyCurrentTaxes();
    showDeliveryToast(job, 'Taxes updated');
    setIsSheetOpen(false);
  }

  return (
    <>
      <Column gap="sm" style={styles.notice}>
        <Text variant="caption">Tax settings have changed since the first estimate.</Text>
        <Button
          label="Apply current taxes"
          variant="secondary"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      {isSheetOpen && (
        <BottomSheet
          title="Apply current taxes?"
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label={`Apply and tell ${getFirstName(job.customerName)}`}
              onPress={applyTaxesAndClose}
            />
          }
        >
          <Text>
            The total is worked out again with today’s taxes for this customer. Approved work stays
            approved.
          </Text>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.md },
});
