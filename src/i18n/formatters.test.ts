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
