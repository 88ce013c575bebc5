import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import type { Storage } from './device';
import type { Vault } from './vault';

/** AsyncStorage, with each value sealed. Reads wait for the key, as a lost key empties the store. */
export const sealedStorage = (vault: Vault): Storage => ({
  async get(name) {
    await vault.key();
    const stored = await AsyncStorage.getItem(name);
    if (stored === null) return null;
    return new TextDecoder().decode(await vault.open(toByteArray(stored)));
  },

  async set(name, value) {
    const sealed = await vault.seal(new TextEncoder().encode(value));
    await AsyncStorage.setItem(name, await sealed.combined('base64'));
  },

  remove: (names) => AsyncStorage.multiRemove(names),

  async keys() {
    await vault.key();
    return AsyncStorage.getAllKeys();
  },
});
