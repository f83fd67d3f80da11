import { pbkdf2Sync } from 'node:crypto';
import {
  getLockoutDurationMs,
  getRemainingLockoutMs,
  verifyPin,
} from './staff-pin';

function hashPin(pin: string) {
  const salt = Buffer.from('0f1e2d3c4b5a69788796a5b4c3d2e1f0', 'hex');
  const key = pbkdf2Sync(pin, salt, 2000, 32, 'sha256');
  return `pbkdf2-sha256$2000$${salt.toString('hex')}$${key.toString('hex')}`;
}

describe('verifyPin', () => {
  it.each(['0042', '123456'])('accepts %s against its hash', async pin => {
    expect(await verifyPin(pin, hashPin(pin))).toBe(true);
  });

  it('refuses another PIN', async () => {
    expect(await verifyPin('1235', hashPin('1234'))).toBe(false);
  });

  it('rejects a hash in another format', async () => {
    await expect(verifyPin('1234', 'argon2id$1$ab$cd')).rejects.toThrow(
      'unsupported format',
    );
  });
});

describe('getLockoutDurationMs', () => {
  it.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [9, 480_000],
    [10, 900_000],
    [5000, 900_000],
  ])('after %i failures is %i ms', (failureCount, expectedMs) => {
    expect(getLockoutDurationMs(failureCount)).toBe(expectedMs);
  });
});

describe('getRemainingLockoutMs', () => {
  const attempts = { failureCount: 5, lastFailureAt: 1_000_000 };

  it('counts down from the last failure', () => {
    expect(getRemainingLockoutMs(attempts, 1_010_000)).toBe(20_000);
  });

  it('never exceeds the duration when the clock is set back', () => {
    expect(getRemainingLockoutMs(attempts, 0)).toBe(30_000);
  });
});
