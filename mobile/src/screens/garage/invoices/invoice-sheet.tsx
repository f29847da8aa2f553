import type { Dispatch, ReactElement, SetStateAction } from 'react';
import type { Invoice } from '@/api/schema.generated';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { PaymentCorrectionSheet } from '../payments/payment-correction-sheet';
import { findCurrentPayment } from '../payments/payment-selection';
import { CreditNoteSheet } from './credit-note-sheet';
import {
  type InvoiceSheetKey,
  listActionItems,
  listPaymentItems,
  listRefundItems,
} from './invoice-menu-items';
import { PaymentSheet } from './payment-sheet';
import { VoidSheet } from './void-sheet';

const MENUS = {
  actionMenu: { title: 'Refund or correct', listItems: listActionItems },
  refundMenu: { title: 'Why the refund?', listItems: listRefundItems },
  paymentMenu: { title: 'Which one was wrong?', listItems: listPaymentItems },
};

interface InvoiceSheetProps {
  invoice: Invoice;
  sheetKey: InvoiceSheetKey;
  setSheetKey: Dispatch<SetStateAction<InvoiceSheetKey | null>>;
}

export function InvoiceSheet({ invoice, sheetKey, setSheetKey }: InvoiceSheetProps): ReactElement {
  // A menu closes after its item has opened the next sheet.
  function closeSheet(): void {
    setSheetKey((currentKey) => (currentKey === sheetKey ? null : currentKey));
  }

  if (typeof sheetKey === 'object') {
    return (
      <PaymentCorrectionSheet
        payment={findCurrentPayment(invoice.payments, sheetKey)}
        currency={invoice.currency}
        onClose={closeSheet}
      />
    );
  }
  switch (sheetKey) {
    case 'payment':
      return (
        <PaymentSheet
          invoice={invoice}
          defaultMethod={invoice.payments.at(-1)?.method}
          onClose={closeSheet}
        />
      );
    case 'credit':
      return <CreditNoteSheet invoice={invoice} onClose={closeSheet} />;
    case 'writeOff':
      return <CreditNoteSheet invoice={invoice} isWriteOff onClose={closeSheet} />;
    case 'void':
      return <VoidSheet invoice={invoice} onClose={closeSheet} />;
  }
  const { title, listItems } = MENUS[sheetKey];
  return (
    <MenuSheet
      key={sheetKey}
      title={title}
      items={listItems(invoice, setSheetKey)}
      onClose={closeSheet}
    />
  );
}
