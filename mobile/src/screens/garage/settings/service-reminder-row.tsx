import type { ReactElement } from 'react';
import { useUpdateGarage } from '@/api/garages';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile } from '@/components/ui/tiles';
import { useCurrentGarage } from '@/context/account-context';

export function ServiceReminderRow(): ReactElement {
  const garage = useCurrentGarage();
  const updateGarage = useUpdateGarage(garage.id);
  return (
    <SwitchRow
      title="Text service reminders"
      subtitle="Once, in daytime, to customers without the app"
      leading={<IconTile icon="bell" />}
      value={garage.shouldTextServiceReminders}
      onChange={(shouldTextServiceReminders) => updateGarage({ shouldTextServiceReminders })}
    />
  );
}
