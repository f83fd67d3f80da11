import {
  addDays,
  getDayDifference,
  getGymDate,
  getGymInstantMs,
  getGymTime,
  getWeekday,
} from './gym-time';

describe('an instant in the time zone of the gym', () => {
  it('has the local date when UTC is already on the next day', () => {
    expect(
      getGymDate(Date.parse('2027-01-12T02:00:00Z'), 'America/Los_Angeles'),
    ).toBe('2027-01-11');
  });

  it.each([
    ['America/New_York', '2027-01-11T23:00:00Z', '18:00'],
    ['America/New_York', '2027-07-12T22:00:00Z', '18:00'],
    ['Asia/Kathmandu', '2027-01-11T18:15:00Z', '00:00'],
    ['UTC', '2027-01-11T07:05:59Z', '07:05'],
  ])('in %s at %s reads %s', (timeZone, instant, expectedTime) => {
    expect(getGymTime(Date.parse(instant), timeZone)).toBe(expectedTime);
  });

  it('throws for an unknown time zone', () => {
    expect(() => getGymDate(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
  });
});

describe('a local time on the day the clocks change', () => {
  it('moves forward when it is skipped', () => {
    expect(getGymInstantMs('2027-03-14', '02:30', 'America/Chicago')).toBe(
      Date.parse('2027-03-14T03:30:00-05:00'),
    );
  });

  it('is the first occurrence when it is repeated', () => {
    expect(getGymInstantMs('2027-11-07', '01:30', 'America/Chicago')).toBe(
      Date.parse('2027-11-07T01:30:00-05:00'),
    );
  });
});

describe('calendar dates', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-13', 2, '2027-03-15'],
  ])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
    expect(getDayDifference(date, expectedDate)).toBe(dayCount);
  });

  it('number Monday 1 and Sunday 7', () => {
    expect([getWeekday('2027-01-11'), getWeekday('2027-01-17')]).toEqual([
      1, 7,
    ]);
  });
});
