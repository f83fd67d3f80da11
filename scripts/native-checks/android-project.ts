import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { it } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import difference from 'lodash/difference';
import { z } from 'zod';
import { listNativeLibraries } from './autolinking';
import {
  APP_VERSION,
  FONT_DIRECTORY,
  LANGUAGE_TAGS,
  listFontFileNames,
  readBytes,
  readText,
} from './project-files';

const MAIN_DIRECTORY = 'android/app/src/main';
const APP_MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const MODULE_MANIFEST_PATH =
  'modules/single-app-lock/android/src/main/AndroidManifest.xml';
const GRADLE_FILE_PATH = 'android/app/build.gradle';

/** Android grants these at installation, with no prompt. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
];

const elementSchema = z.record(z.string(), z.unknown());
type XmlElement = z.infer<typeof elementSchema>;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** `elementPath` lists tag names from the root, such as `manifest/application`. */
function findElements(filePath: string, elementPath: string): XmlElement[] {
  const isValidated = true;
  let elements = [
    elementSchema.parse(xmlParser.parse(readText(filePath), isValidated)),
  ];
  for (const tagName of elementPath.split('/')) {
    elements = elements.flatMap(element =>
      z.array(elementSchema).parse(element[tagName] ?? []),
    );
  }
  return elements;
}

function getName(element: XmlElement): string {
  return z.string().parse(element['android:name']);
}

/** Covers the app and the npm libraries, but not the Maven artifacts that they depend on. */
async function listMergedPermissions(): Promise<string[]> {
  const libraryManifestPaths = (await listNativeLibraries())
    .map(
      ({ platforms }) =>
        `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`,
    )
    .filter(manifestPath => existsSync(manifestPath));
  const permissions = [APP_MANIFEST_PATH, ...libraryManifestPaths].flatMap(
    manifestPath => findElements(manifestPath, 'manifest/uses-permission'),
  );
  const removedPermissions = permissions.filter(
    permission => permission['tools:node'] === 'remove',
  );
  return difference(
    [...new Set(permissions.map(getName))],
    removedPermissions.map(getName),
  ).sort();
}

export function describeAndroidProject(): void {
  const [application] = findElements(APP_MANIFEST_PATH, 'manifest/application');
  const [mainActivity] = findElements(
    APP_MANIFEST_PATH,
    'manifest/application/activity',
  );

  it('requests network permissions only', async () => {
    assert.deepEqual(await listMergedPermissions(), EXPECTED_PERMISSIONS);
  });

  it('excludes its data from backups and device transfers', () => {
    assert.equal(application?.['android:allowBackup'], 'false');
    assert.equal(
      application['android:dataExtractionRules'],
      '@xml/data_extraction_rules',
    );
  });

  it('enters lock task mode only when allowlisted', () => {
    assert.equal(mainActivity?.['android:lockTaskMode'], 'if_whitelisted');
  });

  it('keeps the activity through rotation and resizing', () => {
    const handledChanges = String(mainActivity?.['android:configChanges']);
    const unhandledChanges = difference(
      ['orientation', 'screenLayout', 'screenSize', 'smallestScreenSize'],
      handledChanges.split('|'),
    );

    assert.deepEqual(unhandledChanges, []);
  });

  it('ships the home activity disabled', () => {
    const [homeActivity] = findElements(
      MODULE_MANIFEST_PATH,
      'manifest/application/activity',
    );

    assert.equal(homeActivity?.['android:enabled'], 'false');
  });

  it('lets only the system call the device-admin receiver', () => {
    const [receiver] = findElements(
      MODULE_MANIFEST_PATH,
      'manifest/application/receiver',
    );

    assert.equal(
      receiver?.['android:permission'],
      'android.permission.BIND_DEVICE_ADMIN',
    );
  });

  it('declares the supported languages', () => {
    const locales = findElements(
      `${MAIN_DIRECTORY}/res/xml/locale_config.xml`,
      'locale-config/locale',
    );

    assert.deepEqual(locales.map(getName), LANGUAGE_TAGS);
  });

  it('bundles an identical copy of each font', () => {
    for (const fileName of listFontFileNames()) {
      const fontCopy = readBytes(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`);
      assert.ok(
        fontCopy.equals(readBytes(`${FONT_DIRECTORY}/${fileName}`)),
        `${fileName} differs from its source in ${FONT_DIRECTORY}`,
      );
    }
  });

  it('has the version in package.json', () => {
    const versionMatch = /versionName "(.+)"/.exec(readText(GRADLE_FILE_PATH));

    assert.equal(versionMatch?.[1], APP_VERSION);
  });

  it('signs release builds with the release key', () => {
    assert.match(
      readText(GRADLE_FILE_PATH),
      /release \{\s+signingConfig signingConfigs\.release\s/,
    );
  });

  it('excludes the install referrer', () => {
    assert.match(
      readText(GRADLE_FILE_PATH),
      /exclude group: "com\.android\.installreferrer"/,
    );
  });
}
