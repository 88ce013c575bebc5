import { MAX_FILE_BYTES } from '@townbell/contract/media';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { Device } from './device';
import { keep } from './files';

export const pickDocument: Device['pickDocument'] = async (types) => {
  // On Android the picker's own copy lands where Expo Go will not let us delete it.
  const { assets } = await getDocumentAsync({
    type: types,
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const picked = assets?.[0];
  if (!picked) return undefined;
  if ((picked.size ?? 0) > MAX_FILE_BYTES) return 'tooLarge';
  // Android fails an upload whose part has no type.
  return {
    name: await keep(picked.uri),
    type: picked.mimeType ?? 'application/octet-stream',
    label: picked.name,
  };
};
