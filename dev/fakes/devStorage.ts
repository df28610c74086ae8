import AsyncStorage from '@react-native-async-storage/async-storage';
import * as indexedDb from 'idb-keyval';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { isFailing } from './failures';

/** In a browser AsyncStorage is localStorage, whose 5 MB cannot hold ten years. */
const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => indexedDb.keys<string>(),
  getItem: async (key) => (await indexedDb.get<string>(key)) ?? null,
  setItem: (key, value) => indexedDb.set(key, value),
  multiRemove: (keys) => indexedDb.delMany([...keys]),
};

const baseStorage: KeyValueStorage = Platform.OS === 'web' ? indexedDbStorage : AsyncStorage;

export const devStorage: KeyValueStorage = {
  getAllKeys: () => baseStorage.getAllKeys(),
  multiRemove: (keys) => baseStorage.multiRemove(keys),
  async getItem(key) {
    if (isFailing('storageRead')) throw new Error(`Reading ${key} failed: storageRead is on`);
    return baseStorage.getItem(key);
  },
  async setItem(key, value) {
    if (isFailing('storageWrite')) throw new Error(`Writing ${key} failed: storageWrite is on`);
    return baseStorage.setItem(key, value);
  },
};
