import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { colors } from '../theme/theme';
import type { Handoff } from './device';
import { SHARED_FOLDER } from './files';
import { ensureFolder, removeIfThere } from './sealed-files';

const GRANT_READ_PERMISSION = 1;

export const handoff: Handoff = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareDownload({ url, headers, fileName, mimeType }) {
    // Another app has to read this file, so it cannot be sealed. The next start deletes it.
    const file = new File(ensureFolder(Paths.cache, SHARED_FOLDER), fileName);
    removeIfThere(file);
    // On Android a task outlasts 60 s of silence, where `downloadFileAsync` gives up after 10.
    await File.createDownloadTask(url, file, {
      headers,
      sessionType: 'foreground',
    }).downloadAsync();
    const share = (): Promise<void> => shareAsync(file.uri, { mimeType });
    if (Platform.OS !== 'android' || mimeType !== 'application/pdf') return share();
    // Android's share sheet has no viewer. It is still the way out on a phone with no PDF app.
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: GRANT_READ_PERMISSION,
    }).catch(share);
  },

  async copy(text) {
    await setStringAsync(text);
  },

  async openPage(url) {
    await openBrowserAsync(url, { controlsColor: colors.brand });
  },

  async openDirections({ lat, lng }) {
    await Linking.openURL(
      Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`,
    );
  },

  async showPlace({ lat, lng }) {
    const at = `${lat},${lng}`;
    await Linking.openURL(Platform.OS === 'ios' ? `maps://?ll=${at}&q=${at}` : `geo:${at}?q=${at}`);
  },

  async dial(phone) {
    await Linking.openURL(`tel:${phone}`);
  },

  openSettings: () => Linking.openSettings(),
};
