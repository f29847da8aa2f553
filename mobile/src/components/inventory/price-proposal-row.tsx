import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { usePriceProposal } from '@/api/parts';
import type { ListFilter } from '@/api/use-api-query';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useCurrentGarage } from '@/context/account-context';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { createMoneySchema } from '@/lib/field-schemas';
import { formatMoney, formatQuantity } from '@/lib/money';

interface PriceProposalRowProps {
  markupPct: number;
  costFieldName: string;
  priceFieldName: string;
  query: Omit<ListFilter<'getPriceProposal'>, 'cost'>;
}

function parseAmount(fieldValue: unknown, currency: string): number | undefined {
  const schema = createMoneySchema(currency);
  return schema.isValidSync(fieldValue) ? schema.cast(fieldValue) : undefined;
}

/** Fills a blank price from the cost. A typed or stored price changes only through the button. */
export function PriceProposalRow({
  markupPct,
  costFieldName,
  priceFieldName,
  query,
}: PriceProposalRowProps): ReactElement {
  const { currency } = useCurrentGarage();
  const { getValues, setValue } = useFormContext();
  const cost = parseAmount(useWatch({ name: costFieldName }), currency) ?? 0;
  const price = parseAmount(useWatch({ name: priceFieldName }), currency);
  const isCostSettled = useDebouncedValue(cost) === cost;
  const { data } = usePriceProposal({ ...query, cost }, { enabled: isCostSettled && cost > 0 });
  const proposedPrice = data?.price ?? undefined;
  const appliedPriceRef = useRef<number>(undefined);

  function applyProposal(): void {
    appliedPriceRef.current = proposedPrice;
    const shouldValidate = proposedPrice !== undefined;
    setValue(priceFieldName, proposedPrice ?? '', { shouldDirty: true, shouldValidate });
  }

  // Clears an outdated proposal, so that it cannot be saved while the next one loads.
  const synchronizePrice = useEffectEvent(() => {
    // A typed price is a string, so it never equals the applied number.
    const fieldValue: unknown = getValues(priceFieldName) ?? '';
    if (
      fieldValue === appliedPriceRef.current ||
      (fieldValue === '' && proposedPrice !== undefined)
    ) {
      applyProposal();
    }
  });
  useEffect(() => synchronizePrice(), [proposedPrice]);

  return (
    <Row>
      <Text variant="caption" isFlexible>
        Your usual markup is {formatQuantity(markupPct)}% on cost.
      </Text>
      {proposedPrice !== undefined && proposedPrice !== price && (
        <Button
          label={`Use ${formatMoney(proposedPrice, currency)}`}
          variant="tinted"
          isCompact
          onPress={applyProposal}
        />
      )}
    </Row>
  );
}
