import moment from 'moment';
import type { DateTimePickerProps } from '../types';

type PickerMode = DateTimePickerProps['mode'];

interface PickerOptions {
  mode: PickerMode;
  value: Date;
  timeZoneName?: string;
  maximumDate?: Date;
}

/**
 * The native picker works with instants. A time is a fixed date in UTC, where no
 * clock change skips an hour. A date is noon in the device's time zone, in which
 * the native calendar applies `maximumDate`.
 */
export function getPickerOptions({
  mode,
  value,
  maximumDate,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'>): PickerOptions {
  if (mode === 'time') {
    return {
      mode,
      value: moment.utc(`2000-01-01T${value}`).toDate(),
      timeZoneName: 'UTC',
    };
  }
  return {
    mode,
    value: moment(value).hour(12).toDate(),
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'time'
    ? moment.utc(date).format('HH:mm')
    : moment(date).format('YYYY-MM-DD');
}
