import { parseArgs } from 'node:util';
import { checkSeed } from './simulation';

const PROGRESS_INTERVAL = 500;

async function runSeeds() {
  const { values } = parseArgs({
    options: {
      first: { type: 'string', default: '1' },
      count: { type: 'string', default: '10000' },
    },
  });
  const firstSeed = Number(values.first);
  const seedCount = Number(values.count);
  if (
    !Number.isInteger(firstSeed) ||
    !Number.isInteger(seedCount) ||
    seedCount < 1
  ) {
    throw new RangeError(
      '--first must be an integer, and --count a positive integer',
    );
  }

  for (let passedCount = 1; passedCount <= seedCount; passedCount += 1) {
    await checkSeed(firstSeed + passedCount - 1);
    if (passedCount % PROGRESS_INTERVAL === 0 || passedCount === seedCount) {
      console.log(`${passedCount} of ${seedCount} seeds passed`);
    }
  }
}

// The exit code stays 1 if a scenario never settles and the event loop empties.
process.exitCode = 1;
runSeeds().then(() => {
  process.exitCode = 0;
}, console.error);
