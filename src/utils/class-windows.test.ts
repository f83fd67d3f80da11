import {
  buildCancellation,
  buildSlot,
  TEST_TIME_ZONE,
} from '../../test/builders';
import { getScheduleState, type ScheduleInput } from './class-windows';

const MONDAY_SLOT = buildSlot({
  weekday: 1,
  startTime: '18:00',
  endTime: '19:00',
});

function getStateAt(instant: string, input: Partial<ScheduleInput> = {}) {
  return getScheduleState({
    slots: [MONDAY_SLOT],
    cancellations: [],
    timeZone: TEST_TIME_ZONE,
    nowMs: Date.parse(instant),
    ...input,
  });
}

describe('the check-in window', () => {
  it.each([
    ['17:44:59', 0],
    ['17:45:00', 1],
    ['18:59:59', 1],
    ['19:00:00', 0],
  ])(
    'of an 18:00–19:00 class at %s has %i open classes',
    (time, expectedCount) => {
      expect(getStateAt(`2027-01-11T${time}-05:00`).openClasses).toHaveLength(
        expectedCount,
      );
    },
  );

  it('follows the offsets of its slot', () => {
    const slots = [buildSlot({ openBeforeMin: 60, closeAfterStartMin: 10 })];

    expect(
      getStateAt('2027-01-11T17:00:00-05:00', { slots }).openClasses,
    ).toMatchObject([
      {
        opensAtMs: Date.parse('2027-01-11T17:00:00-05:00'),
        closesAtMs: Date.parse('2027-01-11T18:10:00-05:00'),
      },
    ]);
  });

  it('puts the earlier start first when two overlap', () => {
    const kidsSlot = buildSlot({
      title: 'Kids BJJ',
      startTime: '17:00',
      endTime: '18:00',
    });

    const { openClasses } = getStateAt('2027-01-11T17:50:00-05:00', {
      slots: [MONDAY_SLOT, kidsSlot],
    });

    expect(openClasses.map(({ title }) => title)).toEqual([
      'Kids BJJ',
      'Adults BJJ',
    ]);
  });

  it('is closed in New York while a tablet set to Halifax reads 17:50', () => {
    expect(getStateAt('2027-01-11T17:50:00-04:00').openClasses).toEqual([]);
  });

  it("has Monday's session in Los Angeles while UTC is on Tuesday", () => {
    const { openClasses } = getStateAt('2027-01-12T02:00:00Z', {
      timeZone: 'America/Los_Angeles',
    });

    expect(openClasses).toMatchObject([
      { sessionId: `${MONDAY_SLOT.id}_2027-01-11` },
    ]);
  });

  it('opens at 09:45 local time in Chicago on the day the clocks change', () => {
    const slots = [
      buildSlot({ weekday: 7, startTime: '10:00', endTime: '11:00' }),
    ];

    const { nextClass } = getStateAt('2027-03-13T20:00:00-06:00', {
      slots,
      timeZone: 'America/Chicago',
    });

    expect(nextClass?.opensAtMs).toBe(Date.parse('2027-03-14T09:45:00-05:00'));
  });

  it("keeps Friday's session at 00:10 for a class from 23:00 to 00:30", () => {
    const slots = [
      buildSlot({ weekday: 5, startTime: '23:00', endTime: '00:30' }),
    ];

    expect(
      getStateAt('2027-01-16T00:10:00-05:00', { slots }).openClasses,
    ).toMatchObject([{ date: '2027-01-15' }]);
  });

  it("opens on Sunday night for Monday's 00:05 class", () => {
    const slots = [
      buildSlot({ weekday: 1, startTime: '00:05', endTime: '01:00' }),
    ];

    expect(
      getStateAt('2027-01-10T23:55:00-05:00', { slots }).openClasses,
    ).toMatchObject([{ date: '2027-01-11' }]);
  });
});

describe('a cancellation', () => {
  const cancellations = [buildCancellation({ slotId: MONDAY_SLOT.id })];

  it('closes the slot on its date', () => {
    expect(
      getStateAt('2027-01-11T18:00:00-05:00', { cancellations }).openClasses,
    ).toEqual([]);
  });

  it('leaves the slot open a week later', () => {
    expect(
      getStateAt('2027-01-18T18:00:00-05:00', { cancellations }).openClasses,
    ).toHaveLength(1);
  });

  it('leaves another slot open on that date', () => {
    const slots = [buildSlot()];

    expect(
      getStateAt('2027-01-11T18:00:00-05:00', { slots, cancellations })
        .openClasses,
    ).toHaveLength(1);
  });
});

describe('the next class', () => {
  it("is next week's while the only slot is open", () => {
    expect(getStateAt('2027-01-11T18:00:00-05:00').nextClass?.date).toBe(
      '2027-01-18',
    );
  });

  it('is the earliest across the end of the week', () => {
    const slots = [buildSlot({ weekday: 6 }), MONDAY_SLOT];

    expect(
      getStateAt('2027-01-17T12:00:00-05:00', { slots }).nextClass?.date,
    ).toBe('2027-01-18');
  });

  it('is found after consecutive long holidays', () => {
    const cancellations = [
      buildCancellation({ startDate: '2027-03-01', endDate: '2027-08-30' }),
      buildCancellation({ startDate: '2027-01-01', endDate: '2027-02-28' }),
    ];

    expect(
      getStateAt('2027-01-11T12:00:00-05:00', { cancellations }).nextClass
        ?.date,
    ).toBe('2027-09-06');
  });

  it('is absent when every class is cancelled indefinitely', () => {
    const cancellations = [buildCancellation({ endDate: '9999-12-31' })];

    expect(
      getStateAt('2027-01-11T12:00:00-05:00', { cancellations }).nextClass,
    ).toBeNull();
  });

  it('is absent when there are no slots', () => {
    expect(getStateAt('2027-01-11T12:00:00-05:00', { slots: [] })).toEqual({
      openClasses: [],
      nextClass: null,
    });
  });
});

describe('back-to-back classes', () => {
  it.each([
    ['17:44:59', []],
    ['17:45:00', ['18:00']],
    ['18:44:59', ['18:00']],
    ['18:45:00', ['18:00', '19:00']],
    ['18:59:59', ['18:00', '19:00']],
    ['19:00:00', ['19:00']],
    ['19:59:59', ['19:00']],
    ['20:00:00', []],
  ])('that are open at %s start at %j', (time, expectedStartTimes) => {
    const slots = [
      MONDAY_SLOT,
      buildSlot({ startTime: '19:00', endTime: '20:00' }),
    ];

    const { openClasses } = getStateAt(`2027-01-11T${time}-05:00`, { slots });

    expect(openClasses.map(({ startTime }) => startTime)).toEqual(
      expectedStartTimes,
    );
  });
});
