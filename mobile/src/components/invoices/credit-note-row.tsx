import { type ReactElement, useState } from 'react';
import type { CreditNote, CustomerInvoice } from '@/api/schema.generated';
import type { DocumentActionsProps } from '@/components/documents/document-actions';
import { DocumentSheet } from '@/components/documents/document-sheet';
import { AmountText } from '@/components/money/amount-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';

interface CreditNoteRowProps extends Omit<DocumentActionsProps, 'document'> {
  /** A customer's copy has no `byName` or `reason`. */
  creditNote: CustomerInvoice['creditNotes'][number] & Partial<CreditNote>;
  currency: string;
}

export function CreditNoteRow({
  creditNote,
  currency,
  ...actionProps
}: CreditNoteRowProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, number, byName, issueDate, reason, tax, total } = creditNote;
  const title = `Credit note ${number}`;
  const dateText = formatCalendarDate(issueDate);
  return (
    <>
      <ListRow
        title={actionProps.access ? title : number}
        subtitle={joinDetails(dateText, byName && getFirstName(byName), reason)}
        leading={
          !isNarrowWindow && !actionProps.access && <IconTile icon="tag" color={colors.violet} />
        }
        trailing={
          <Row gap="xs">
            <Column gap="none" align="flex-end">
              <AmountText variant="label" amount={-total} currency={currency} />
              {tax > 0 && (
                <Text variant="caption">{`incl. ${formatMoney(tax, currency)} tax`}</Text>
              )}
            </Column>
            <Icon name="chevron-right" color={colors.textMuted} />
          </Row>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DocumentSheet
          document={{ kind: 'credit_note', id, title, fileName: `${number}.pdf` }}
          subtitle={joinDetails(formatMoney(total, currency), dateText)}
          {...actionProps}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
