import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { colors } from '@/constants/theme';
import { formatNumber } from '@/lib/intl-formats';

interface ChangeBadgeProps {
  changePct: number | null;
  isLowerBetter?: boolean;
}

export function ChangeBadge({
  changePct,
  isLowerBetter = false,
}: ChangeBadgeProps): ReactElement | null {
  if (changePct === null) {
    return null;
  }
  if (changePct === 0) {
    return <Badge label="No change" color={colors.textMuted} />;
  }
  const isDecrease = changePct < 0;
  const label = `${formatNumber(Math.abs(changePct))}%`;
  return (
    <Row
      accessible
      role="img"
      aria-label={`${isDecrease ? 'Down' : 'Up'} ${label} on the period before`}
    >
      <Badge
        label={label}
        icon={isDecrease ? 'arrow-down' : 'arrow-up'}
        color={isDecrease === isLowerBetter ? colors.success : colors.danger}
      />
    </Row>
  );
}
