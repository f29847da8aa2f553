import { type ReactElement, use } from 'react';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { GarageContext, useCurrentUser } from '@/context/account-context';
import { usePreferences } from '@/hooks/use-preferences';

/** Switches between the garage and owner areas. Renders nothing for an account with only one. */
export function AreaSwitchCard(): ReactElement | null {
  const { role } = useCurrentUser();
  const garage = use(GarageContext);
  const [{ isInOwnerArea }, updatePreferences] = usePreferences();
  if (role === 'owner' && !garage) {
    return null;
  }
  const garageSubtitle = garage?.name ?? 'Set up or join a garage';
  return (
    <ListCard>
      <ListRow
        title={isInOwnerArea ? 'Switch to the garage' : 'Switch to my vehicles'}
        subtitle={isInOwnerArea ? garageSubtitle : 'Your own repairs and bookings'}
        leading={<IconTile icon={isInOwnerArea ? 'warehouse' : 'car'} />}
        trailing={<Icon name="repeat" color={colors.textMuted} />}
        onPress={() => updatePreferences({ isInOwnerArea: !isInOwnerArea })}
      />
    </ListCard>
  );
}
