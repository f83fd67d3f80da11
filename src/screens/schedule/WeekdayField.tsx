import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/inputs/Chip';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { useFormatters } from '../../hooks/useFormatters';
import { WEEKDAYS } from '../../utils/slot-times';
import type { SlotForm } from './slot-form';

interface WeekdayFieldProps {
  form: SlotForm;
  allowsSeveral: boolean;
}

export function WeekdayField({
  form,
  allowsSeveral,
}: WeekdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'weekdays',
  });
  const label = t(allowsSeveral ? 'schedule.slot.days' : 'schedule.slot.day');

  function selectWeekday(weekday: number): void {
    field.onChange(
      allowsSeveral ? sortBy(xor(field.value, [weekday])) : [weekday],
    );
  }

  return (
    <FieldFrame
      label={label}
      hint={allowsSeveral ? t('schedule.slot.daysHint') : undefined}
      error={fieldState.error?.message}
    >
      <View
        role={allowsSeveral ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.chips}
      >
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role={allowsSeveral ? 'checkbox' : 'radio'}
            label={formatWeekday(weekday, 'short')}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            isSelected={field.value.includes(weekday)}
            onPress={() => selectWeekday(weekday)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
