import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { normalizeName } from './names';

/** IANA names are ASCII, and a few are not the name that residents use. */
const CITY_NAMES: Record<string, string> = {
  'America/Asuncion': 'Asunción',
  'America/Belem': 'Belém',
  'America/Bogota': 'Bogotá',
  'America/Cancun': 'Cancún',
  'America/Cuiaba': 'Cuiabá',
  'America/Maceio': 'Maceió',
  'America/Sao_Paulo': 'São Paulo',
  'America/St_Johns': "St John's",
  'Asia/Ho_Chi_Minh': 'Ho Chi Minh City',
  'Atlantic/Reykjavik': 'Reykjavík',
};

/** Large cities that have no zone of their own, so that a search finds theirs. */
const OTHER_CITY_NAMES: Record<string, string[]> = {
  'Africa/Johannesburg': ['Cape Town'],
  'America/Chicago': ['Houston', 'Dallas', 'Austin', 'Minneapolis'],
  'America/Denver': ['Salt Lake City', 'Albuquerque'],
  'America/Edmonton': ['Calgary'],
  'America/Los_Angeles': ['San Diego', 'San Francisco', 'Seattle', 'Las Vegas'],
  'America/Mexico_City': ['Ciudad de México', 'Guadalajara'],
  'America/New_York': ['Miami', 'Boston', 'Atlanta', 'Washington'],
  'America/Sao_Paulo': ['Rio de Janeiro', 'Brasília', 'Belo Horizonte'],
  'America/Toronto': ['Montréal', 'Ottawa'],
  'Asia/Dubai': ['Abu Dhabi'],
  'Asia/Kolkata': ['Delhi', 'Mumbai', 'Bengaluru'],
  'Asia/Shanghai': ['Beijing'],
  'Asia/Tokyo': ['Osaka'],
  'Australia/Sydney': ['Canberra'],
  'Europe/Berlin': ['Munich', 'Hamburg'],
  'Europe/Lisbon': ['Lisboa', 'Porto'],
  'Europe/London': ['Manchester', 'Birmingham', 'Glasgow'],
  'Europe/Madrid': ['Barcelona', 'Valencia'],
  'Europe/Rome': ['Milan'],
  'Pacific/Auckland': ['Wellington'],
};

export interface TimeZoneOption {
  timeZone: string;
  cityName: string;
  otherCityNames: string[];
  searchKey: string;
}

export function getTimeZoneCity(timeZone: string): string {
  return (
    CITY_NAMES[timeZone] ??
    timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ')
  );
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

function createOption(timeZone: string): TimeZoneOption {
  const cityName = getTimeZoneCity(timeZone);
  const otherCityNames = OTHER_CITY_NAMES[timeZone] ?? [];
  const searchText = [cityName, ...otherCityNames, timeZone].join(' ');
  return {
    timeZone,
    cityName,
    otherCityNames,
    searchKey: ` ${normalizeName(searchText.replace(/[/_]/g, ' '))}`,
  };
}

/** `pinnedTimeZones`, then every country's zones by city. Aliases such as `US/Eastern` are left out. */
export function listTimeZoneOptions(
  pinnedTimeZones: string[],
): TimeZoneOption[] {
  const countryTimeZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  const sortedTimeZones = sortBy(countryTimeZones, timeZone =>
    normalizeName(getTimeZoneCity(timeZone)),
  );
  return uniq([...pinnedTimeZones, ...sortedTimeZones]).map(createOption);
}
