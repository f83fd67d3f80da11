import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

const REACT_NATIVE_CLI_PATH = path.join(
  path.dirname(require.resolve('react-native/package.json')),
  'cli.js',
);

/** Resolves to the standard output, and rejects on a non-zero exit code. */
export async function runProgram(
  programPath: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, args, {
    cwd: PROJECT_DIRECTORY,
  });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runProgram(process.execPath, [REACT_NATIVE_CLI_PATH, ...args]);
}
