import * as SecureStore from 'expo-secure-store';

const MAIL_PASSWORD_KEY = 'senda.mailPassword';
// Prevents an iOS backup from restoring the keychain item onto another device.
const STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** @type {import('../src/services/secrets').Secrets} */
export const secrets = {
  getMailPassword: () => SecureStore.getItemAsync(MAIL_PASSWORD_KEY, STORE_OPTIONS),
  setMailPassword: (value) => SecureStore.setItemAsync(MAIL_PASSWORD_KEY, value, STORE_OPTIONS),
  deleteMailPassword: () => SecureStore.deleteItemAsync(MAIL_PASSWORD_KEY, STORE_OPTIONS),
};
