import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { CurrentSchedule } from '../../hooks/useScheduleState';
import { SPACING } from '../../themes/metrics';
import { FONTS, MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import type { ClassOccurrence } from '../../utils/class-windows';
import { getDayDifference, getGymDate, getGymTime } from '../../utils/gym-time';
import { Typography } from '../text/Typography';

/** Further ahead than this, a weekday alone would be ambiguous. */
const MAX_DAYS_NAMED_BY_WEEKDAY = 7;

interface NoClassHeaderProps {
  schedule: CurrentSchedule;
  clock: ReactNode;
}

export function NoClassHeader({
  schedule,
  clock,
}: NoClassHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormatters();
  const { isTablet } = useLayout();
  const { nextClass, today, timeZone } = schedule;
  const titleSize = isTablet ? styles.tabletTitle : styles.phoneTitle;

  function formatDay(date: string): string {
    const isThisWeek =
      getDayDifference(today, date) <= MAX_DAYS_NAMED_BY_WEEKDAY;
    return formatDate(date, isThisWeek ? 'shortWeekday' : 'short');
  }

  function describeOpening({ opensAtMs }: ClassOccurrence): string {
    const date = getGymDate(opensAtMs, timeZone);
    const time = formatTime(getGymTime(opensAtMs, timeZone));
    return date === today
      ? t('kiosk.opensAt', { time })
      : t('kiosk.opensOn', { day: formatDay(date), time });
  }

  function describeNextClass({
    title,
    date,
    startTime,
  }: ClassOccurrence): string {
    const time = formatTime(startTime);
    return date === today
      ? t('kiosk.nextClass', { title, time })
      : t('kiosk.nextClassOnDay', { title, day: formatDay(date), time });
  }

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Typography
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {nextClass ? describeOpening(nextClass) : t('kiosk.checkInClosed')}
        </Typography>
        <Typography variant="title" role="heading" style={titleSize}>
          {t('kiosk.noClass')}
          {nextClass && (
            <Typography
              variant="title"
              color="textMuted"
              style={[titleSize, styles.nextClass]}
            >
              {` – ${describeNextClass(nextClass)}`}
            </Typography>
          )}
        </Typography>
      </View>
      {isTablet && clock}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  texts: { flex: 1, gap: SPACING.sm },
  tabletTitle: { fontSize: 34, lineHeight: 46 },
  phoneTitle: { fontSize: 24, lineHeight: 32 },
  nextClass: { fontFamily: FONTS.regular },
});
