import { type ReactElement, useState } from 'react';
import { useCloseGarage } from '@/api/account-closure';
import { useOpenJobs } from '@/components/jobs/use-open-jobs';
import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { formatCount } from '@/lib/text';
import { useRunMembershipRemoval } from './membership-removal';
import { PasswordConfirmationSheet } from './password-confirmation-sheet';

function CloseGarageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, name } = useCurrentGarage();
  const closeGarage = useCloseGarage(id);
  const runMembershipRemoval = useRunMembershipRemoval();
  const successMessage = `${name} is closed`;
  const { data: openJobs = [] } = useOpenJobs(undefined);
  const readyJobCount = openJobs.filter(({ stage }) => stage === 'ready').length;
  const unfinishedJobCount = openJobs.length - readyJobCount;
  return (
    <PasswordConfirmationSheet
      title={`Close ${name}?`}
      submitLabel="Close garage for good"
      successMessage={successMessage}
      onConfirm={(confirmation) =>
        runMembershipRemoval(successMessage, () => closeGarage(confirmation))
      }
      onClose={onClose}
    >
      <Text>
        Every location leaves the directory. We cancel upcoming bookings and tell those customers.
      </Text>
      <Text>
        You and your team lose access to all jobs, customers and invoices, so export what you need
        from Settings first. Owners keep their service history.
      </Text>
      {readyJobCount > 0 && (
        <Banner
          icon="check-circle"
          color={colors.blue}
          message={`${formatCount(readyJobCount, 'job is', 'jobs are')} ready. Closing marks ready jobs as delivered, so create their invoices first.`}
        />
      )}
      {unfinishedJobCount > 0 && (
        <Banner
          icon="alert-triangle"
          color={colors.warning}
          message={`${formatCount(unfinishedJobCount, 'job is', 'jobs are')} unfinished. Closing cancels unfinished jobs and tells their customers.`}
        />
      )}
    </PasswordConfirmationSheet>
  );
}

/** Requires the admin role. */
export function CloseGarageRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Close the garage"
        subtitle="Take the business off Baylight"
        leading={<IconTile icon="store-slash" color={colors.danger} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CloseGarageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
