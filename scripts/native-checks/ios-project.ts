import assert from 'node:assert/strict';
import { it } from 'node:test';
import plist from 'plist';
import { z } from 'zod';
import {
  APP_VERSION,
  LANGUAGE_TAGS,
  listFontFileNames,
  readText,
} from './project-files';

export function describeIosProject(): void {
  const infoPlist = z
    .record(z.string(), z.unknown())
    .parse(plist.parse(readText('ios/BowIn/Info.plist')));
  const xcodeProject = readText('ios/BowIn.xcodeproj/project.pbxproj');

  it('asks for local network access only', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
  });

  it('allows cleartext HTTP on the local network only', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('supports every orientation', () => {
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('lets React Native hide the status bar', () => {
    assert.equal(infoPlist.UIViewControllerBasedStatusBarAppearance, false);
  });

  it('declares the supported languages', () => {
    assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGE_TAGS);
  });

  it('registers each font', () => {
    assert.deepEqual(infoPlist.UIAppFonts, listFontFileNames());
  });

  it('bundles the fonts and the launch screen', () => {
    const launchScreenFileName = `${infoPlist.UILaunchStoryboardName}.storyboard`;

    for (const fileName of [...listFontFileNames(), launchScreenFileName]) {
      assert.ok(
        xcodeProject.includes(`/* ${fileName} in Resources */,`),
        `${fileName} is not in the Resources build phase`,
      );
    }
  });

  it('has the version in package.json', () => {
    const versions = [
      ...xcodeProject.matchAll(/MARKETING_VERSION = (.+);/g),
    ].map(match => match[1]);

    assert.deepEqual(new Set(versions), new Set([APP_VERSION]));
  });
}
