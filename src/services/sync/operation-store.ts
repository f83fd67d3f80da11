import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import type { KeyValueStore } from '../../adapters/types';
import { parseStoredJson } from '../stored-json';
import { type Operation, operationSchema } from './operation';

const OPERATION_KEY_PREFIX = 'operation:';
const OPERATION_FORMAT_VERSION = 1;

const entrySchema = z.object({
  version: z.literal(OPERATION_FORMAT_VERSION),
  operation: operationSchema,
});

export interface StoredQueue {
  /** In the order in which they must be sent. */
  operations: Operation[];
  unreadableEntryCount: number;
}

/** Reads the queue of `gymId`. An unreadable entry is counted and stays in `store`. */
export function loadQueue(store: KeyValueStore, gymId: string): StoredQueue {
  const entries = store
    .getAllKeys()
    .filter(key => key.startsWith(OPERATION_KEY_PREFIX))
    .map(key => parseStoredJson(store.getString(key) ?? '', entrySchema));
  const operations = entries.flatMap(entry =>
    entry?.operation.payload.gymId === gymId ? [entry.operation] : [],
  );
  return {
    operations: sortBy(operations, operation => operation.sequence),
    unreadableEntryCount: entries.filter(entry => entry === null).length,
  };
}

/** Synchronous, with one key for each operation. Throws when the write fails. */
export function saveOperation(
  store: KeyValueStore,
  operation: Operation,
): void {
  store.set(
    OPERATION_KEY_PREFIX + operation.opId,
    JSON.stringify({ version: OPERATION_FORMAT_VERSION, operation }),
  );
}

export function removeOperation(store: KeyValueStore, opId: string): void {
  store.remove(OPERATION_KEY_PREFIX + opId);
}
