import range from 'lodash/range';
import { OPEN_MAT_TIMETABLE } from '../dev/sample-gym/timetables';
import {
  startThrowawayServer,
  type ServerProcess,
} from '../dev/server/start-server';
import { addTestLogins, describeTestLogins } from '../dev/test-logins';
import { MINUTE_MS } from '../src/constants/time';
import { getScheduleState } from '../src/utils/class-windows';
import { expect, GYM_TIME_ZONE, test, TODAY } from './support';

const MINUTES_PER_WEEK = 7 * 24 * 60;

test.describe('the test logins', { tag: '@tablet' }, () => {
  let newServer: ServerProcess;
  test.beforeEach(async () => {
    newServer = await startThrowawayServer();
  });
  test.afterEach(() => newServer.stop());

  test('are added to a database with no accounts', async () => {
    await addTestLogins(newServer);

    expect(await describeTestLogins(newServer)).toContainEqual(
      expect.stringContaining('sample@example.com'),
    );
  });

  test('are not added to a database that has an account', async () => {
    await newServer.createOwner();

    await addTestLogins(newServer);

    expect(await describeTestLogins(newServer)).toEqual([]);
  });
});

test(
  'the sample timetable with its open mats has a class open all week',
  { tag: '@tablet' },
  async ({ sampleGym }) => {
    await Promise.all(OPEN_MAT_TIMETABLE.map(slot => sampleGym.addSlot(slot)));
    const { slots } = await sampleGym.getSnapshot();

    const closedMinutes = range(0, MINUTES_PER_WEEK, 5).filter(
      minute =>
        getScheduleState({
          slots,
          cancellations: [],
          timeZone: GYM_TIME_ZONE,
          nowMs: Date.parse(TODAY) + minute * MINUTE_MS,
        }).openClasses.length === 0,
    );

    expect(closedMinutes).toEqual([]);
  },
);
