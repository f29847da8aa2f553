import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useArchiveLocation } from '@/api/locations';
import type { Location, StaffMember } from '@/api/schema.generated';
import { useStaff, useStaffInvites } from '@/api/staff';
import { useOpenJobs } from '@/components/jobs/use-open-jobs';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { localizeSpelling } from '@/lib/spelling';
import { formatCount } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';

/** Describes each precondition of archiving `locationId` that is not met. */
function usePreconditionMessages(locationId: string): string[] {
  const otherLocations = useCurrentGarage().locations.filter(({ id }) => id !== locationId);
  const openJobCount = useOpenJobs(locationId).data?.length ?? 0;
  const { data: members = [] } = useStaff();
  const { data: invites = [] } = useStaffInvites();
  if (otherLocations.length === 0) {
    return ['This is your only location. Add another one first, or close the garage in Settings.'];
  }

  function hasNoOtherLocation({
    role,
    locationIds,
  }: Pick<StaffMember, 'role' | 'locationIds'>): boolean {
    return role !== 'admin' && !otherLocations.some(({ id }) => locationIds.includes(id));
  }

  const names = members.filter(hasNoOtherLocation).map(({ name }) => name);
  const emails = invites.filter(hasNoOtherLocation).map(({ email }) => email);
  return [
    openJobCount > 0 && `First deliver or cancel its ${formatCount(openJobCount, 'open job')}.`,
    names.length > 0 && `Under Staff, give another location to ${names.join(', ')}.`,
    emails.length > 0 && `Under Staff, revoke the invite for ${emails.join(', ')}.`,
  ].filter((message) => message !== false);
}

interface ArchiveLocationSheetProps {
  location: Location;
  onClose: () => void;
}

export function ArchiveLocationSheet({
  location,
  onClose,
}: ArchiveLocationSheetProps): ReactElement {
  const navigation = useNavigation();
  const archiveLocation = useArchiveLocation(location.id);
  const preconditionMessages = usePreconditionMessages(location.id);

  async function submitArchive(): Promise<void> {
    await archiveLocation();
    showSuccessToast(`${location.name} archived`);
    onClose();
    navigation.goBack();
  }

  const footer = (
    <Button
      label="Archive this location"
      variant="danger"
      isDisabled={preconditionMessages.length > 0}
      onPress={submitArchive}
    />
  );
  return (
    <BottomSheet
      title={`Archive ${location.name}?`}
      subtitle="You can restore it at any time"
      footer={footer}
      onClose={onClose}
    >
      {preconditionMessages.length > 0 && (
        <Banner
          icon="alert-triangle"
          color={colors.warning}
          message={preconditionMessages.join('\n')}
        />
      )}
      <Column gap="none">
        <ListRow
          title="No new jobs or bookings"
          subtitle="Customers no longer find it."
          leading={<IconTile icon="box-archive" />}
        />
        <ListRow
          title={localizeSpelling('Upcoming bookings are cancelled')}
          subtitle="Those customers are told. Restoring doesn’t bring the bookings back."
          leading={<IconTile icon="calendar-xmark" color={colors.danger} />}
        />
        <ListRow
          title="Its records stay"
          subtitle="Find its jobs, unpaid invoices, stock and Insights under All locations."
          leading={<IconTile icon="file-invoice" color={colors.success} />}
        />
      </Column>
    </BottomSheet>
  );
}
