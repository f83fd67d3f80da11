import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '../../adapters/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../themes/metrics';
import type { FieldTexts } from './FieldFrame';
import { SelectField } from './SelectField';

type DateTimeFieldProps = FieldTexts &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate' | 'onChange'>;

/** Needs the full width of a form, because the iOS picker opens below the field. */
export function DateTimeField({
  label,
  hint,
  error,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { colorScheme } = useTheme();
  const { formatTime, formatDate, languageTag, uses24HourClock } =
    useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={styles.field}>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        icon={mode === 'time' ? Clock : Calendar}
        valueText={
          mode === 'time' ? formatTime(value) : formatDate(value, 'full')
        }
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          uses24HourClock={uses24HourClock}
          languageTag={languageTag}
          colorScheme={colorScheme}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
