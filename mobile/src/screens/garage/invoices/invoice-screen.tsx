import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useInvoice } from '@/api/invoices';
import type { Invoice, Payment } from '@/api/schema.generated';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useIsAdmin } from '@/context/account-context';
import { InvoiceDetails } from './invoice-details';
import { PaymentSheet } from './payment-sheet';
import { ReissueActionBar } from './reissue-action-bar';
import { VoidSheet } from './void-sheet';

type SheetName = Payment['kind'] | 'void';

function listAdminItems(
  invoice: Invoice,
  openSheet: (name: SheetName) => void,
): (MenuItem | false)[] {
  const hasPayments = invoice.paid > 0;
  return [
    hasPayments && {
      title: 'Refund',
      subtitle: 'Return money, or correct a mistyped payment',
      icon: 'rotate-left',
      onPress: () => openSheet('refund'),
    },
    {
      title: 'Void invoice',
      subtitle: hasPayments ? 'Refund the payments first' : 'Cancel it, or correct and reissue it',
      icon: 'ban',
      isDestructive: true,
      onPress: () => openSheet(hasPayments ? 'refund' : 'void'),
    },
  ];
}

export function InvoiceScreen({ route }: StaticScreenProps<{ invoiceId: string }>): ReactElement {
  const query = useInvoice(route.params.invoiceId);
  const isAdmin = useIsAdmin();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const hasMenu = isAdmin && query.data !== undefined && query.data.status !== 'void';

  function closeSheet(): void {
    setSheetName(null);
  }

  const header = (
    <ScreenHeader
      title={query.data?.number ?? 'Invoice'}
      subtitle={query.data?.customer.name}
      actions={
        hasMenu && (
          <IconButton
            icon="more-horizontal"
            label="Refund or void"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="cards">
        {(invoice) => (
          <>
            <InvoiceDetails invoice={invoice} />
            {invoice.balance > 0 && (
              <ActionBar>
                <Button
                  label="Record payment"
                  icon="credit-card"
                  isFlexible
                  onPress={() => setSheetName('payment')}
                />
              </ActionBar>
            )}
            {invoice.status === 'void' && <ReissueActionBar invoice={invoice} />}
            {isMenuOpen && (
              <MenuSheet
                title="Refund or void"
                items={listAdminItems(invoice, setSheetName)}
                onClose={() => setIsMenuOpen(false)}
              />
            )}
            {sheetName === 'void' && <VoidSheet invoice={invoice} onClose={closeSheet} />}
            {(sheetName === 'payment' || sheetName === 'refund') && (
              <PaymentSheet
                invoice={invoice}
                kind={sheetName}
                defaultMethod={invoice.payments.at(-1)?.method}
                onClose={closeSheet}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
