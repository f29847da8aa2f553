import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCreateInvoice } from '@/api/invoices';
import type { Invoice } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { showSuccessToast } from '@/lib/toasts';

/** The next steps after a void. */
export function ReissueActionBar({ invoice }: { invoice: Invoice }): ReactElement {
  const { jobId, replacementId } = invoice;
  const navigation = useNavigation();
  const createInvoice = useCreateInvoice(jobId);

  function openInvoice(invoiceId: string): void {
    navigation.dispatch(StackActions.replace('Invoice', { invoiceId }));
  }

  async function reissueInvoice(): Promise<void> {
    const { id, number } = await createInvoice();
    showSuccessToast(`${number} issued`);
    openInvoice(id);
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
      <Button label="Reissue invoice" isFlexible onPress={reissueInvoice} />
    </ActionBar>
  );
}
