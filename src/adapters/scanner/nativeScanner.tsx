import {Suspense} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

import type {CameraViewProps, Scanner} from './Scanner';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function CameraView({onScan, onError, isTorchOn}: CameraViewProps) {
  // The library exports Camera as a lazy component.
  return (
    <Suspense>
      <Camera
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        resizeMode="cover"
        torchMode={isTorchOn ? 'on' : 'off'}
        scanBarcode
        allowedBarcodeTypes={['qr']}
        scanThrottleDelay={500}
        onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
        onError={onError}
      />
    </Suspense>
  );
}

export const nativeScanner: Scanner = {
  requestPermission: async () =>
    (await request(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  CameraView,
};
