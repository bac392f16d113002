import { getLocales } from 'expo-localization';

export function listDeviceLanguages() {
  return getLocales().map((locale) => locale.languageCode);
}
