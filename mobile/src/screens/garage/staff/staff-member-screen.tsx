import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StaffListItem } from '@/api/schema.generated';
import { useRemoveStaffMember, useStaff, useUpdateStaffMember } from '@/api/staff';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import { MissingRecordMessage } from '@/components/garage/missing-record-message';
import { LeaveGarageRow } from '@/components/staff/leave-garage-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { IconTile, InitialsTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/context/account-context';
import { showSuccessToast } from '@/lib/toasts';
import { AccessFields, accessSchema } from './access-fields';

function RemoveMemberRow({ member }: { member: StaffListItem }): ReactElement {
  const navigation = useNavigation();
  const removeMember = useRemoveStaffMember(member.id);
  const requestConfirmation = useConfirmDialog();

  async function removeIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.name}?`,
      message: 'They lose access at once and their open jobs become unassigned.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await removeMember();
      showSuccessToast(`${member.name} was removed`);
      navigation.goBack();
    }
  }

  return (
    <ListRow
      title="Remove from staff"
      subtitle="Finished jobs keep their name"
      leading={<IconTile icon="user-minus" color={colors.danger} />}
      onPress={removeIfConfirmed}
    />
  );
}

function MemberForm({ member }: { member: StaffListItem }): ReactElement {
  const navigation = useNavigation();
  const isCurrentUser = useCurrentUser().id === member.userId;
  const updateMember = useUpdateStaffMember(member.id);
  const values = { role: member.role, locationIds: member.locationIds };
  const form = useAppForm({
    schema: accessSchema,
    defaultValues: values,
    serverValues: values,
    onSubmit: updateMember,
    onSuccess() {
      showSuccessToast('Changes saved');
      navigation.goBack();
    },
  });
  return (
    <FormContent form={form} submitLabel="Save changes">
      <ListCard>
        <ListRow
          title={member.name}
          subtitle={member.email}
          leading={<InitialsTile name={member.name} />}
        />
      </ListCard>
      <AccessFields />
      <ListCard>
        {isCurrentUser ? <LeaveGarageRow /> : <RemoveMemberRow member={member} />}
      </ListCard>
    </FormContent>
  );
}

export function StaffMemberScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const query = useStaff();
  return (
    <Screen header={<ScreenHeader title="Staff member" />}>
      <QueryState query={query} shape="form">
        {(members) => {
          const member = members.find(({ id }) => id === route.params.staffId);
          return member ? (
            <MemberForm member={member} />
          ) : (
            <MissingRecordMessage
              icon="user-slash"
              title="Not on your staff"
              message="This person has left or was removed."
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
