import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { useUpdateProfile } from '@/api/profile';
import { ConfirmPhonePrompt } from '@/components/account/confirm-phone-prompt';
import { SignOutButton } from '@/components/account/sign-out-button';
import { JoinGarageRow } from '@/components/staff/join-garage-row';
import { LeaveGarageRow } from '@/components/staff/leave-garage-row';
import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile, InitialsTile } from '@/components/ui/tiles';
import { STAFF_ROLE_LABELS } from '@/constants/staff-roles';
import { colors } from '@/constants/theme';
import { GarageContext, useCurrentUser } from '@/context/account-context';
import { formatPhone } from '@/lib/phone';
import { AreaSwitchCard } from './area-switch-card';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const garage = use(GarageContext);
  const updateProfile = useUpdateProfile();
  const editButton = (
    <IconButton
      icon="edit-2"
      label="Edit profile"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Profile" actions={editButton} />}>
      <ScrollContent>
        <ListCard>
          <ListRow
            title={user.name}
            subtitle={user.email}
            leading={<InitialsTile name={user.name} />}
          />
          <ListRow
            title={formatPhone(user.phone)}
            subtitle="Mobile phone"
            leading={<IconTile icon="phone" color={colors.cyan} />}
            trailing={user.isPhoneConfirmed && <Badge label="Confirmed" color={colors.success} />}
          />
          <SwitchRow
            title="Updates by SMS"
            subtitle="A text at each stage of your own repairs"
            leading={<IconTile icon="comment-sms" color={colors.violet} />}
            value={user.smsOptIn}
            onChange={(smsOptIn) => updateProfile({ smsOptIn })}
          />
        </ListCard>
        <ConfirmPhonePrompt />
        <AreaSwitchCard />
        {garage && user.staff && (
          <Section title="Your garage">
            <ListCard>
              <ListRow
                title={garage.name}
                subtitle={STAFF_ROLE_LABELS[user.staff.role]}
                leading={<IconTile icon="warehouse" />}
              />
              {user.staff.role === 'admin' && (
                <ListRow
                  title="Settings"
                  subtitle="Business, locations, staff and services"
                  leading={<IconTile icon="sliders" color={colors.blue} />}
                  onPress={() => navigation.navigate('Settings')}
                />
              )}
              <LeaveGarageRow />
            </ListCard>
          </Section>
        )}
        <Section title="Account">
          <ListCard>
            {!garage && <JoinGarageRow />}
            <ListRow
              title="Change password"
              leading={<IconTile icon="key" color={colors.success} />}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              title="Delete account"
              leading={<IconTile icon="trash-can" color={colors.danger} />}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListCard>
        </Section>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
