import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/text/Typography';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyleHook } from '../../../hooks/useTheme';
import { SPACING } from '../../../themes/metrics';
import type { TrendWeek } from '../../../types/api';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;

/** `weeks` is in order, and ends with the current, unfinished one. */
export function WeeklyChart({ weeks }: { weeks: TrendWeek[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const maxCount = Math.max(1, ...weeks.map(week => week.checkInCount));
  const [firstWeek] = weeks;
  const description = weeks
    .map(({ weekStart, checkInCount }) =>
      t('attendance.trend.weekLabel', {
        date: formatDate(weekStart, 'dayMonth'),
        checkInCount,
      }),
    )
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.bars}>
        {weeks.map(({ weekStart, checkInCount }, index) => (
          <View key={weekStart} style={styles.column}>
            <Typography
              color="textMuted"
              allowFontScaling={false}
              style={[styles.count, maxCount >= 1000 && styles.longCount]}
            >
              {checkInCount}
            </Typography>
            <View
              style={[
                styles.bar,
                index === weeks.length - 1 && styles.currentBar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (MAX_BAR_HEIGHT * checkInCount) / maxCount,
                  ),
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <Typography variant="caption" color="textMuted">
          {firstWeek && formatDate(firstWeek.weekStart, 'dayMonth')}
        </Typography>
        <Typography variant="caption" color="accentText">
          {t('attendance.trend.thisWeek')}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  chart: { gap: SPACING.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  column: { flex: 1, alignItems: 'center' },
  count: { fontSize: 11, lineHeight: 18 },
  longCount: { fontSize: 8 },
  bar: { width: '100%', borderRadius: 5, backgroundColor: colors.accentMuted },
  currentBar: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
