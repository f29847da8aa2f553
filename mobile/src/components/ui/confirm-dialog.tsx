import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Button } from './button';
import { Card } from './card';
import { Overlay } from './overlay';
import { OverlayHeader } from './overlay-header';
import { StateMessage } from './state-message';

export interface ConfirmDialogOptions {
  title: string;
  /** The text that states the effect of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface ConfirmDialogProps extends ConfirmDialogOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onResult,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay label={title} position="center" onClose={() => onResult(false)}>
      <Card style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false}>
          <OverlayHeader>
            <StateMessage
              icon="triangle-exclamation"
              color={colors.danger}
              title={title}
              message={message}
            />
          </OverlayHeader>
        </ScrollView>
        <Button label={confirmLabel} variant="danger" onPress={() => onResult(true)} />
        <Button label={cancelLabel} variant="secondary" onPress={() => onResult(false)} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.sheet,
  },
});
