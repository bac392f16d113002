import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { storage as deviceStorage } from '../../../device/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

describe.each([
  ['createMemoryStorage', createMemoryStorage],
  ['device/storage', () => deviceStorage],
])('Storage contract: %s', (name, createStorage) => {
  test('an unknown key reads as null', async () => {
    await expect(createStorage().getItem('unknown')).resolves.toBeNull();
  });

  test('the most recent value is returned unchanged', async () => {
    const storage = createStorage();
    await storage.setItem('key', 'first');
    await storage.setItem('key', '{"text":"pèr 😀"}');
    await expect(storage.getItem('key')).resolves.toBe('{"text":"pèr 😀"}');
  });

  test('removeItem removes only the given key', async () => {
    const storage = createStorage();
    await storage.setItem('removed', 'first');
    await storage.setItem('retained', 'second');
    await storage.removeItem('removed');
    await expect(storage.getItem('removed')).resolves.toBeNull();
    await expect(storage.getItem('retained')).resolves.toBe('second');
  });
});
