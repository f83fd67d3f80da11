import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { before, it } from 'node:test';
import { BUILD_DIRECTORY, runReactNativeCli } from '../react-native-cli';
import { listNativeLibraries } from './autolinking';
import { readText } from './project-files';

const CODEGEN_DIRECTORY = path.join(BUILD_DIRECTORY, 'codegen');
const ANDROID_CODEGEN_DIRECTORY = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen`;
const IOS_CODEGEN_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;
const MODULE_DIRECTORY = 'modules/single-app-lock';

/** Returns the sorted first capture groups of `pattern`, of which there must be at least one. */
function findMethodNames(filePath: string, pattern: RegExp): string[] {
  const matches = [...readText(filePath).matchAll(pattern)];
  assert.ok(matches.length > 0, `${filePath} has no match for ${pattern}`);
  return matches.map(match => String(match[1])).sort();
}

export function describeLinking(): void {
  before(async () => {
    await rm(CODEGEN_DIRECTORY, { recursive: true, force: true });
    await runReactNativeCli([
      'codegen',
      '--platform=all',
      `--outputPath=${CODEGEN_DIRECTORY}`,
    ]);
  });

  it('autolinks the single-app-lock module', async () => {
    const libraries = await listNativeLibraries();

    assert.ok(libraries.some(({ name }) => name === 'single-app-lock'));
  });

  it('autolinks every native library on both platforms', async () => {
    for (const { name, platforms } of await listNativeLibraries()) {
      assert.ok(platforms.ios, `${name} has no podspec`);
      assert.ok(platforms.android, `${name} has no Android project`);
    }
  });

  it('implements the generated Android methods', () => {
    const expectedNames = findMethodNames(
      `${ANDROID_CODEGEN_DIRECTORY}/java/com/facebook/fbreact/specs/NativeSingleAppLockSpec.java`,
      /public abstract \w+ (\w+)\(/g,
    );
    const actualNames = findMethodNames(
      `${MODULE_DIRECTORY}/android/src/main/java/app/bowin/singleapplock/SingleAppLockModule.kt`,
      /override fun (\w+)\(/g,
    );

    assert.deepEqual(actualNames, expectedNames);
  });

  it('implements the generated iOS methods', () => {
    const methodPattern = /^- \(void\)(?!setEventEmitterCallback)(\w+)/gm;
    const expectedNames = findMethodNames(
      `${IOS_CODEGEN_DIRECTORY}/SingleAppLockSpec/SingleAppLockSpec.h`,
      methodPattern,
    );
    const actualNames = findMethodNames(
      `${MODULE_DIRECTORY}/ios/SingleAppLockModule.mm`,
      methodPattern,
    );

    assert.deepEqual(actualNames, expectedNames);
  });

  it('registers the iOS class as the provider of SingleAppLock', () => {
    assert.match(
      readText(`${IOS_CODEGEN_DIRECTORY}/RCTModuleProviders.mm`),
      /@"SingleAppLock": @"SingleAppLockModule"/,
    );
  });
}
