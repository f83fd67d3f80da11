import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Typography } from '../../../components/text/Typography';
import { WEEKDAYS } from '../../../constants/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { createStyleHook } from '../../../hooks/useTheme';
import { SPACING } from '../../../themes/metrics';
import type { StudentAttendance } from '../../../types/api';
import {
  buildHeatmapWeeks,
  listMonthLabels,
} from '../../../utils/attendance-heatmap';

const LABELLED_WEEKDAYS = [1, 3, 5, 7];

/** One column for each week and one row for each weekday. Its labels do not scale, because its cells cannot. */
export const HeatmapGrid = memo(function HeatmapGridContent({
  period,
}: {
  period: StudentAttendance;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const { isWideTablet, isShort } = useLayout();
  const styles = useStyles();
  const weeks = buildHeatmapWeeks(period);
  const spacing = { gap: isWideTablet || isShort ? 3 : 2 };

  function getCellStyle(checkInCount: number): ViewStyle {
    if (checkInCount === 0) {
      return styles.noClass;
    }
    return checkInCount === 1 ? styles.oneClass : styles.severalClasses;
  }

  function renderLabel(text: string): ReactElement {
    return (
      <Typography
        color="textMuted"
        allowFontScaling={false}
        style={styles.label}
      >
        {text}
      </Typography>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('students.heatmap.label', { count: period.days.length })}
      style={styles.heatmap}
    >
      <View style={styles.months}>
        {listMonthLabels(weeks).map(({ weekIndex, date }) => (
          <View
            key={date}
            style={[
              styles.month,
              { left: `${(100 * weekIndex) / weeks.length}%` },
            ]}
          >
            {renderLabel(formatDate(date, 'month'))}
          </View>
        ))}
      </View>
      <View style={[styles.weeks, spacing]}>
        <View style={[styles.weekdays, spacing]}>
          {WEEKDAYS.map(weekday => (
            <View key={weekday} style={styles.weekday}>
              {LABELLED_WEEKDAYS.includes(weekday) &&
                renderLabel(formatWeekday(weekday, 'short'))}
            </View>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={[styles.week, spacing]}>
            {week.map(({ date, checkInCount }) => (
              <View
                key={date}
                style={[styles.cell, getCellStyle(checkInCount)]}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <View style={[styles.cell, styles.swatch, styles.oneClass]} />
        {renderLabel(t('students.heatmap.oneClass'))}
        <View style={[styles.cell, styles.swatch, styles.severalClasses]} />
        {renderLabel(t('students.heatmap.severalClasses'))}
      </View>
    </View>
  );
});

const LABEL_HEIGHT = 14;
const WEEKDAY_COLUMN_WIDTH = 32;

const useStyles = createStyleHook(colors => ({
  heatmap: { gap: SPACING.xs },
  label: { height: LABEL_HEIGHT, fontSize: 11, lineHeight: LABEL_HEIGHT },
  months: { height: LABEL_HEIGHT, marginLeft: WEEKDAY_COLUMN_WIDTH },
  month: { position: 'absolute' },
  weeks: { flexDirection: 'row', paddingLeft: WEEKDAY_COLUMN_WIDTH },
  weekdays: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  weekday: { flex: 1, justifyContent: 'center' },
  week: { flex: 1 },
  cell: { aspectRatio: 1, borderRadius: 3 },
  noClass: { backgroundColor: colors.surfaceRaised },
  oneClass: { backgroundColor: colors.accentText, opacity: 0.6 },
  severalClasses: { backgroundColor: colors.accentText },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  swatch: { width: 10, marginLeft: SPACING.sm },
}));
