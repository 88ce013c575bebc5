import AsyncStorage from '@react-native-async-storage/async-storage';
import { sealedStorage } from '@townbell/mobile/device/sealed-storage';
import * as SecureStore from 'expo-secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store');

// Node's AES behind expo-crypto's interface, and as strict about bytes as Android is.
jest.mock('expo-crypto', () => {
  const { createCipheriv, randomBytes } = require('node:crypto');
  const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
  const flip = (bytes, key) =>
    createCipheriv('aes-256-ctr', key.bytes, Buffer.alloc(16)).update(bytes);
  return {
    AESEncryptionKey: {
      generate: async () => keyOf(randomBytes(32)),
      import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
    },
    AESSealedData: { fromCombined: (bytes) => bytes.subarray() },
    aesEncryptAsync: async (bytes, key) => ({
      combined: async (encoding) => flip(bytes, key).toString(encoding),
    }),
    aesDecryptAsync: async (sealed, key) => Uint8Array.from(flip(sealed, key)),
  };
});

beforeEach(() => {
  SecureStore.getItemAsync.mockResolvedValue(null);
  SecureStore.setItemAsync.mockImplementation(async (_, key) =>
    SecureStore.getItemAsync.mockResolvedValue(key),
  );
  return sealedStorage().set('name', 'Ọláyínká Adé');
});

test('a value reads back whole after a restart', async () => {
  expect(await sealedStorage().get('name')).toBe('Ọláyínká Adé');
});

test('what reaches AsyncStorage cannot be read', async () => {
  const stored = await AsyncStorage.getItem('name');

  expect(stored + Buffer.from(stored, 'base64')).not.toContain('Adé');
});

test('a keystore that fails for a moment loses nothing', async () => {
  const storage = sealedStorage();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keystore busy'));

  await expect(storage.get('name')).rejects.toThrow('Keystore busy');

  expect(await storage.get('name')).toBe('Ọláyínká Adé');
});

test('when the key is gone for good, the app starts afresh', async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);

  expect(await sealedStorage().keys()).toEqual([]);
});
