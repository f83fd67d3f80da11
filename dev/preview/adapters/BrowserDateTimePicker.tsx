import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/adapters/types';

/** Inline, as on iOS, so it never calls `onClose`. */
export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      className="date-time-input"
      data-testid="date-time-picker"
      type={mode}
      value={value}
      max={maximumDate}
      aria-label={accessibilityLabel}
      style={{ colorScheme }}
      onChange={event => {
        // A native picker has no empty state.
        if (event.target.value !== '') {
          onChange(event.target.value);
        }
      }}
    />
  );
}
