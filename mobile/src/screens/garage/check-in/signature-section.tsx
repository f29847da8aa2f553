import type { ReactElement } from 'react';
import { useDeleteSignature } from '@/api/check-ins';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { formatDateAtTime } from '@/lib/dates';
import { formatCount, joinDetails } from '@/lib/text';
import type { CheckInProps } from './check-in-layout';
import { LABEL_BY_FUEL_LEVEL } from './check-in-messages';
import { SignatureImage } from './signature-pad';

const IMAGE_HEIGHT = 110;

export function SignatureSection({ job, checkIn }: CheckInProps): ReactElement | null {
  const { signature, hasUnsignedChanges } = checkIn;
  const deleteSignature = useDeleteSignature(job.id);
  const requestConfirmation = useConfirmDialog();

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this signature?',
      message: 'It comes off the job sheet. This can’t be undone.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await deleteSignature();
    }
  }

  if (!signature) {
    return null;
  }
  const signedCondition = joinDetails(
    signature.fuelLevel && LABEL_BY_FUEL_LEVEL[signature.fuelLevel],
    formatCount(signature.photoIds.length, 'photo'),
    signature.damageNote ?? 'No damage note',
  );
  return (
    <Section
      title="Signature"
      action={{
        label: 'Remove',
        accessibilityLabel: 'Remove signature',
        onPress: deleteIfConfirmed,
      }}
    >
      {hasUnsignedChanges && (
        <Banner
          icon="alert-triangle"
          color={colors.warning}
          message={`Changed after signing. The signature covers only: ${signedCondition}`}
        />
      )}
      <Card>
        <SignatureImage path={signature.path} height={IMAGE_HEIGHT} />
        <Text variant="caption" isCentered>
          {joinDetails(
            `Signed by ${job.customerName}`,
            formatDateAtTime(signature.signedAt, job.timeZone),
          )}
        </Text>
      </Card>
    </Section>
  );
}
