import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../themes/metrics';
import type { ScheduleDay } from '../../utils/week-schedule';

interface DayHeadingProps {
  day: ScheduleDay;
  length: 'short' | 'long';
}

export function DayHeading({ day, length }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const weekday = useFormatters().formatWeekday(day.weekday, length);
  return (
    <Typography
      variant="overline"
      color={day.isToday ? 'accentText' : 'textMuted'}
      role="heading"
      numberOfLines={1}
      style={styles.heading}
    >
      {day.isToday ? t('schedule.todayHeading', { weekday }) : weekday}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, paddingLeft: SPACING.xs },
});
