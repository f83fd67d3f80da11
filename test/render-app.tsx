import { act, render, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../App';
import type { Adapters } from '../src/adapters/types';
import { createTestAdapters, type TestAdapters } from './adapters';
import { storeSession } from './device';
import { advanceTime, createGymServer } from './kiosk-fixture';
import type { InMemoryServer } from './server';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

interface RenderOptions {
  server?: InMemoryServer;
  window?: typeof PHONE_WINDOW;
  adapterOverrides?: Partial<Adapters>;
  /** False starts on a device that was never signed in. */
  isSignedIn?: boolean;
}

/** Advances the fake clock, and renders whatever that causes. */
export async function advanceAppTime(durationMs = 0) {
  await act(() => advanceTime(durationMs));
}

export function resizeWindow(window: typeof PHONE_WINDOW, fontScale = 1) {
  const metrics = { ...window, scale: 2, fontScale };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Starts the app on `adapters` as they are, as a launch does. */
export async function launchApp(adapters: TestAdapters) {
  const { width, height } = Dimensions.get('window');
  const initialMetrics = {
    frame: { x: 0, y: 0, width, height },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  };
  render(<App adapters={adapters} initialMetrics={initialMetrics} />);
  await advanceAppTime();
}

/** Renders the whole app against the in-memory server. The test file calls `installFakeClock` first. */
export async function renderApp({
  server = createGymServer(),
  window = TABLET_WINDOW,
  adapterOverrides,
  isSignedIn = true,
}: RenderOptions = {}) {
  const adapters = createTestAdapters({
    httpAdapter: server.createHttpAdapter(),
    ...adapterOverrides,
  });
  if (isSignedIn) {
    await storeSession(adapters);
  }
  resizeWindow(window);
  await launchApp(adapters);
  return { server, adapters, user: userEvent.setup() };
}
