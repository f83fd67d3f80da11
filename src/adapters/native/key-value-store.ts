import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../types';

const SCHEMA_VERSION_KEY = 'schemaVersion';
const SCHEMA_VERSION = 1;

/** `id` names the file on disk, so changing it abandons the stored data. */
export function openKeyValueStore(id: string): KeyValueStore {
  // The default strategy discards the whole file after a checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

  // MMKV overwrites a file with a single key in place, and a crash during that
  // write loses it. With this permanent key present, it appends instead.
  if (!mmkv.contains(SCHEMA_VERSION_KEY)) {
    mmkv.set(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
  }

  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    getAllKeys: () =>
      mmkv.getAllKeys().filter(key => key !== SCHEMA_VERSION_KEY),
  };
}
