import { searchRoster } from './names';
import {
  getTimeZoneCity,
  isKnownTimeZone,
  listTimeZoneOptions,
} from './time-zones';

describe('getTimeZoneCity', () => {
  it.each([
    ['America/New_York', 'New York'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['America/Sao_Paulo', 'São Paulo'],
    ['UTC', 'UTC'],
  ])('names %s as %s', (timeZone, expectedCity) => {
    expect(getTimeZoneCity(timeZone)).toBe(expectedCity);
  });
});

describe('listTimeZoneOptions', () => {
  it('lists a pinned zone first and once', () => {
    const timeZones = listTimeZoneOptions(['Europe/Oslo']).map(
      option => option.timeZone,
    );

    expect(timeZones.lastIndexOf('Europe/Oslo')).toBe(0);
  });

  it.each([
    ['new york', 'America/New_York'],
    ['SAO PAULO', 'America/Sao_Paulo'],
    ['san diego', 'America/Los_Angeles'],
    ['brasília', 'America/Sao_Paulo'],
  ])('finds "%s" in %s', (query, expectedTimeZone) => {
    const matches = searchRoster(listTimeZoneOptions([]), query);

    expect(matches.map(option => option.timeZone)).toEqual([expectedTimeZone]);
  });
});

describe('isKnownTimeZone', () => {
  it.each(['Europe/Kyiv', 'Asia/Calcutta', 'UTC'])(
    'accepts %s, which a device may report',
    timeZone => {
      expect(isKnownTimeZone(timeZone)).toBe(true);
    },
  );
});
