import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore, SecureStore } from '../types';

const SERVICE = 'app.bowin.kiosk.session';
const USERNAME = 'session';
const HAS_WRITTEN_SECRET_KEY = 'hasWrittenSecret';

async function clearSecret(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

/**
 * iOS keeps Keychain items after an uninstall but deletes `installationStore`, so
 * an item that this installation did not write is deleted instead of returned.
 */
export function createSecureStore(
  installationStore: KeyValueStore,
): SecureStore {
  return {
    async read(): Promise<string | null> {
      if (installationStore.getString(HAS_WRITTEN_SECRET_KEY) === undefined) {
        await clearSecret();
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async write(secret): Promise<void> {
      const result = await setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        // Readable while the screen is locked, and never restored to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // The other Android storage types can show a biometric prompt.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`Keychain did not store the item for ${SERVICE}`);
      }
      installationStore.set(HAS_WRITTEN_SECRET_KEY, 'true');
    },

    clear: clearSecret,
  };
}
