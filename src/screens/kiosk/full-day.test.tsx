import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { buildSlot, buildStudent, TEST_DATE } from '../../../test/builders';
import { createGymServer, installFakeClock } from '../../../test/kiosk-fixture';
import { advanceAppTime, renderApp } from '../../../test/render-app';
import { MINUTE_MS } from '../../constants/time';

const DAY_START_MS = Date.parse(`${TEST_DATE}T09:00:00-05:00`);
const CLASS_COUNT = 12;
const CLASS_INTERVAL_MIN = 80;
/** The data layer's all-day test has the volume; this one has the screens. */
const TAPS_PER_CLASS = 10;
const TAP_INTERVAL_MS = 15_000;

function formatMinuteOfDay(minute: number) {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

/** Monday 09:15 to Tuesday 00:55. The last class spans midnight. */
const slots = range(CLASS_COUNT).map(index => {
  const startMinute = 9 * 60 + 15 + index * CLASS_INTERVAL_MIN;
  return buildSlot({
    title: `Class ${index}`,
    startTime: formatMinuteOfDay(startMinute),
    endTime: formatMinuteOfDay(startMinute + 60),
  });
});
const students = range(TAPS_PER_CLASS).map(index =>
  buildStudent({ displayName: `Student ${100 + index}` }),
);

installFakeClock();

it('ends a 16-hour day with every check-in on the server and nothing accumulated', async () => {
  jest.setSystemTime(DAY_START_MS);
  const { server, adapters } = await renderApp({
    server: createGymServer({ slots, students }),
  });
  const measureResources = () => ({
    timerCount: jest.getTimerCount(),
    listenerCount: adapters.getListenerCount(),
    storedKeyCount: Object.values(adapters.storage).flatMap(store =>
      store.getAllKeys(),
    ).length,
    mountedScreenCount: screen.UNSAFE_root.findAll(
      node => node.type === 'RNSScreen',
    ).length,
  });
  const resourcesAfterEachClass = [];

  for (const classIndex of range(CLASS_COUNT)) {
    // The network is down for every third class, and the access token expires before every fourth.
    server.switches.isOffline = classIndex % 3 === 1;
    if (classIndex % 4 === 3) {
      server.expireAccessTokens();
    }
    for (const tile of screen.getAllByTestId('student-tile')) {
      fireEvent.press(tile);
      await advanceAppTime(TAP_INTERVAL_MS);
    }
    server.switches.isOffline = false;
    await advanceAppTime(
      DAY_START_MS +
        (classIndex + 1) * CLASS_INTERVAL_MIN * MINUTE_MS -
        Date.now(),
    );
    resourcesAfterEachClass.push(measureResources());
  }

  expect(server.listActiveCheckIns()).toHaveLength(
    CLASS_COUNT * TAPS_PER_CLASS,
  );
  const [firstResources, ...laterResources] = resourcesAfterEachClass;
  expect(firstResources.mountedScreenCount).toBe(1);
  for (const [name, firstCount] of Object.entries(firstResources)) {
    const largestCount = Math.max(
      ...laterResources.map(resources => resources[name]),
    );
    expect({ name, growth: Math.max(0, largestCount - firstCount) }).toEqual({
      name,
      growth: 0,
    });
  }
}, 180_000);
