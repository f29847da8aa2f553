import type { ReactElement } from 'react';
import { useCreateInvoice } from '@/api/invoices';
import { Button, type ButtonProps } from '@/components/ui/button';
import { showSuccessToast } from '@/lib/toasts';

export function CreateInvoiceButton({
  jobId,
  variant,
}: {
  jobId: string;
  variant: ButtonProps['variant'];
}): ReactElement {
  const createInvoice = useCreateInvoice(jobId);

  async function issueInvoice(): Promise<void> {
    const { number } = await createInvoice();
    showSuccessToast(`${number} issued`);
  }

  return (
    <Button
      label="Create invoice"
      icon={variant === 'primary' ? 'file-text' : undefined}
      variant={variant}
      isCompact={variant !== 'primary'}
      isFlexible
      onPress={issueInvoice}
    />
  );
}
