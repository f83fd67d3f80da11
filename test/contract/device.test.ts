import axios from 'axios';
import { DAY_MS } from '../../src/constants/time';
import {
  checkInStudent,
  requestSync,
  undoCheckIn,
} from '../../src/redux/actions';
import {
  selectIsSignInRequired,
  selectOperations,
  selectStudentsById,
} from '../../src/redux/selectors';
import { createTestAdapters } from '../adapters';
import { signInDevice, startDevice, type TestDevice } from '../device';
import { TEST_NOW_MS } from '../builders';
import {
  type ContractGym,
  describeEachBackend,
  STARTING_CLASS_COUNT,
} from './backends';

describeEachBackend(getBackend => {
  let gym: ContractGym;
  let device: TestDevice;

  beforeEach(async () => {
    gym = await getBackend().createGym();
    const httpAdapter = axios.getAdapter('http');
    device = await startDevice(
      createTestAdapters({
        apiBaseUrl: getBackend().url,
        httpAdapter: config => httpAdapter({ ...config, proxy: false }),
      }),
    );
    await signInDevice(device, gym);
  });
  afterEach(() => device.stop());

  async function syncAndGetServerCount() {
    await device.dispatch(requestSync());
    expect(selectOperations(device.getState())).toEqual([]);
    return selectStudentsById(device.getState())[gym.studentId]
      ?.classesSinceLastAward;
  }

  it("counts the app's check-in", async () => {
    device.dispatch(checkInStudent(gym));

    expect(await syncAndGetServerCount()).toBe(STARTING_CLASS_COUNT + 1);
  });

  it("accepts the app's undo", async () => {
    device.dispatch(
      undoCheckIn(device.dispatch(checkInStudent(gym)).checkInId),
    );

    expect(await syncAndGetServerCount()).toBe(STARTING_CLASS_COUNT);
  });

  it('keeps the app signed in after 14 idle days', async () => {
    await getBackend().setTime(TEST_NOW_MS + 14 * DAY_MS);

    device.dispatch(checkInStudent(gym));

    expect(await syncAndGetServerCount()).toBe(STARTING_CLASS_COUNT + 1);
    expect(selectIsSignInRequired(device.getState())).toBe(false);
  });
});
