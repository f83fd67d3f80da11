import { z } from 'zod';
import type { SecureStore } from '../../adapters/types';
import { UNREACHABLE_FAILURE } from '../api/api-failure';
import { reportError } from '../report-error';
import { parseStoredJson } from '../stored-json';

const TOKEN_FORMAT_VERSION = 1;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Tokens = z.infer<typeof tokensSchema>;

export interface TokenStore {
  /** Rejects with the unreachable failure when the secure store cannot be read, so that callers retry. */
  load(): Promise<Tokens | null>;
  /** False once `tokens` have been rotated, replaced by a sign-in or cleared. */
  isCurrent(tokens: Tokens | null): boolean;
  /** Null clears the tokens. After a failed write they stay in memory, and `load` repeats the write. */
  save(tokens: Tokens | null): Promise<void>;
}

export function createTokenStore(secureStore: SecureStore): TokenStore {
  /** Undefined until the first successful read or the first `save`. */
  let currentTokens: Tokens | null | undefined;
  let hasWriteFailed = false;
  let lastWrite = Promise.resolve();

  async function writeCurrentTokens(): Promise<void> {
    try {
      await (currentTokens
        ? secureStore.write(
            JSON.stringify({ version: TOKEN_FORMAT_VERSION, ...currentTokens }),
          )
        : secureStore.clear());
      hasWriteFailed = false;
    } catch (error) {
      hasWriteFailed = true;
      reportError('Writing the secure store failed', error);
    }
  }

  function enqueueWrite(): Promise<void> {
    lastWrite = lastWrite.then(writeCurrentTokens);
    return lastWrite;
  }

  async function readTokens(): Promise<Tokens | null> {
    try {
      const secret = await secureStore.read();
      return secret === null ? null : parseStoredJson(secret, tokensSchema);
    } catch (error) {
      reportError('Reading the secure store failed', error);
      throw UNREACHABLE_FAILURE;
    }
  }

  return {
    async load() {
      // Using rotated tokens invalidates the previous ones, so they are stored first.
      await (hasWriteFailed ? enqueueWrite() : lastWrite);
      if (currentTokens === undefined) {
        const storedTokens = await readTokens();
        // A concurrent `save` or `load` takes precedence over this read.
        if (currentTokens === undefined) {
          currentTokens = storedTokens;
        }
      }
      return currentTokens;
    },
    isCurrent: tokens => tokens === currentTokens,
    save(tokens) {
      currentTokens = tokens;
      return enqueueWrite();
    },
  };
}
