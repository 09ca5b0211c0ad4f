import {StyleSheet, TextInput, View} from 'react-native';
import type {
  CameraViewProps,
  Scanner,
} from '../../src/adapters/scanner/Scanner';

interface FakeScanner extends Scanner {
  isPermissionGranted: boolean;
}

/** Stands in for the camera with a field: submitting its text scans it. */
function CameraView({onScan}: CameraViewProps) {
  return (
    <View style={styles.camera}>
      <TextInput
        accessibilityLabel="QR code content"
        placeholder="Paste a QR code's content, then Enter"
        placeholderTextColor="lightgrey"
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.field}
      />
    </View>
  );
}

export function createFakeScanner(): FakeScanner {
  const fake: FakeScanner = {
    isPermissionGranted: true,
    requestPermission: async () => fake.isPermissionGranted,
    CameraView,
  };
  return fake;
}

const styles = StyleSheet.create({
  camera: {flex: 1, backgroundColor: 'darkslategrey', padding: 8},
  field: {color: 'white', fontSize: 12, padding: 8, textAlign: 'center'},
});
