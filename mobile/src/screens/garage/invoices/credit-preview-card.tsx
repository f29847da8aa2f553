import type { ReactElement } from 'react';
import type { CreditPreview } from '@/api/schema.generated';
import { isRejection } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import type { ApiQuery } from '@/api/use-api-query';
import { FieldError } from '@/components/form/field-frame';
import { AmountRow } from '@/components/money/totals-summary';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QueryState } from '@/components/ui/query-state';

interface CreditPreviewCardProps {
  query: ApiQuery<CreditPreview>;
  currency: string;
}

export function CreditPreviewCard({ query, currency }: CreditPreviewCardProps): ReactElement {
  if (isRejection(query.error)) {
    return <FieldError message={getErrorMessage(query.error)} />;
  }
  return (
    <QueryState query={query} isInline>
      {({ total, taxes, balance }) => (
        <Card>
          <Column gap="xs" aria-busy={query.isPlaceholderData} aria-live="polite">
            <AmountRow label="Credit note" amount={total} currency={currency} isEmphasized />
            {taxes
              .filter(({ amount }) => amount > 0)
              .map(({ name, amount }) => (
                <AmountRow
                  key={name}
                  label={`Includes ${name}`}
                  amount={amount}
                  currency={currency}
                />
              ))}
            <AmountRow label="Left to pay afterwards" amount={balance} currency={currency} />
          </Column>
        </Card>
      )}
    </QueryState>
  );
}
