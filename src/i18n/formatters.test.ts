import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';

const { t } = createI18n('en');
const formatters = createFormatters(t, 'en-GB', false);

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:30', '6:30 PM'],
])('writes %s as %s on a 12-hour clock', (time, expectedText) => {
  expect(formatters.formatTime(time)).toBe(expectedText);
});

it.each([
  ['18:00', '19:00', '6:00–7:00 PM'],
  ['11:00', '12:30', '11:00 AM–12:30 PM'],
  ['23:00', '00:30', '11:00 PM–12:30 AM'],
])('writes %s to %s as %s', (startTime, endTime, expectedText) => {
  expect(formatters.formatTimeRange(startTime, endTime)).toBe(expectedText);
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-09', 'Sat 9 Jan'],
  ['2026-12-14', '14 Dec 2026'],
])('writes %s as %s on 2027-01-11', (date, expectedText) => {
  expect(formatters.formatRelativeDate(date, '2027-01-11')).toBe(expectedText);
});

it('names weekday 1 Monday', () => {
  expect(formatters.formatWeekday(1, 'long')).toBe('Monday');
});

it.each([
  ['Blue', 'Blue belt'],
  ['Blue Belt', 'Blue Belt'],
  ['Faixa Azul', 'Faixa Azul'],
  ['8th Kyu', '8th Kyu'],
])('writes the belt %s as %s', (name, expectedText) => {
  expect(formatters.formatBeltName(name)).toBe(expectedText);
});

describe.each([
  {
    languageTag: 'es',
    expectedMonth: 'Enero de 2027',
    expectedTime: '6:30 p.m.',
    expectedRank: 'Cinturón Blanco · 2 grados',
  },
  {
    languageTag: 'pt-BR',
    expectedMonth: 'Janeiro de 2027',
    expectedTime: '6:30 PM',
    expectedRank: 'Faixa Branca · 2 graus',
  },
])(
  'in $languageTag',
  ({ languageTag, expectedMonth, expectedTime, expectedRank }) => {
    const i18n = createI18n(languageTag);
    const { formatDate, formatTime, formatRank } = createFormatters(
      i18n.t,
      languageTag,
      false,
    );

    it('capitalizes only the first letter of a date', () => {
      expect(formatDate('2027-01-11', 'monthYear')).toBe(expectedMonth);
    });

    it('writes a time on a 12-hour clock', () => {
      expect(formatTime('18:30')).toBe(expectedTime);
    });

    it('writes the rank of a belt from a starting ladder', () => {
      expect(formatRank(i18n.t('setup.beltNames.white'), 2)).toBe(expectedRank);
    });
  },
);
