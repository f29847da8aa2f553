import { type ReactElement, useState } from 'react';
import type { AutomaticFee } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { FloatingButton } from '@/components/ui/floating-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { FeeSheet } from './fee-sheet';
import { formatLineKinds, WORK_KINDS } from './line-kind-options';

const MAX_FEE_COUNT = 10;

function FeeRow({ fee, onPress }: { fee: AutomaticFee; onPress: () => void }): ReactElement {
  const { currency } = useCurrentGarage();
  const { description, amount = 0, ratePct, maxAmount, lineKinds = WORK_KINDS, taxable } = fee;
  const scope = lineKinds.length === WORK_KINDS.length ? 'all work' : formatLineKinds(lineKinds);
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(
        ratePct ? `Of ${scope}` : 'Once per job',
        maxAmount !== undefined && `at most ${formatMoney(maxAmount, currency)}`,
        taxable === false && 'no tax',
      )}
      leading={<IconTile icon={ratePct ? 'percent' : 'receipt'} />}
      trailing={
        <Text variant="label">
          {ratePct ? `${formatQuantity(ratePct)}%` : formatMoney(amount, currency)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function AutomaticFeesScreen(): ReactElement {
  const { automaticFees } = useCurrentGarage();
  const [sheet, setSheet] = useState<{ fee?: AutomaticFee } | null>(null);
  const addAction = { label: 'Add fee', onPress: () => setSheet({}) };
  const hasFees = automaticFees.length > 0;
  const isAtLimit = automaticFees.length >= MAX_FEE_COUNT;
  return (
    <Screen
      header={<ScreenHeader title="Automatic fees" subtitle="Added to every new job" />}
      floatingButton={hasFees && !isAtLimit && <FloatingButton {...addAction} />}
    >
      {hasFees ? (
        <ScrollContent>
          <ListCard>
            {automaticFees.map((fee) => (
              <FeeRow key={fee.description} fee={fee} onPress={() => setSheet({ fee })} />
            ))}
          </ListCard>
          <Text variant="caption">
            You can change or remove a fee on any job. Jobs that are already open keep their fees.
            {isAtLimit && ` You can have up to ${MAX_FEE_COUNT} fees.`}
          </Text>
        </ScrollContent>
      ) : (
        <StateMessage
          icon="receipt"
          title="No automatic fees"
          message="Charge for shop supplies or waste disposal on every job, without typing it each time."
          action={addAction}
        />
      )}
      {sheet && <FeeSheet fee={sheet.fee} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
