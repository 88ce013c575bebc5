import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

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

/** Seals bytes with AES-GCM, under a key in the phone's secure store. */
export class Vault {
  private loading: Promise<AESEncryptionKey> | undefined;

  key(): Promise<AESEncryptionKey> {
    // The keystore can fail for a moment, so a failure is tried again rather than remembered.
    this.loading = this.loading?.catch(loadKey) ?? loadKey();
    return this.loading;
  }

  async seal(bytes: Uint8Array): Promise<AESSealedData> {
    return aesEncryptAsync(bytes, await this.key());
  }

  /** Takes bytes, because Android's `fromCombined` refuses the base64 that its type allows. */
  async open(sealed: Uint8Array): Promise<Uint8Array> {
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), await this.key());
  }
}

/** Storage and files share one, since on a first start two would each make a key. */
export const phoneVault = new Vault();
