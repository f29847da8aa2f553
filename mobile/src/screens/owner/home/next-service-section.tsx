import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';

export function NextServiceSection(): ReactElement {
  return (
    <Section title="Next service">
      <ListCard>
        <ListRow
          title="No reminders yet"
          subtitle="One appears here after a garage services your vehicle."
          leading={<IconTile icon="bell" color={colors.textMuted} />}
        />
      </ListCard>
    </Section>
  );
}
