import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useUpdateProfile } from '@/api/profile';
import { useServerSettings } from '@/api/server-settings';
import { ConfirmPhonePrompt } from '@/components/account/confirm-phone-prompt';
import { SignOutButton } from '@/components/account/sign-out-button';
import { JoinGarageRow } from '@/components/staff/join-garage-row';
import { LeaveGarageRow } from '@/components/staff/leave-garage-row';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { AreaSwitchCard } from './area-switch-card';
import { GarageSection } from './garage-section';
import { IdentityCard } from './identity-card';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { privacyPolicyUrl, isGarageSignUpOpen } = useServerSettings();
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
        <IdentityCard user={user} />
        {user.staff && <GarageSection staff={user.staff} />}
        <AreaSwitchCard />
        <ConfirmPhonePrompt />
        <Section title="Account">
          <ListCard>
            <SwitchRow
              title="Updates by SMS"
              subtitle={
                user.isSmsBlocked
                  ? 'You replied STOP. Reply START to get texts again.'
                  : 'At each stage of your repairs'
              }
              leading={<IconTile icon="comment-sms" />}
              value={user.smsOptIn}
              onChange={(smsOptIn) => updateProfile({ smsOptIn })}
            />
            <ListRow
              title="Change email"
              leading={<IconTile icon="envelope" />}
              onPress={() => navigation.navigate('ChangeEmail')}
            />
            <ListRow
              title="Change password"
              leading={<IconTile icon="key" />}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            {isGarageSignUpOpen && user.role === 'owner' && !user.staff && (
              <ListRow
                title="Set up a garage"
                subtitle="Run your workshop from this account"
                leading={<IconTile icon="warehouse" />}
                onPress={() => navigation.navigate('NewGarage')}
              />
            )}
            {user.staff ? <LeaveGarageRow /> : <JoinGarageRow />}
            {privacyPolicyUrl && (
              <ListRow
                title="Privacy policy"
                leading={<IconTile icon="shield-halved" />}
                trailing={<Icon name="external-link" color={colors.textMuted} />}
                onPress={() => openURL(privacyPolicyUrl)}
              />
            )}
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
