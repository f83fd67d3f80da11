import type { Adapters } from '../src/adapters/types';
import { signIn, signInToGym } from '../src/redux/actions';
import { createRuntime } from '../src/redux/store';
import { TEST_GYM_ID } from './builders';
import { TEST_CREDENTIALS } from './server';

/** Starts the app's data layer, with no user interface, and waits until it has restored its state. */
export async function startDevice(adapters: Adapters) {
  const { store, persistor, start } = createRuntime(adapters);
  const stop = start();
  await new Promise<void>(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (store.getState().auth.status !== 'restoring') {
        unsubscribe();
        resolve();
      }
    });
  });
  return {
    dispatch: store.dispatch,
    getState: store.getState,
    store,
    persistor,
    stop,
  };
}

export type TestDevice = Awaited<ReturnType<typeof startDevice>>;

export interface SignInOptions {
  credentials?: typeof TEST_CREDENTIALS;
  gymId?: string;
}

export async function signInDevice(
  device: TestDevice,
  { credentials = TEST_CREDENTIALS, gymId = TEST_GYM_ID }: SignInOptions = {},
) {
  await device.dispatch(signIn(credentials));
  await device.dispatch(signInToGym(gymId));
}

/** Leaves a session and a cached snapshot in `adapters`, as on a device that was signed in earlier. */
export async function storeSession(
  adapters: Adapters,
  options?: SignInOptions,
) {
  const device = await startDevice(adapters);
  await signInDevice(device, options);
  await device.persistor.flush();
  device.stop();
}
