import { createMemoryStore } from '../../../test/adapters';
import { TEST_NOW_MS } from '../../../test/builders';
import { installFakeClock } from '../../../test/kiosk-fixture';
import { STAFF_PIN, STAFF_PIN_HASH } from '../../../test/staff-actions';
import { loadPinAttempts } from './pin-attempt-store';
import { attemptPin, readRemainingLockoutMs } from './pin-check';

installFakeClock();

async function createStoreWithFailures(failureCount: number) {
  const store = createMemoryStore();
  for (let index = 0; index < failureCount; index += 1) {
    await attemptPin(store, '9999', STAFF_PIN_HASH);
  }
  return store;
}

it('stores a failure before the comparison has finished', async () => {
  const store = createMemoryStore();

  const attempt = attemptPin(store, STAFF_PIN, STAFF_PIN_HASH);

  expect(loadPinAttempts(store).failureCount).toBe(1);
  await attempt;
});

it('resets the count after the correct PIN', async () => {
  const store = await createStoreWithFailures(4);

  await attemptPin(store, STAFF_PIN, STAFF_PIN_HASH);

  expect(loadPinAttempts(store).failureCount).toBe(0);
});

it('refuses the correct PIN during a lockout', async () => {
  const store = await createStoreWithFailures(5);

  expect(await attemptPin(store, STAFF_PIN, STAFF_PIN_HASH)).toBe(false);
});

it('doubles the lockout with the next failure', async () => {
  const store = await createStoreWithFailures(5);
  jest.advanceTimersByTime(30_000);

  await attemptPin(store, '9999', STAFF_PIN_HASH);

  expect(readRemainingLockoutMs(store)).toBe(60_000);
});

it('ends a lockout on time after the clock is set back a year', async () => {
  const store = await createStoreWithFailures(5);
  jest.setSystemTime(TEST_NOW_MS - 365 * 24 * 3_600_000);
  readRemainingLockoutMs(store);

  jest.advanceTimersByTime(30_000);

  expect(readRemainingLockoutMs(store)).toBe(0);
});

it('compares no PIN when the attempt cannot be stored', async () => {
  const store = createMemoryStore();
  store.failsWrites = true;

  await expect(attemptPin(store, STAFF_PIN, STAFF_PIN_HASH)).rejects.toThrow();
});

it('reads the attempts of format version 1', () => {
  const store = createMemoryStore();
  store.set(
    'pinAttempts',
    `{"version":1,"failureCount":6,"lastFailureAt":${TEST_NOW_MS}}`,
  );

  expect(readRemainingLockoutMs(store)).toBe(60_000);
});

it('accepts the correct PIN when the stored attempts are unreadable', async () => {
  const store = createMemoryStore();
  store.set('pinAttempts', '{"version":');

  expect(await attemptPin(store, STAFF_PIN, STAFF_PIN_HASH)).toBe(true);
});
