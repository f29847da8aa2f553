import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { copyText } from '@/platform/clipboard';

const QR_CODE_SIZE = 200;

interface TrackingQrSheetProps {
  trackingUrl: string;
  onClose: () => void;
}

export function TrackingQrSheet({ trackingUrl, onClose }: TrackingQrSheetProps): ReactElement {
  const qrCodeSvg = renderSVG(trackingUrl, {
    ecc: 'M',
    border: 0,
    blackColor: colors.background,
    whiteColor: colors.text,
  });
  return (
    <BottomSheet
      title="Tracking link"
      subtitle="Ask the customer to scan it with their camera"
      onClose={onClose}
      footer={
        <Button
          label="Copy link"
          icon="copy"
          variant="secondary"
          onPress={() => copyText('Link', trackingUrl)}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label="QR code of the tracking link"
        style={styles.quietZone}
      >
        <SvgXml xml={qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
      <Text variant="caption" isCentered>
        No app or account needed. Anyone with this link can approve the job’s estimates.
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules inside a light margin.
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
