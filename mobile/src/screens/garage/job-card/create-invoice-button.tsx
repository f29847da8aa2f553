import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCreateInvoice } from '@/api/invoices';
import { Button, type ButtonProps } from '@/components/ui/button';

export function CreateInvoiceButton({
  jobId,
  variant,
}: {
  jobId: string;
  variant: ButtonProps['variant'];
}): ReactElement {
  const navigation = useNavigation();
  const createInvoice = useCreateInvoice(jobId);

  async function openNewInvoice(): Promise<void> {
    const { id } = await createInvoice();
    navigation.navigate('Invoice', { invoiceId: id });
  }

  return (
    <Button
      label="Create invoice"
      icon={variant === 'primary' ? 'file-text' : undefined}
      variant={variant}
      isCompact={variant !== 'primary'}
      isFlexible
      onPress={openNewInvoice}
    />
  );
}
