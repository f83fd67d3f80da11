import once from 'lodash/once';
import { z } from 'zod';
import { runReactNativeCli } from '../react-native-cli';

const librarySchema = z.object({
  name: z.string(),
  platforms: z.object({
    ios: z.object({ podspecPath: z.string() }).nullable(),
    android: z.object({ sourceDir: z.string() }).nullable(),
  }),
});

const configSchema = z.object({
  dependencies: z.record(z.string(), librarySchema),
});

export type NativeLibrary = z.infer<typeof librarySchema>;

/** The libraries that Gradle and CocoaPods receive from `react-native config`. */
export const listNativeLibraries = once(async (): Promise<NativeLibrary[]> => {
  const output = await runReactNativeCli(['config']);
  return Object.values(configSchema.parse(JSON.parse(output)).dependencies);
});
