import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useInvoice } from '@/api/invoices';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCanBill, useIsAdmin } from '@/context/account-context';
import { InvoiceDetails } from './invoice-details';
import { type InvoiceSheetKey, listActionItems } from './invoice-menu-items';
import { InvoiceSheet } from './invoice-sheet';
import { ReissueActionBar } from './reissue-action-bar';

export function InvoiceScreen({ route }: StaticScreenProps<{ invoiceId: string }>): ReactElement {
  const query = useInvoice(route.params.invoiceId);
  const isAdmin = useIsAdmin();
  const canBill = useCanBill();
  const [sheetKey, setSheetKey] = useState<InvoiceSheetKey | null>(null);
  const hasMenu = isAdmin && query.data && listActionItems(query.data, setSheetKey).some(Boolean);

  const header = (
    <ScreenHeader
      title={query.data?.number ?? 'Invoice'}
      subtitle={query.data?.customer.name}
      actions={
        hasMenu && (
          <IconButton
            icon="more-horizontal"
            label="Refund or correct"
            onPress={() => setSheetKey('actionMenu')}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query} shape="report">
        {(invoice) => (
          <>
            <InvoiceDetails invoice={invoice} />
            {canBill && invoice.balance > 0 && (
              <ActionBar>
                <Button
                  label="Record payment"
                  icon="credit-card"
                  isFlexible
                  onPress={() => setSheetKey('payment')}
                />
              </ActionBar>
            )}
            {invoice.status === 'void' && (canBill || invoice.replacementId !== null) && (
              <ReissueActionBar invoice={invoice} />
            )}
            {sheetKey && (
              <InvoiceSheet invoice={invoice} sheetKey={sheetKey} setSheetKey={setSheetKey} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
