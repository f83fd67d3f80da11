import range from 'lodash/range';
import { createTestId } from '../builders';
import type { InMemoryServer } from '../server';
import { createCheckIn, insertCheckIn } from '../server/check-in-routes';
import { checkSeed, type SeedOptions } from './simulation';

const SEEDS = range(1, 41);

async function checkSeeds(options?: SeedOptions) {
  for (const seed of SEEDS) {
    await checkSeed(seed, options);
  }
}

/** Stores a repeated check-in as a new row. */
function breakIdempotency(server: InMemoryServer) {
  server.registerRoute('POST', '/checkins', (request, nowMs) => {
    const savedRow = request.record.checkIns.find(
      row => row.id === request.body.id,
    );
    if (savedRow) {
      insertCheckIn(request.record, { ...savedRow, id: createTestId() });
    }
    return createCheckIn(request, nowMs);
  });
}

it('three devices converge on the taps that were not undone', async () => {
  await expect(checkSeeds()).resolves.toBeUndefined();
});

it('the simulation detects a server that is not idempotent', async () => {
  await expect(
    checkSeeds({ alterServer: breakIdempotency, skipsShrinking: true }),
  ).rejects.toThrow(
    /a tick has no tap|differ from the taps that were not undone/,
  );
});
