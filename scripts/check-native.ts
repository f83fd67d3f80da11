import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { describe, it } from 'node:test';
import which from 'which';
import { describeAndroidProject } from './native-checks/android-project';
import { describeIosProject } from './native-checks/ios-project';
import { describeLinking } from './native-checks/linking';
import { PROJECT_DIRECTORY } from './react-native-cli';

const KOTLIN_SOURCES = [
  'android/app/src/**/*.kt',
  'modules/*/android/src/**/*.kt',
];

// These checks need neither Xcode nor the Android SDK, and compile no native code.
describe('linking', describeLinking);
describe('Android project', describeAndroidProject);
describe('iOS project', describeIosProject);

const hasKtlint = which.sync('ktlint', { nothrow: true }) !== null;

describe('Kotlin sources', () => {
  it('pass ktlint', { skip: !hasKtlint && 'ktlint is not on PATH' }, () => {
    const { status, stdout, stderr } = spawnSync('ktlint', KOTLIN_SOURCES, {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    });

    assert.equal(status, 0, stdout + stderr);
  });
});
