import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { colors } from '@/constants/theme';
import { formatCount } from '@/lib/text';

export function UnreadMessagesBadge({ unreadCount }: { unreadCount: number }): ReactElement | null {
  if (unreadCount === 0) {
    return null;
  }
  return (
    <Row>
      <Badge label={formatCount(unreadCount, 'new message')} icon="comment" color={colors.accent} />
    </Row>
  );
}
