import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import {
  BUILD_DIRECTORY,
  PROJECT_DIRECTORY,
  runProgram,
  runReactNativeCli,
} from './react-native-cli';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  /** Relative to the project directory. */
  modulePaths: string[];
  bytecodeSizeBytes: number;
}

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function getHermescPath(): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return require.resolve(hermescPath);
}

async function readModulePaths(sourceMapPath: string): Promise<string[]> {
  const { sources } = sourceMapSchema.parse(
    JSON.parse(await readFile(sourceMapPath, 'utf8')),
  );
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

/** Builds into build/<platform>, with the options that the Android release build uses. */
export async function buildReleaseBundle(
  platform: Platform,
): Promise<ReleaseBundle> {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await mkdir(outputDirectory, { recursive: true });

  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await runProgram(getHermescPath(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    modulePaths: await readModulePaths(sourceMapPath),
    bytecodeSizeBytes: (await stat(bytecodePath)).size,
  };
}

/** Resolves to the size in bytes of a new release build's Hermes bytecode. */
export async function measureBytecodeSize(platform: Platform): Promise<number> {
  const { bytecodeSizeBytes } = await buildReleaseBundle(platform);
  return bytecodeSizeBytes;
}
