import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from '../adapters';

export const deviceStorage: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, json) => AsyncStorage.setItem(key, json),
  remove: (key) => AsyncStorage.removeItem(key),
};
