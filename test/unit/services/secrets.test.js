import { createMemorySecrets } from '../../../dev/standIns/createMemorySecrets';
import { secrets as deviceSecrets } from '../../../device/secrets';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

describe.each([
  ['createMemorySecrets', createMemorySecrets],
  ['device/secrets', () => deviceSecrets],
])('Secrets contract: %s', (name, createSecrets) => {
  test('the password is null until one is set', async () => {
    await expect(createSecrets().getMailPassword()).resolves.toBeNull();
  });

  test('the most recent password is returned unchanged', async () => {
    const secrets = createSecrets();
    await secrets.setMailPassword('first');
    await secrets.setMailPassword(' pässword 🔑 ');
    await expect(secrets.getMailPassword()).resolves.toBe(' pässword 🔑 ');
  });

  test('the password is null after deletion', async () => {
    const secrets = createSecrets();
    await secrets.setMailPassword('first');
    await secrets.deleteMailPassword();
    await expect(secrets.getMailPassword()).resolves.toBeNull();
  });
});
