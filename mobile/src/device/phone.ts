import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { noteFault } from '../store/faults';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import type { Device } from './device';
import { pickDocument } from './documents';
import { files } from './files';
import { handoff } from './handoff';
import { locator } from './locator';
import { notifier } from './notifier';
import { photoCache } from './photo-cache';
import { Scanner } from './Scanner';
import { sealedStorage } from './sealed-storage';
import { phoneVault } from './vault';
import { VideoPlayer } from './VideoPlayer';

function watchForeground(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" behind a permission prompt or the control centre, which is not leaving.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

function watchSignal(listener: (hasSignal: boolean) => void): () => void {
  let hadSignal = true;
  // Android reports each change in signal strength too.
  function report({ isConnected = true }: NetworkState): void {
    if (isConnected !== hadSignal) listener(isConnected);
    hadSignal = isConnected;
  }
  const check = (): void => void getNetworkStateAsync().then(report, noteFault);
  const subscription = addNetworkStateListener(report);
  // No changes are reported while the app is in the background.
  const stopRechecking = watchForeground(check);
  check();
  return () => {
    subscription.remove();
    stopRechecking();
  };
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The real device. */
export const phone: Device = {
  storage: sealedStorage(phoneVault),
  files,
  photoCache,
  camera,
  locator,
  notifier,
  handoff,
  pickDocument,
  watchSignal,
  watchForeground,
  tapFeedback: () => void impactAsync(ImpactFeedbackStyle.Light).catch(noteFault),
  hideSplash: hide,
  DatePicker,
  KeepAwake,
  Scanner,
  VideoPlayer,
};
