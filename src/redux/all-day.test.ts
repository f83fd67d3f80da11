import times from 'lodash/times';
import {
  buildSlot,
  buildStudent,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../test/builders';
import {
  advanceTime,
  createGymServer,
  installFakeClock,
  startKiosk,
  type Kiosk,
} from '../../test/kiosk-fixture';
import { MINUTE_MS } from '../constants/time';
import { getScheduleState } from '../utils/class-windows';
import {
  getGymDate,
  getGymInstantMs,
  getGymTime,
  getWeekday,
} from '../utils/gym-time';
import { selectOperations } from './selectors';

installFakeClock();

const CLASS_COUNT = 12;
const CLASS_INTERVAL_MS = 80 * MINUTE_MS;
const TAP_INTERVAL_MS = 10_000;
/** The last class starts at 00:40 on the next day. */
const FIRST_START_MS = getGymInstantMs(TEST_DATE, '10:00', TEST_TIME_ZONE);

const students = times(84, () => buildStudent());
const slots = times(CLASS_COUNT, index => {
  const startMs = FIRST_START_MS + index * CLASS_INTERVAL_MS;
  return buildSlot({
    weekday: getWeekday(getGymDate(startMs, TEST_TIME_ZONE)),
    startTime: getGymTime(startMs, TEST_TIME_ZONE),
    endTime: getGymTime(startMs + 60 * MINUTE_MS, TEST_TIME_ZONE),
  });
});

function measureResources({ adapters, getState }: Kiosk) {
  return {
    timerCount: jest.getTimerCount(),
    listenerCount: adapters.getListenerCount(),
    operationCount: selectOperations(getState()).length,
    storedKeys: Object.values(adapters.storage)
      .flatMap(store => store.getAllKeys())
      .sort(),
  };
}

async function runClass(kiosk: Kiosk) {
  const [openClass] = getScheduleState({
    slots,
    cancellations: [],
    timeZone: TEST_TIME_ZONE,
    nowMs: Date.now(),
  }).openClasses;
  for (const student of students) {
    kiosk.checkIn(student, openClass!.sessionId);
    await advanceTime(TAP_INTERVAL_MS);
  }
  kiosk.network.isOffline = false;
  await advanceTime(CLASS_INTERVAL_MS - students.length * TAP_INTERVAL_MS);
}

it('delivers every check-in of a 16-hour day with outages, and holds no more resources at its end', async () => {
  jest.setSystemTime(FIRST_START_MS);
  const kiosk = await startKiosk(createGymServer({ slots, students }));
  await advanceTime(1000);
  const initialResources = measureResources(kiosk);

  for (let classIndex = 0; classIndex < CLASS_COUNT; classIndex += 1) {
    kiosk.network.isOffline = classIndex % 4 === 1;
    kiosk.server.expireAccessTokens();
    await runClass(kiosk);
  }

  expect(kiosk.server.listActiveCheckIns()).toHaveLength(
    CLASS_COUNT * students.length,
  );
  expect(measureResources(kiosk)).toEqual(initialResources);
});
