import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { openKeyValueStore } from './key-value-store';
import { createSecureStore } from './secure-store';

const mockKeychainItems = new Map();

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychainItems.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockKeychainItems.set(service, { username, password });
    return { service };
  }),
  resetGenericPassword: async ({ service }) =>
    mockKeychainItems.delete(service),
}));

/** Each MMKV instance starts empty under Jest, as it does after an installation. */
function installApp() {
  return createSecureStore(openKeyValueStore('installation'));
}

beforeEach(() => mockKeychainItems.clear());

it('returns the secret after a restart', async () => {
  const installationStore = openKeyValueStore('installation');
  await createSecureStore(installationStore).write('tokens');

  const secret = await createSecureStore(installationStore).read();

  expect(secret).toBe('tokens');
});

it('deletes the secret of an earlier installation on first launch', async () => {
  await installApp().write('tokens');

  const secret = await installApp().read();

  expect(secret).toBeNull();
  expect(mockKeychainItems.size).toBe(0);
});

it('returns null after the secret is cleared', async () => {
  const secureStore = installApp();
  await secureStore.write('tokens');

  await secureStore.clear();

  expect(await secureStore.read()).toBeNull();
});

it('rejects a failed read and keeps the secret', async () => {
  const secureStore = installApp();
  await secureStore.write('tokens');
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Keystore'));

  await expect(secureStore.read()).rejects.toThrow('Keystore');

  expect(await secureStore.read()).toBe('tokens');
});

it('rejects a write that the Keychain declines', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(installApp().write('tokens')).rejects.toThrow('did not store');
});
