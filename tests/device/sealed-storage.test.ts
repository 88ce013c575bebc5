import './fake-storage.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sealedStorage } from '@townbell/mobile/device/sealed-storage';
import { Vault } from '@townbell/mobile/device/vault';
import * as SecureStore from 'expo-secure-store';

beforeEach(() => {
  SecureStore.getItemAsync.mockResolvedValue(null);
  SecureStore.setItemAsync.mockImplementation(async (_, key) =>
    SecureStore.getItemAsync.mockResolvedValue(key),
  );
  return sealedStorage(new Vault()).set('name', 'Ọláyínká Adé');
});

test('a value reads back whole after a restart', async () => {
  expect(await sealedStorage(new Vault()).get('name')).toBe('Ọláyínká Adé');
});

test('what reaches AsyncStorage cannot be read', async () => {
  const stored = await AsyncStorage.getItem('name');

  expect(stored + Buffer.from(stored, 'base64')).not.toContain('Adé');
});

test('a keystore that fails for a moment loses nothing', async () => {
  const storage = sealedStorage(new Vault());
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keystore busy'));

  await expect(storage.get('name')).rejects.toThrow('Keystore busy');

  expect(await storage.get('name')).toBe('Ọláyínká Adé');
});

test('when the key is gone for good, the app starts afresh', async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);

  expect(await sealedStorage(new Vault()).keys()).toEqual([]);
});
