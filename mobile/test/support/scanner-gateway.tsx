import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

export function createScannerGateway({ isGranted = true } = {}) {
  return {
    requestPermission: async () => isGranted,
    ScannerView: (props) => <View testID="scanner" {...props} />,
  };
}

/** Reports `text` twice, as a camera does for consecutive frames. */
export async function scanBarcode(text) {
  const { onScan } = (await screen.findByTestId('scanner')).props;
  act(() => {
    onScan(text);
    onScan(text);
  });
}
