import {
  buildCancellation,
  buildSlot,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../test/builders';
import { createOccurrence } from './class-windows';
import { buildWeekSchedule } from './week-schedule';

function buildWeek(
  overrides: Partial<Parameters<typeof buildWeekSchedule>[0]>,
) {
  return buildWeekSchedule({
    slots: [],
    cancellations: [],
    openClasses: [],
    today: TEST_DATE,
    ...overrides,
  });
}

describe('buildWeekSchedule', () => {
  it("orders a day's classes by start time", () => {
    const slots = [
      buildSlot({ title: 'Evening' }),
      buildSlot({ title: 'Morning', startTime: '06:30', endTime: '07:30' }),
    ];

    const [monday] = buildWeek({ slots });

    expect(monday?.entries.map(entry => entry.slot.title)).toEqual([
      'Morning',
      'Evening',
    ]);
  });

  it("marks only today's weekday", () => {
    const days = buildWeek({ today: '2027-01-17' });

    expect(days.filter(day => day.isToday).map(day => day.weekday)).toEqual([
      7,
    ]);
  });

  it("marks a class as cancelled by next week's date once its weekday has passed", () => {
    const cancellations = [
      buildCancellation({ startDate: '2027-01-18', endDate: '2027-01-18' }),
    ];

    const [monday] = buildWeek({
      slots: [buildSlot()],
      cancellations,
      today: '2027-01-12',
    });

    expect(monday?.entries).toMatchObject([
      { status: 'cancelled', date: '2027-01-18' },
    ]);
  });

  it("marks yesterday's class as open while it runs past midnight", () => {
    const slot = buildSlot({ startTime: '23:00', endTime: '00:30' });
    const openClasses = [createOccurrence(slot, TEST_DATE, TEST_TIME_ZONE)];

    const [monday] = buildWeek({
      slots: [slot],
      openClasses,
      today: '2027-01-12',
    });

    expect(monday?.entries).toMatchObject([{ status: 'open' }]);
  });
});
