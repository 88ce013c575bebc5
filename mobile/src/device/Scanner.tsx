import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from './device';
import { logError } from './log';
import { readCodeInView } from './qr-codes';

/** Leaves time between frames for taps and typing. */
const REST_MS = 400;

export function Scanner({ onScan, onRefused }: ScannerProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [isAllowed, setAllowed] = useState(false);
  const [isReady, setReady] = useState(false);

  const refuse = useEffectEvent(onRefused);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : refuse()),
      logError,
    );
  }, []);

  const report = useEffectEvent(onScan);
  useEffect(() => {
    if (!isReady) return undefined;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function look(): Promise<void> {
      const text = camera.current && (await readCodeInView(camera.current).catch(logError));
      if (isStopped) return;
      if (text) report(text);
      else timer = setTimeout(() => void look(), REST_MS);
    }
    void look();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isReady]);

  if (!isAllowed) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      pictureSize="640x480"
      animateShutter={false}
      onCameraReady={() => setReady(true)}
      onMountError={onRefused}
    />
  );
}
