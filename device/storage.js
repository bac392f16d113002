import AsyncStorage from '@react-native-async-storage/async-storage';

/** @type {import('../src/services/storage').Storage} */
export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
