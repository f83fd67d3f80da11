import { z } from 'zod';
import type { KeyValueStore } from '../../adapters/types';
import { parseStoredJson } from '../stored-json';

const ACCOUNT_KEY = 'account';
const ACCOUNT_FORMAT_VERSION = 1;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
});

export const roleSchema = z.enum(['owner', 'instructor']);

const accountSchema = z.object({
  user: userSchema,
  gymId: z.string(),
  gymName: z.string(),
  role: roleSchema,
  deviceId: z.string(),
});

/** Stored apart from the tokens, so that the kiosk opens when the secure store cannot be read. */
export type Account = z.infer<typeof accountSchema>;

export function loadAccount(store: KeyValueStore): Account | null {
  const json = store.getString(ACCOUNT_KEY);
  return json === undefined ? null : parseStoredJson(json, accountSchema);
}

export function saveAccount(store: KeyValueStore, account: Account): void {
  store.set(
    ACCOUNT_KEY,
    JSON.stringify({ version: ACCOUNT_FORMAT_VERSION, ...account }),
  );
}

export function removeAccount(store: KeyValueStore): void {
  store.remove(ACCOUNT_KEY);
}
