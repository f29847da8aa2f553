import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { colors, radii, spacing } from '@/constants/theme';

const QR_CODE_SIZE = 200;

export function QrCode({ url, label }: { url: string; label: string }): ReactElement {
  const qrCodeSvg = renderSVG(url, {
    ecc: 'M',
    border: 0,
    blackColor: colors.background,
    whiteColor: colors.text,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <SvgXml xml={qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
    </View>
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
