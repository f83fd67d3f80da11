import {
  buildHeatmapWeeks,
  listMonthLabels,
  summarizeAttendance,
} from './attendance-heatmap';

/** From a Monday to a Wednesday. */
const EMPTY_PERIOD = { from: '2026-07-13', to: '2027-01-13', days: [] };

describe('buildHeatmapWeeks', () => {
  it('ends the last week at the end of the period', () => {
    const weeks = buildHeatmapWeeks(EMPTY_PERIOD);

    expect(weeks.map(week => week.length)).toEqual([...Array(26).fill(7), 3]);
  });

  it('puts a count in the column of its week and the row of its weekday', () => {
    const saturday = { date: '2026-07-25', checkInCount: 2 };

    const weeks = buildHeatmapWeeks({ ...EMPTY_PERIOD, days: [saturday] });

    expect(weeks[1]?.[5]).toEqual(saturday);
  });
});

describe('listMonthLabels', () => {
  it('labels the week in which each month starts', () => {
    expect(listMonthLabels(buildHeatmapWeeks(EMPTY_PERIOD))).toEqual([
      { weekIndex: 2, date: '2026-08-01' },
      { weekIndex: 7, date: '2026-09-01' },
      { weekIndex: 11, date: '2026-10-01' },
      { weekIndex: 15, date: '2026-11-01' },
      { weekIndex: 20, date: '2026-12-01' },
      { weekIndex: 24, date: '2027-01-01' },
    ]);
  });

  it('leaves out a month that starts in the last week', () => {
    const weeks = buildHeatmapWeeks({
      from: '2026-12-07',
      to: '2027-01-02',
      days: [],
    });

    expect(listMonthLabels(weeks)).toEqual([]);
  });
});

describe('summarizeAttendance', () => {
  const fourWeeks = {
    from: '2026-12-14',
    to: '2027-01-10',
    days: [
      { date: '2027-01-04', checkInCount: 2 },
      { date: '2027-01-08', checkInCount: 4 },
    ],
  };

  it('averages over the whole period for a student who joined before it', () => {
    expect(summarizeAttendance(fourWeeks, '2025-03-01')).toEqual({
      classCount: 6,
      classesPerWeek: 1.5,
    });
  });

  it('averages over the weeks since a newcomer joined', () => {
    expect(summarizeAttendance(fourWeeks, '2026-12-28').classesPerWeek).toBe(3);
  });

  it('does not extrapolate from less than a week', () => {
    const period = {
      ...fourWeeks,
      days: [{ date: '2027-01-10', checkInCount: 1 }],
    };

    expect(summarizeAttendance(period, '2027-01-10').classesPerWeek).toBe(1);
  });
});
