import {
  addMinutes,
  getCheckInWindow,
  getDurationMin,
  suggestSlotTimes,
} from './slot-times';

const EVENING = { startTime: '18:00', endTime: '19:00' };

describe('addMinutes', () => {
  it.each([
    ['18:00', 75, '19:15'],
    ['23:30', 60, '00:30'],
    ['00:10', -15, '23:55'],
  ])('moves %s by %i minutes to %s', (time, minuteCount, expectedTime) => {
    expect(addMinutes(time, minuteCount)).toBe(expectedTime);
  });
});

describe('getDurationMin', () => {
  it('measures a class within one day', () => {
    expect(getDurationMin(EVENING)).toBe(60);
  });

  it('reads an end before the start as the next day', () => {
    expect(getDurationMin({ startTime: '23:00', endTime: '00:30' })).toBe(90);
  });
});

describe('getCheckInWindow', () => {
  it('closes at the end of the class when closeAfterStartMin is null', () => {
    expect(getCheckInWindow(EVENING, 15, null)).toEqual({
      opensAt: '17:45',
      closesAt: '19:00',
    });
  });

  it('counts closeAfterStartMin from the start', () => {
    expect(getCheckInWindow(EVENING, 0, 10)).toEqual({
      opensAt: '18:00',
      closesAt: '18:10',
    });
  });
});

describe('suggestSlotTimes', () => {
  it('suggests 18:00 on a day with a free evening', () => {
    expect(
      suggestSlotTimes([{ startTime: '06:30', endTime: '07:30' }]),
    ).toEqual(EVENING);
  });

  it('suggests the hour after the last evening class', () => {
    expect(
      suggestSlotTimes([{ startTime: '19:15', endTime: '20:15' }, EVENING]),
    ).toEqual({ startTime: '20:15', endTime: '21:15' });
  });
});
