import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '@/api/error-messages';
import { useUpdateGarage } from '@/api/garages';
import { AddPhotoButton } from '@/components/photos/add-photo-button';
import { MediaImage } from '@/components/photos/media-image';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { ProgressBar } from '@/components/ui/progress-bar';
import { PromptCard } from '@/components/ui/prompt-card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useCurrentGarage } from '@/context/account-context';
import { showSuccessToast } from '@/lib/toasts';
import { useLogoUpload } from './use-logo-upload';

const LOGO_EXPLANATION =
  'Customers see it when they look for a garage, and on new invoices. A square picture works best.';

export function LogoScreen(): ReactElement {
  const { id, name, logo } = useCurrentGarage();
  const updateGarage = useUpdateGarage(id);
  const requestConfirmation = useConfirmDialog();
  const { uploadLogo, progress, failure } = useLogoUpload(id);

  async function removeLogo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your logo?',
      message: 'Customers will see your initials instead. Issued invoices keep the logo.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await updateGarage({ logoMediaId: null });
      showSuccessToast('Logo removed');
    }
  }

  return (
    <Screen header={<ScreenHeader title="Logo" subtitle={name} />}>
      <ScrollContent>
        {failure && (
          <PromptCard
            icon="triangle-exclamation"
            color={colors.danger}
            title="Your logo wasn’t saved"
            message={getErrorMessage(failure.error)}
          >
            <Button
              label="Retry"
              variant="secondary"
              isCompact
              isFlexible
              onPress={() => uploadLogo(failure.temporaryUri)}
            />
          </PromptCard>
        )}
        {logo ? (
          <Card>
            <View style={styles.preview}>
              <MediaImage media={logo} variant="full" label="Your logo" />
            </View>
            <Text variant="caption" isCentered>
              {LOGO_EXPLANATION}
            </Text>
          </Card>
        ) : (
          <StateMessage icon="image" title="No logo yet" message={LOGO_EXPLANATION} />
        )}
      </ScrollContent>
      {progress === null ? (
        <ActionBar>
          {logo && (
            <IconButton icon="trash-2" label="Remove logo" shape="square" onPress={removeLogo} />
          )}
          <Column isFlexible>
            <AddPhotoButton
              label={logo ? 'Change logo' : 'Add logo'}
              purpose="Choose your logo, or take a photo of your sign."
              variant="primary"
              recoveryTarget="logo"
              onPick={uploadLogo}
            />
          </Column>
        </ActionBar>
      ) : (
        <ActionBar summary={<Text variant="label">Uploading your logo…</Text>}>
          <Column isFlexible>
            <ProgressBar label="Logo upload" progress={progress} color={colors.accent} />
          </Column>
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { height: 200 },
});
