import { buildCancellation, buildSlot, TEST_DATE } from '../../test/builders';
import {
  countClassesInRange,
  getNextUncancelledDate,
  listUpcomingCancellations,
} from './cancellations';

const mondaySlot = buildSlot({ weekday: 1 });
const fridaySlot = buildSlot({ weekday: 5 });

describe('countClassesInRange', () => {
  it.each([
    ['2027-01-11', '2027-01-11', 1],
    ['2027-01-12', '2027-01-14', 0],
    ['2027-01-11', '2027-01-25', 5],
    ['2027-01-25', '2027-01-11', 0],
  ])('counts from %s to %s inclusive', (startDate, endDate, expectedCount) => {
    expect(
      countClassesInRange([mondaySlot, fridaySlot], startDate, endDate),
    ).toBe(expectedCount);
  });
});

describe('getNextUncancelledDate', () => {
  it('returns today when the class is today', () => {
    expect(getNextUncancelledDate(mondaySlot, [], TEST_DATE)).toBe(TEST_DATE);
  });

  it('skips a holiday and a cancelled date after it', () => {
    const cancellations = [
      buildCancellation({ endDate: '2027-01-19' }),
      buildCancellation({
        slotId: mondaySlot.id,
        startDate: '2027-01-25',
        endDate: '2027-01-25',
      }),
    ];

    expect(getNextUncancelledDate(mondaySlot, cancellations, TEST_DATE)).toBe(
      '2027-02-01',
    );
  });
});

describe('listUpcomingCancellations', () => {
  it('keeps a holiday until its last day has passed', () => {
    const holiday = buildCancellation({ startDate: '2027-01-04' });

    expect(listUpcomingCancellations([holiday], [], TEST_DATE)).toEqual([
      holiday,
    ]);
    expect(listUpcomingCancellations([holiday], [], '2027-01-12')).toEqual([]);
  });

  it('leaves out a date whose class has moved to another weekday', () => {
    const cancelledMonday = buildCancellation({ slotId: fridaySlot.id });

    expect(
      listUpcomingCancellations([cancelledMonday], [fridaySlot], TEST_DATE),
    ).toEqual([]);
  });
});
