import { type BarcodeType, Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerGateway, ScannerViewProps } from './app-services';

const RETAIL_TYPES: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'];
const LABEL_TYPES: BarcodeType[] = ['code39', 'code128', 'datamatrix', 'pdf417', 'qr'];

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...RETAIL_TYPES, ...LABEL_TYPES] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const scannerGateway: ScannerGateway = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
