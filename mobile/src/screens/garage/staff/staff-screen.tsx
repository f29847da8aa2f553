import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUpdateGarage } from '@/api/garages';
import type { StaffListItem } from '@/api/schema.generated';
import { useStaff, useStaffInvites } from '@/api/staff';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { FloatingButton } from '@/components/ui/floating-button';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile, InitialsTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage, useCurrentUser } from '@/context/account-context';
import { formatCount, joinDetails } from '@/lib/text';
import { InviteRow } from './invite-row';
import { formatAccess } from './staff-messages';

function MemberRow({ member }: { member: StaffListItem }): ReactElement {
  const navigation = useNavigation();
  const { locations } = useCurrentGarage();
  const isCurrentUser = useCurrentUser().id === member.userId;
  return (
    <ListRow
      title={member.name}
      subtitle={formatAccess(member, locations)}
      leading={<InitialsTile name={member.name} />}
      trailing={isCurrentUser ? <Badge label="You" color={colors.textMuted} /> : undefined}
      onPress={() => navigation.navigate('StaffMember', { staffId: member.id })}
    />
  );
}

function InvitesSection(): ReactElement {
  const query = useStaffInvites();
  return (
    <Section title="Pending invites">
      <QueryState query={query} isInline>
        {(invites) => (
          <ListCard>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
            {invites.length === 0 && (
              <ListRow
                title="No invites waiting"
                subtitle="Invite someone by email and they join with a code."
                leading={<IconTile icon="envelope" />}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}

function PermissionsSection(): ReactElement {
  const garage = useCurrentGarage();
  const updateGarage = useUpdateGarage(garage.id);
  return (
    <Section title="Permissions">
      <ListCard>
        <SwitchRow
          title="Mechanics handle money"
          subtitle={
            garage.canMechanicsBill
              ? 'They can change prices, invoice and take payments.'
              : 'They add work at list prices. Advisors and admins change prices, invoice and take payments.'
          }
          value={garage.canMechanicsBill}
          onChange={(canMechanicsBill) => updateGarage({ canMechanicsBill })}
        />
      </ListCard>
    </Section>
  );
}

export function StaffScreen(): ReactElement {
  const navigation = useNavigation();
  const garage = useCurrentGarage();
  const query = useStaff();
  const subtitle = joinDetails(
    garage.name,
    query.data && formatCount(query.data.length, 'person', 'people'),
  );
  return (
    <Screen
      header={<ScreenHeader title="Staff" subtitle={subtitle} />}
      floatingButton={
        <FloatingButton label="Invite someone" onPress={() => navigation.navigate('InviteStaff')} />
      }
    >
      <QueryState query={query}>
        {(members) => (
          <ScrollContent>
            <ListCard>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </ListCard>
            <InvitesSection />
            <PermissionsSection />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
