import type { ReactElement } from 'react';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { copyText } from '@/platform/clipboard';

interface TrackingQrSheetProps {
  trackingUrl: string;
  onClose: () => void;
}

export function TrackingQrSheet({ trackingUrl, onClose }: TrackingQrSheetProps): ReactElement {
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
      <QrCode url={trackingUrl} label="QR code of the tracking link" />
      <Text variant="caption" isCentered>
        No app or account needed. Anyone with this link can approve the job’s estimates.
      </Text>
    </BottomSheet>
  );
}
