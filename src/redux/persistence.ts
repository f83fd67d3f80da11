import mapValues from 'lodash/mapValues';
import {
  getStoredState,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import type { KeyValueStore } from '../adapters/types';
import { reportError } from '../services/report-error';

const KEY_PREFIX = 'persist:';
const UNREADABLE_KEY_PREFIX = 'unreadable:';
const FORMAT_VERSION = 1;

type StoredState = Record<string, unknown>;

interface PersistOptions<State> {
  key: string;
  store: KeyValueStore;
  fields: (keyof State & string)[];
  isValid?(storedState: object): boolean;
}

function isCurrentFormat(
  storedState: object,
): storedState is NonNullable<PersistedState> {
  const { _persist: metadata }: Partial<PersistedState> = storedState;
  return metadata?.version === FORMAT_VERSION;
}

export function createPersistConfig<State>({
  key,
  store,
  fields,
  isValid = () => true,
}: PersistOptions<State>): PersistConfig<State> {
  /** The state that `store` holds. */
  let lastStoredState: StoredState = {};

  /** redux-persist writes the state back right after reading it, which would slow every start. */
  async function writeChangedState(
    itemKey: string,
    state: StoredState,
  ): Promise<void> {
    if (fields.some(field => state[field] !== lastStoredState[field])) {
      // getStoredState expects each field to be encoded on its own.
      const encodedFields = mapValues(state, value => JSON.stringify(value));
      store.set(itemKey, JSON.stringify(encodedFields));
      lastStoredState = { ...state };
    }
  }

  return {
    key,
    keyPrefix: KEY_PREFIX,
    version: FORMAT_VERSION,
    whitelist: fields,
    // After a rehydration timeout, redux-persist overwrites the stored state with the initial state.
    timeout: 0,
    serialize: false,
    storage: {
      getItem: async (itemKey: string) => store.getString(itemKey),
      setItem: writeChangedState,
      removeItem: async (itemKey: string) => store.remove(itemKey),
    },
    writeFailHandler: error => reportError(`Storing ${key} failed`, error),
    async getStoredState(config) {
      try {
        const storedState = await getStoredState(config);
        if (storedState === undefined) {
          return undefined;
        }
        if (!isCurrentFormat(storedState) || !isValid(storedState)) {
          throw new TypeError(`expected format version ${FORMAT_VERSION}`);
        }
        lastStoredState = { ...storedState };
        return storedState;
      } catch (error) {
        reportError(`Stored ${key} is unreadable`, error);
        // redux-persist is about to overwrite the entry with the initial state.
        store.set(
          UNREADABLE_KEY_PREFIX + key,
          store.getString(KEY_PREFIX + key) ?? '',
        );
        return undefined;
      }
    },
  };
}

export function removeUnreadableCopies(store: KeyValueStore): void {
  store
    .getAllKeys()
    .filter(key => key.startsWith(UNREADABLE_KEY_PREFIX))
    .forEach(key => store.remove(key));
}
