import type { ReactElement } from 'react';
import { AmountText } from '@/components/money/amount-text';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentGarage } from '@/context/account-context';

interface AmountRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: string;
  amount: number;
  onPress: () => void;
}

export function AmountRow({
  subtitle,
  subtitleColor,
  amount,
  ...rowProps
}: AmountRowProps): ReactElement {
  const { currency } = useCurrentGarage();
  return (
    <ListRow
      {...rowProps}
      subtitle={
        subtitle && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )
      }
      trailing={<AmountText variant="label" amount={amount} currency={currency} />}
    />
  );
}
