import { createMMKV } from 'react-native-mmkv';
import { openKeyValueStore } from './key-value-store';

// Under Jest the library returns its own in-memory instances, which never call Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

it('returns a stored value', () => {
  const store = openKeyValueStore('queue');

  store.set('operation-1', '{}');

  expect(store.getString('operation-1')).toBe('{}');
});

it('lists only the keys that the caller stored', () => {
  const store = openKeyValueStore('queue');

  store.set('operation-1', '{}');

  expect(store.getAllKeys()).toEqual(['operation-1']);
});

it('keeps schemaVersion when every listed key is removed', () => {
  const store = openKeyValueStore('queue');
  const mmkv = jest.mocked(createMMKV).mock.results.at(-1).value;
  store.set('operation-1', '{}');

  store.getAllKeys().forEach(key => store.remove(key));

  expect(mmkv.getAllKeys()).toEqual(['schemaVersion']);
});
