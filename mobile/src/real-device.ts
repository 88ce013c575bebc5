import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { DatePicker } from './components/native/DatePicker';
import { VideoPlayer } from './components/native/VideoPlayer';
import { scheduleInBackground } from './device/background-task';
import { camera } from './device/camera';
import type { Device } from './device/device';
import { pickDocument } from './device/documents';
import { files } from './device/files';
import { handoff } from './device/handoff';
import { watchLinks } from './device/links';
import { locator } from './device/locator';
import { logError } from './device/log';
import { notifier } from './device/notifier';
import { photoCache } from './device/photo-cache';
import { Scanner } from './device/Scanner';
import { sealedStorage } from './device/sealed-storage';
import { phoneVault } from './device/vault';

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
  const check = (): void => void getNetworkStateAsync().then(report, logError);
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
  watchLinks,
  scheduleInBackground,
  tapFeedback: () => void impactAsync(ImpactFeedbackStyle.Light).catch(logError),
  hideSplash: hide,
  DatePicker,
  KeepAwake,
  Scanner,
  VideoPlayer,
};
