import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { Storage } from './device';

const KEY_NAME = 'townbell.storage-key';
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function loadKey(): Promise<AESEncryptionKey> {
  const saved = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS);
  if (saved) return AESEncryptionKey.import(saved, 'hex');

  // Anything already stored was sealed under a key that is gone, and can never be opened.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await key.encoded('hex'), KEY_OPTIONS);
  return key;
}

/** AsyncStorage, with each value sealed by AES-GCM under a key in the phone's secure store. */
export function sealedStorage(): Storage {
  let loading: Promise<AESEncryptionKey> | undefined;
  function key(): Promise<AESEncryptionKey> {
    // The keystore can fail for a moment, so a failure is tried again rather than remembered.
    loading = loading?.catch(loadKey) ?? loadKey();
    return loading;
  }

  return {
    async get(name) {
      const secret = await key();
      const stored = await AsyncStorage.getItem(name);
      if (stored === null) return null;
      // Android's `fromCombined` takes only bytes, though its type allows base64.
      const sealed = AESSealedData.fromCombined(toByteArray(stored));
      return new TextDecoder().decode(await aesDecryptAsync(sealed, secret));
    },

    async set(name, value) {
      const sealed = await aesEncryptAsync(new TextEncoder().encode(value), await key());
      await AsyncStorage.setItem(name, await sealed.combined('base64'));
    },

    remove: (names) => AsyncStorage.multiRemove(names),

    async keys() {
      await key();
      return AsyncStorage.getAllKeys();
    },
  };
}
