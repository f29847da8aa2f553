import * as Haptics from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { colors, radii } from '@/constants/theme';
import type { ScannerGateway } from '@/platform/app-services';
import type { BarcodeFormat } from './barcode-formats';

interface ScannerSheetProps {
  gateway: ScannerGateway;
  format: BarcodeFormat;
  /** Is called at most once. */
  onScan: (code: string) => void;
  onClose: () => void;
}

export function ScannerSheet({
  gateway,
  format,
  onScan,
  onClose,
}: ScannerSheetProps): ReactElement {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The camera stays mounted, and keeps reporting, until the sheet's exit animation has ended.
  const isClosedRef = useRef(false);

  function closeSheet(): void {
    isClosedRef.current = true;
    onClose();
  }

  function handleScan(text: string): void {
    const code = format.parseCode(text);
    if (!code) {
      setErrorMessage(format.mismatchMessage);
    } else if (!isClosedRef.current) {
      // The promise rejects when haptics are unavailable. The error is ignored.
      Haptics.selectionAsync().catch(() => undefined);
      closeSheet();
      onScan(code);
    }
  }

  return (
    <BottomSheet title={format.title} subtitle={format.hint} onClose={closeSheet}>
      <View style={styles.preview}>
        <gateway.ScannerView
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setErrorMessage('The camera didn’t start. Close this and type the code.')}
        />
        <View style={styles.frame} />
      </View>
      {errorMessage !== null && (
        <Banner icon="alert-circle" color={colors.warning} message={errorMessage} isAnnounced />
      )}
      <Button
        label={isTorchOn ? 'Turn light off' : 'Turn light on'}
        icon={isTorchOn ? 'zap-off' : 'zap'}
        variant="secondary"
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  frame: {
    width: '86%',
    height: '44%',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
