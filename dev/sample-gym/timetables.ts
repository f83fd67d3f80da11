import sortBy from 'lodash/sortBy';
import { WEEKDAYS } from '../../src/constants/time';
import type { CreateSlotRequest } from '../../src/types/api';

const DAY_START_TIME = '06:30';
const DAY_END_TIME = '21:00';

function buildSlots(
  title: string,
  startTime: string,
  endTime: string,
  weekdays: number[],
): CreateSlotRequest[] {
  return weekdays.map(weekday => ({ title, weekday, startTime, endTime }));
}

/** Seventeen classes a week, with the gym closed in between. */
export const CLASS_TIMETABLE: CreateSlotRequest[] = [
  ...buildSlots('Morning Gi', '06:30', '07:30', [1, 3]),
  ...buildSlots('Lunch No-Gi', '12:00', '13:00', [2, 4]),
  ...buildSlots('Kids BJJ', '17:00', '17:45', [1, 2, 3, 5]),
  ...buildSlots('Adults BJJ', '18:00', '19:00', [1, 3]),
  ...buildSlots('Basics', '18:00', '19:00', [2, 4]),
  ...buildSlots('Sparring', '19:15', '20:15', [1, 3]),
  ...buildSlots('Open Mat', '18:00', '20:00', [5]),
  ...buildSlots('Kids BJJ', '10:00', '10:45', [6]),
  ...buildSlots('No-Gi', '11:00', '12:30', [6]),
];

/** Check-in opens 15 minutes early, which already covers the breaks after these times. */
const SHORT_BREAK_START_TIMES = ['10:45', '17:45', '19:00'];

function buildDaytimeOpenMats(weekday: number): CreateSlotRequest[] {
  const classes = sortBy(
    CLASS_TIMETABLE.filter(slot => slot.weekday === weekday),
    slot => slot.startTime,
  );
  return [DAY_START_TIME, ...classes.map(slot => slot.endTime)]
    .map((startTime, index) => ({
      title: 'Open Mat',
      weekday,
      startTime,
      endTime: classes[index]?.startTime ?? DAY_END_TIME,
    }))
    .filter(
      ({ startTime, endTime }) =>
        startTime !== endTime &&
        (endTime === DAY_END_TIME ||
          !SHORT_BREAK_START_TIMES.includes(startTime)),
    );
}

/** Together with `CLASS_TIMETABLE`, these keep a check-in window open at any hour. */
export const OPEN_MAT_TIMETABLE: CreateSlotRequest[] = [
  ...WEEKDAYS.flatMap(buildDaytimeOpenMats),
  ...buildSlots('Night Open Mat', DAY_END_TIME, DAY_START_TIME, WEEKDAYS),
];
