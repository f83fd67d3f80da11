import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../types';
import { formatPickerValue, getPickerOptions } from './picker-value';

function AndroidPickerDialog(props: DateTimePickerProps): null {
  const { mode } = props;

  // Effect events see the latest props without reopening the dialog on each render.
  const handleValueChange = useEffectEvent((date: Date) => {
    props.onChange(formatPickerValue(mode, date));
    props.onClose();
  });
  const handleDismiss = useEffectEvent(() => props.onClose());
  const getDialogOptions = useEffectEvent(() => ({
    ...getPickerOptions(props),
    is24Hour: props.uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: error => {
        console.error(`The ${mode} picker did not open`, error);
        handleDismiss();
      },
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, accessibilityLabel, languageTag, colorScheme, onChange } =
    props;
  return (
    <NativeDateTimePicker
      {...getPickerOptions(props)}
      display={mode === 'time' ? 'spinner' : 'inline'}
      // In time mode a locale would override the device's 12- or 24-hour setting.
      locale={mode === 'date' ? languageTag : undefined}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      style={styles.inlinePicker}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
