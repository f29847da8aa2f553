import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Invoice } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { useInvoiceCreation } from './use-invoice-creation';

/** The actions that are available after an invoice is voided. */
export function ReissueActionBar({ invoice }: { invoice: Invoice }): ReactElement {
  const { jobId, replacementId } = invoice;
  const navigation = useNavigation();
  const { startInvoice, reviewSheet } = useInvoiceCreation(jobId, ({ id }) => openInvoice(id));

  function openInvoice(invoiceId: string): void {
    navigation.dispatch(StackActions.replace('Invoice', { invoiceId }));
  }

  if (replacementId) {
    return (
      <ActionBar>
        <Button
          label="Open the new invoice"
          trailingIcon="arrow-right"
          isFlexible
          onPress={() => openInvoice(replacementId)}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <Button
        label="Edit work"
        variant="secondary"
        onPress={() => navigation.navigate('JobCard', { jobId }, { pop: true })}
      />
      <Button label="Reissue invoice" isFlexible onPress={() => startInvoice()} />
      {reviewSheet}
    </ActionBar>
  );
}
