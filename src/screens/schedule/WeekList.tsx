import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { RowGroup } from '../../components/layout/Card';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../themes/metrics';
import { DayHeading } from './DayHeading';
import { SlotRow } from './SlotRow';
import type { WeekProps } from './WeekBoard';

/** The week as one section a day, for a phone or an upright tablet. */
export function WeekList({ days, onAdd, onEdit }: WeekProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  return (
    <View style={styles.list}>
      {days.map(day => (
        <View key={day.weekday}>
          <View style={styles.heading}>
            <DayHeading day={day} length="long" />
            <View style={styles.spacer} />
            {day.entries.length === 0 && (
              <Typography variant="caption" color="textMuted">
                {t('common.noClasses')}
              </Typography>
            )}
            <IconButton
              label={t('schedule.addOnDay', {
                weekday: formatWeekday(day.weekday, 'long'),
              })}
              icon={Plus}
              variant="link"
              onPress={() => onAdd(day.weekday)}
            />
          </View>
          <RowGroup>
            {day.entries.map(entry => (
              <SlotRow
                key={entry.slot.id}
                entry={entry}
                onPress={() => onEdit(entry.slot)}
              />
            ))}
          </RowGroup>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: -SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  spacer: { flex: 1 },
});
