import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/languages';
import { PROJECT_DIRECTORY } from '../react-native-cli';

export const APP_VERSION = version;
export const LANGUAGE_TAGS = LANGUAGES.map(language => language.tag);
export const FONT_DIRECTORY = 'src/assets/fonts';

/** `filePath` is absolute, or relative to the project directory. */
export function readBytes(filePath: string): Buffer {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath));
}

export function readText(filePath: string): string {
  return readBytes(filePath).toString('utf8');
}

export function listFontFileNames(): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, FONT_DIRECTORY))
    .filter(fileName => fileName.endsWith('.ttf'))
    .sort();
}
