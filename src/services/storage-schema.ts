import type { Storage } from '../adapters/types';
import { reportError } from './report-error';

const SCHEMA_VERSION_KEY = 'schemaVersion';
const SCHEMA_VERSION = '1';

/**
 * Gives each store a permanent key. MMKV overwrites a store that has a single
 * key in place, so a crash during that write would lose the whole store.
 */
export function writeSchemaVersions(storage: Storage): void {
  for (const store of [storage.queue, storage.device, storage.cache]) {
    try {
      if (store.getString(SCHEMA_VERSION_KEY) === undefined) {
        store.set(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
      }
    } catch (error) {
      reportError(`Writing ${SCHEMA_VERSION_KEY} failed`, error);
    }
  }
}
