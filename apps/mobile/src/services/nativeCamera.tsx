import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeCamera } from './services';

export const nativeCamera: BarcodeCamera = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  View: ({ onRead }) => (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
    />
  ),
};
