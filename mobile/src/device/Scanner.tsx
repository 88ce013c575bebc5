import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { noteFault } from '../store/faults';
import type { ScannerProps } from './device';

export function Scanner({ onScan, onRefused }: ScannerProps): ReactNode {
  const [isAllowed, setAllowed] = useState(false);
  // The camera reports a code many times a second for as long as it is in view.
  const hasScanned = useRef(false);

  const refuse = useEffectEvent(onRefused);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : refuse()),
      noteFault,
    );
  }, []);

  if (!isAllowed) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onMountError={onRefused}
      onBarcodeScanned={({ data }) => {
        if (hasScanned.current) return;
        hasScanned.current = true;
        onScan(data);
      }}
    />
  );
}
