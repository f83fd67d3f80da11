import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import {
  MAX_PIN_FAILURE_COUNT,
  MAX_PIN_LOCKOUT_MS,
  MIN_PIN_LOCKOUT_MS,
} from '../constants/staff-lock';

const PIN_HASH_PATTERN = /^pbkdf2-sha256\$(\d+)\$([\da-f]+)\$([\da-f]+)$/;

export interface PinAttempts {
  /** Consecutive failures since the last accepted PIN or password. */
  failureCount: number;
  /** Epoch milliseconds on the device clock. */
  lastFailureAt: number;
}

/** Rejects when `pinHash` is not `pbkdf2-sha256$<iterations>$<saltHex>$<hashHex>`. */
export async function verifyPin(
  pin: string,
  pinHash: string,
): Promise<boolean> {
  const [, iterations, saltHex, hashHex] = PIN_HASH_PATTERN.exec(pinHash) ?? [];
  if (!iterations || !saltHex || !hashHex) {
    throw new Error('pinHash has an unsupported format');
  }
  const derivedKey = await pbkdf2Async(sha256, pin, hexToBytes(saltHex), {
    c: Number(iterations),
    dkLen: hashHex.length / 2,
  });
  return bytesToHex(derivedKey) === hashHex;
}

export function getLockoutDurationMs(failureCount: number): number {
  if (failureCount < MAX_PIN_FAILURE_COUNT) {
    return 0;
  }
  return Math.min(
    MIN_PIN_LOCKOUT_MS * 2 ** (failureCount - MAX_PIN_FAILURE_COUNT),
    MAX_PIN_LOCKOUT_MS,
  );
}

export function getRemainingLockoutMs(
  { failureCount, lastFailureAt }: PinAttempts,
  nowMs: number,
): number {
  const elapsedMs = Math.max(0, nowMs - lastFailureAt);
  return Math.max(0, getLockoutDurationMs(failureCount) - elapsedMs);
}
