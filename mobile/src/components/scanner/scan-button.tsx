import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '@/api/error-messages';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { SolidIcon } from '@/components/ui/icon';
import { inputStyles } from '@/components/ui/input-styles';
import { StateMessage } from '@/components/ui/state-message';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import { useAppRuntime } from '@/context/app-runtime';
import { useAsyncAction } from '@/hooks/use-async-action';
import { showErrorToast } from '@/lib/toasts';
import type { BarcodeFormat } from './barcode-formats';
import { ScannerSheet } from './scanner-sheet';

interface ScanButtonProps {
  format: BarcodeFormat;
  /** The button stays busy until a returned promise settles, and reports its failure in a toast. */
  onScan: (code: string) => unknown;
}

function PermissionSheet({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  function openSystemSettings(): Promise<void> {
    onClose();
    return openSettings();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <StateMessage
        icon="camera"
        color={colors.warning}
        title="Camera access is off"
        message="Allow the camera in Settings, or close this and type the code."
        action={{ label: 'Open Settings', onPress: openSystemSettings }}
      />
    </BottomSheet>
  );
}

/** An accessory of a text input. Renders nothing on a device without a scanner. */
export function ScanButton({ format, onScan }: ScanButtonProps): ReactElement | null {
  const { scannerGateway } = useAppRuntime().services;
  const [status, setStatus] = useState<'idle' | 'scanning' | 'denied' | 'processing'>('idle');
  const resetStatus = (): void => setStatus('idle');
  const { runAction: openScanner } = useAsyncAction(() =>
    scannerGateway
      ?.requestPermission()
      .then((isGranted) => setStatus(isGranted ? 'scanning' : 'denied')),
  );

  function processCode(code: string): void {
    setStatus('processing');
    void Promise.resolve(onScan(code))
      .catch((error: unknown) => showErrorToast(getErrorMessage(error)))
      .finally(resetStatus);
  }

  if (!scannerGateway) {
    return null;
  }
  const isBusy = status === 'processing';
  return (
    <>
      <Touchable
        aria-label={format.title}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={openScanner}
        style={inputStyles.accessory}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.text} aria-hidden />
        ) : (
          <SolidIcon name="barcode" size={20} color={colors.accent} />
        )}
      </Touchable>
      {status === 'scanning' && (
        <ScannerSheet
          gateway={scannerGateway}
          format={format}
          onScan={processCode}
          onClose={resetStatus}
        />
      )}
      {status === 'denied' && <PermissionSheet title={format.title} onClose={resetStatus} />}
    </>
  );
}
