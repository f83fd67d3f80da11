import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { Localization } from '../types';

export const localization: Localization = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,
  uses24HourClock,
};
