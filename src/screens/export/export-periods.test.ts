import { getPeriodRange } from './export-periods';

it.each([
  ['thisMonth', '2027-01-11', '2027-01-01', '2027-01-11'],
  ['lastMonth', '2027-01-11', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-06-15'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
])('gives %s on %s as %s to %s', (period, today, from, to) => {
  expect(getPeriodRange(period, today)).toEqual({ from, to });
});
