import { Camera, CameraView } from 'expo-camera';

const SCANNED = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

export const camera = {
  isAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** True when the app may use the camera. */
  askPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  /** Calls `onCode` for as long as a barcode is in view. */
  Scanner: ({ onCode }) => (
    <CameraView style={{ flex: 1 }} barcodeScannerSettings={SCANNED} onBarcodeScanned={({ data }) => onCode(data)} />
  ),
};
