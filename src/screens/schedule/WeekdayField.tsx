import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { Typography } from '../../components/text/Typography';
import { WEEKDAYS } from '../../constants/time';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADIUS } from '../../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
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
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'weekdays',
  });
  const label = t(allowsSeveral ? 'schedule.slot.days' : 'common.day');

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
        style={styles.days}
      >
        {WEEKDAYS.map(weekday => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role={allowsSeveral ? 'checkbox' : 'radio'}
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => selectWeekday(weekday)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Typography
                variant="label"
                color={isSelected ? 'background' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              >
                {formatWeekday(weekday, 'short')}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

// Seven equal buttons fit a 360 pt screen in one row, which chips do not.
const useStyles = createStyleHook(colors => ({
  days: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  selectedDay: { backgroundColor: colors.text },
}));
