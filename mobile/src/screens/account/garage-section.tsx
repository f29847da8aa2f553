import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StaffMember } from '@/api/schema.generated';
import { GarageLogo } from '@/components/locations/garage-logo';
import { OwnHoursRow } from '@/components/time/own-hours-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { STAFF_ROLE_LABELS } from '@/constants/staff-roles';
import { useCurrentGarage } from '@/context/account-context';

export function GarageSection({ staff }: { staff: StaffMember }): ReactElement {
  const navigation = useNavigation();
  const { name, logo } = useCurrentGarage();
  return (
    <Section title="Your garage">
      <ListCard>
        <ListRow
          title={name}
          subtitle={STAFF_ROLE_LABELS[staff.role]}
          leading={<GarageLogo name={name} logo={logo} />}
        />
        {staff.role === 'advisor' && <OwnHoursRow />}
        {staff.role === 'admin' && (
          <ListRow
            title="Settings"
            subtitle="Business, locations, staff and services"
            leading={<IconTile icon="sliders" />}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </ListCard>
    </Section>
  );
}
