import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StockMove } from '@/api/schema.generated';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/dates';
import { formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';

const TILE_BY_REASON: Record<StockMove['reason'], { icon: SolidIconName; color: string }> = {
  job: { icon: 'wrench', color: colors.accent },
  purchase: { icon: 'truck', color: colors.success },
  adjust: { icon: 'sliders', color: colors.violet },
};

function getMoveTitle({ reason, delta, jobNumber, note }: StockMove): string {
  switch (reason) {
    case 'job':
      return joinDetails(`${delta < 0 ? 'Used on' : 'Returned from'} ${jobNumber}`, note);
    case 'purchase':
      return joinDetails('Delivery', note);
    case 'adjust':
      return note ?? 'Adjustment';
  }
}

export function StockMoveRow({ move, now }: { move: StockMove; now: Date }): ReactElement {
  const navigation = useNavigation();
  const { jobId, delta } = move;
  return (
    <ListRow
      title={getMoveTitle(move)}
      subtitle={joinDetails(move.byName, formatDayAndTime(move.at, move.timeZone, now))}
      leading={<IconTile {...TILE_BY_REASON[move.reason]} />}
      trailing={
        <Text variant="section" color={delta > 0 ? colors.success : colors.text}>
          {`${delta > 0 ? '+' : '−'}${formatQuantity(Math.abs(delta))}`}
        </Text>
      }
      onPress={jobId ? () => navigation.navigate('JobCard', { jobId }) : undefined}
    />
  );
}
