import type { ReactElement } from 'react';
import type { CreditNote } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';

interface CreditNoteRowProps {
  creditNote: CreditNote;
  currency: string;
}

export function CreditNoteRow({ creditNote, currency }: CreditNoteRowProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const { number, byName, issueDate, reason, tax, total } = creditNote;
  return (
    <ListRow
      title={number}
      subtitle={joinDetails(formatCalendarDate(issueDate), getFirstName(byName), reason)}
      leading={!isNarrowWindow && <IconTile icon="tag" color={colors.violet} />}
      trailing={
        <Column gap="none" align="flex-end">
          <AmountText variant="label" amount={-total} currency={currency} />
          {tax > 0 && <Text variant="caption">{`incl. ${formatMoney(tax, currency)} tax`}</Text>}
        </Column>
      }
    />
  );
}
