import { formatPickerValue, getPickerOptions } from './picker-value';

it.each([
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
  ['date', '2027-03-14'],
  ['date', '2027-12-31'],
  ['date', '2028-02-29'],
])('returns the %s %s unchanged', (mode, value) => {
  const options = getPickerOptions({ mode, value });

  expect(formatPickerValue(mode, options.value)).toBe(value);
});

it('shows a time in UTC, which has no clock changes', () => {
  expect(getPickerOptions({ mode: 'time', value: '18:05' })).toMatchObject({
    value: new Date('2000-01-01T18:05:00Z'),
    timeZoneName: 'UTC',
  });
});

it('allows the whole of the maximum date', () => {
  const { maximumDate } = getPickerOptions({
    mode: 'date',
    value: '2027-01-10',
    maximumDate: '2027-01-10',
  });

  expect(maximumDate).toEqual(new Date(2027, 0, 10, 23, 59, 59, 999));
});
