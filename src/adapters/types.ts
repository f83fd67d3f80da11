import type { AxiosAdapter } from 'axios';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** Synchronous storage. `set` throws when the value was not stored. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** Separate stores, so that clearing the cache can never touch the queue. */
export interface Storage {
  cache: KeyValueStore;
  queue: KeyValueStore;
  device: KeyValueStore;
}

/** Holds one secret. `read` resolves to null when it is absent, and rejects when the read fails. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Reports the link state, which does not imply that the server is reachable. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface DeviceInfo {
  getDeviceId(): Promise<string>;
  getDeviceName(): Promise<string>;
  getAppVersion(): string;
}

export interface Localization {
  /** BCP 47 tags in the order of the user's preference. */
  getLanguageTags(): string[];
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface KeepAwake {
  activate(): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

/** `pinned` is Android screen pinning, which a user can leave; `locked` is Guided Access or lock task mode. */
export type SingleAppLockState = 'unlocked' | 'pinned' | 'locked';

export interface SingleAppLock {
  platform: 'ios' | 'android';
  getState(): Promise<SingleAppLockState>;
  /** True on an Android device whose device owner allows lock task mode for this app. */
  isProvisioned(): Promise<boolean>;
  /** Android only. Starts lock task mode, or screen pinning when the device is not provisioned. */
  start(): Promise<void>;
  /** Android only. */
  stop(): Promise<void>;
  /** Android only. The status bar is controlled through `StatusBar` on both platforms. */
  setNavigationBarHidden(isHidden: boolean): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  readBytes(): Promise<ArrayBuffer>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface FileSharer {
  /** Opens the system share sheet, and also resolves when the user cancels. */
  shareCsv(fileName: string, bytes: ArrayBuffer): Promise<void>;
}

export interface PushGateway {
  register(): Promise<void>;
  onMessage(listener: () => void): Unsubscribe;
}

export interface GradientProps {
  /** From top to bottom. */
  colors: string[];
  /** One value from 0 to 1 for each colour. */
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DateTimePickerProps {
  mode: 'time' | 'date';
  /** `HH:mm` in time mode and `yyyy-MM-dd` in date mode, with no time zone. */
  value: string;
  /** `yyyy-MM-dd`; date mode only. */
  maximumDate?: string;
  accessibilityLabel: string;
  uses24HourClock: boolean;
  languageTag: string;
  colorScheme: 'dark' | 'light';
  onChange(value: string): void;
  /** Called when a picker that is its own dialog (Android) has closed. */
  onClose(): void;
}

/** Everything that the app needs from its platform. Each entry point supplies one set. */
export interface Adapters {
  apiBaseUrl: string;
  /** Replaces the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  /** The value for `Animated`'s `useNativeDriver`. */
  hasNativeAnimationDriver: boolean;
  storage: Storage;
  secureStore: SecureStore;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  deviceInfo: DeviceInfo;
  localization: Localization;
  keepAwake: KeepAwake;
  splashScreen: SplashScreen;
  singleAppLock: SingleAppLock;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  /** No push service is in use, so the phone entry point supplies none. */
  pushGateway?: PushGateway;
  Gradient: ComponentType<GradientProps>;
  /** Mounted while the picker is open: inline on iOS, a dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
