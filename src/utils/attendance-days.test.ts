import { buildCancellation, buildSlot, TEST_DATE } from '../../test/builders';
import { getDayPage, listCachedSessions } from './attendance-days';
import { getSessionId } from './class-windows';

describe('getDayPage', () => {
  it.each([
    ['2027-01-11', '2027-01-05', '2027-01-11'],
    ['2027-01-05', '2027-01-05', '2027-01-11'],
    ['2027-01-04', '2026-12-29', '2027-01-04'],
  ])('puts %s in the page from %s to %s', (date, from, to) => {
    expect(getDayPage(date, '2027-01-11')).toMatchObject({ from, to });
  });
});

describe('listCachedSessions', () => {
  const slot = buildSlot();
  const schedule = { slots: [slot], cancellations: [], sessions: [] };

  it("lists the day's slots by start time", () => {
    const slots = [
      slot,
      buildSlot({ title: 'Kids', startTime: '17:00' }),
      buildSlot({ weekday: 2 }),
    ];

    const sessions = listCachedSessions(TEST_DATE, { ...schedule, slots });

    expect(sessions.map(session => session.title)).toEqual([
      'Kids',
      'Adults BJJ',
    ]);
  });

  it('keeps the title of a stored session whose slot was renamed', () => {
    const stored = {
      ...slot,
      id: getSessionId(slot.id, TEST_DATE),
      slotId: slot.id,
      date: TEST_DATE,
      title: 'Old title',
      checkIns: [],
    };

    expect(
      listCachedSessions(TEST_DATE, { ...schedule, sessions: [stored] }),
    ).toMatchObject([{ title: 'Old title' }]);
  });

  it('marks a cancelled session', () => {
    const cancellations = [buildCancellation()];

    expect(
      listCachedSessions(TEST_DATE, { ...schedule, cancellations }),
    ).toMatchObject([{ cancelled: true }]);
  });
});
