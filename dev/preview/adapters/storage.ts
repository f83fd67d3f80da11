import type {
  KeyValueStore,
  SecureStore,
  Storage,
} from '../../../src/adapters/types';

const SECRET_KEY = 'secret';

function createLocalStore(storeName: string): KeyValueStore {
  const prefix = `${storeName}/`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export const storage: Storage = {
  cache: createLocalStore('cache'),
  queue: createLocalStore('queue'),
  device: createLocalStore('device'),
};

/** State that the operating system holds on a phone. */
export const systemStore = createLocalStore('system');

export const secureStore: SecureStore = {
  read: async () => systemStore.getString(SECRET_KEY) ?? null,
  write: async secret => systemStore.set(SECRET_KEY, secret),
  clear: async () => systemStore.remove(SECRET_KEY),
};
