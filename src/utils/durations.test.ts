import { roundDuration } from './durations';

it.each([
  [0, 0, 'days'],
  [13, 13, 'days'],
  [14, 2, 'weeks'],
  [60, 8, 'weeks'],
  [61, 2, 'months'],
  [729, 23, 'months'],
  [730, 2, 'years'],
])('rounds %i days down to %i %s', (dayCount, count, unit) => {
  expect(roundDuration(dayCount)).toEqual({ unit, count });
});
