import { createElement } from 'react';
import type {
  Adapters,
  DateTimePickerProps,
  GradientProps,
  PickedFile,
  SingleAppLockState,
} from '../src/adapters/types';
import { TEST_TIME_ZONE } from './builders';

// The stand-ins render host components by name, so that this file also loads without React Native.

function Gradient({ style, children }: GradientProps) {
  return createElement('View', { style }, children);
}

/** Set its value with `fireEvent.changeText(screen.getByTestId('date-time-picker'), '18:00')`. */
function DateTimePicker({
  accessibilityLabel,
  value,
  onChange,
}: DateTimePickerProps) {
  return createElement('TextInput', {
    testID: 'date-time-picker',
    accessibilityLabel,
    value,
    onChangeText: onChange,
  });
}

function createEmitter<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    listeners,
    subscribe(listener: (...args: Args) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args: Args) => listeners.forEach(listener => listener(...args)),
  };
}

export function createMemoryStore() {
  const store = {
    values: new Map<string, string>(),
    failsWrites: false,
    /** The key of every successful write, in order. */
    writtenKeys: [] as string[],
    getString: (key: string) => store.values.get(key),
    getAllKeys: () => [...store.values.keys()],
    set(key: string, value: string) {
      if (store.failsWrites) {
        throw new Error('failsWrites is set');
      }
      store.values.set(key, value);
      store.writtenKeys.push(key);
    },
    remove(key: string) {
      store.values.delete(key);
    },
  };
  return store;
}

function createSecureStore() {
  const store = {
    secret: null as string | null,
    failsReads: false,
    failsWrites: false,
    async read() {
      if (store.failsReads) {
        throw new Error('failsReads is set');
      }
      return store.secret;
    },
    async write(secret: string) {
      if (store.failsWrites) {
        throw new Error('failsWrites is set');
      }
      store.secret = secret;
    },
    async clear() {
      store.secret = null;
    },
  };
  return store;
}

function createSingleAppLock() {
  const lock = {
    platform: 'ios' as 'ios' | 'android',
    state: 'unlocked' as SingleAppLockState,
    hasDeviceOwner: false,
    isNavigationBarHidden: false,
    getState: async () => lock.state,
    isProvisioned: async () => lock.hasDeviceOwner,
    async start() {
      lock.state = lock.hasDeviceOwner ? 'locked' : 'pinned';
    },
    async stop() {
      lock.state = 'unlocked';
    },
    setNavigationBarHidden(isHidden: boolean) {
      lock.isNavigationBarHidden = isHidden;
    },
  };
  return lock;
}

function createDefaultAdapters() {
  const link = createEmitter<[boolean]>();
  const foreground = createEmitter<[]>();
  const push = createEmitter<[]>();
  const keepAwake = {
    activationCount: 0,
    activate() {
      keepAwake.activationCount += 1;
    },
  };
  const splashScreen = {
    isHidden: false,
    async hide() {
      splashScreen.isHidden = true;
    },
  };
  const filePicker = {
    /** What the picker returns; null is a cancellation. */
    file: null as PickedFile | null,
    pickSpreadsheet: async () => filePicker.file,
  };
  const fileSharer = {
    sharedFiles: [] as { fileName: string; bytes: ArrayBuffer }[],
    async shareCsv(fileName: string, bytes: ArrayBuffer) {
      fileSharer.sharedFiles.push({ fileName, bytes });
    },
  };

  return {
    apiBaseUrl: 'https://api.test',
    hasNativeAnimationDriver: true,
    httpAdapter: async () => {
      throw new Error('Pass server.createHttpAdapter() as httpAdapter');
    },
    storage: {
      cache: createMemoryStore(),
      queue: createMemoryStore(),
      device: createMemoryStore(),
    },
    secureStore: createSecureStore(),
    connectivity: { subscribe: link.subscribe, setConnected: link.emit },
    appLifecycle: {
      subscribeToForeground: foreground.subscribe,
      enterForeground: foreground.emit,
    },
    pushGateway: {
      register: async () => {},
      onMessage: push.subscribe,
      sendMessage: push.emit,
    },
    deviceInfo: {
      getDeviceId: async () => 'test-device',
      getDeviceName: async () => 'Front desk tablet',
      getAppVersion: () => '1.0.0',
    },
    localization: {
      getLanguageTags: () => ['en-US'],
      getTimeZone: () => TEST_TIME_ZONE,
      uses24HourClock: (): boolean => true,
    },
    keepAwake,
    splashScreen,
    singleAppLock: createSingleAppLock(),
    filePicker,
    fileSharer,
    Gradient,
    DateTimePicker,
    getListenerCount: () =>
      link.listeners.size + foreground.listeners.size + push.listeners.size,
  };
}

export type TestAdapters = Adapters &
  Omit<ReturnType<typeof createDefaultAdapters>, 'httpAdapter'>;

/** In-memory adapters. An overridden adapter has only the switches that the caller gave it. */
export function createTestAdapters(
  overrides: Partial<Adapters> = {},
): TestAdapters {
  return Object.assign(createDefaultAdapters(), overrides);
}
