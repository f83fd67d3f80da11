import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { Card } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyleHook } from '../../../hooks/useTheme';
import { useGymId } from '../../../redux/hooks';
import { useGetAttendanceTrendQuery } from '../../../services/api/staff-api.generated';
import { RADIUS, SPACING } from '../../../themes/metrics';
import type { TrendClass } from '../../../types/api';
import { WeeklyChart } from './WeeklyChart';

interface TrendCardProps {
  title: string;
  note?: string;
  children: ReactNode;
}

function TrendCard({ title, note, children }: TrendCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.labelRow}>
        <Typography variant="bodyStrong" role="heading">
          {title}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {note}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

function ClassAverages({ classes }: { classes: TrendClass[] }): ReactElement {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const maxAverage = Math.max(
    ...classes.map(trendClass => trendClass.averagePerSession),
  );
  return (
    <>
      {classes.map(({ title, averagePerSession }) => (
        <View key={title} accessible style={styles.classRow}>
          <View style={styles.labelRow}>
            <Typography style={styles.classTitle}>{title}</Typography>
            <Typography variant="bodyStrong">
              {formatNumber(averagePerSession)}
            </Typography>
          </View>
          <View
            style={[
              styles.averageBar,
              { width: `${(100 * averagePerSession) / maxAverage}%` },
            ]}
          />
        </View>
      ))}
    </>
  );
}

export function TrendCards(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const {
    data: trend,
    error,
    refetch,
  } = useGetAttendanceTrendQuery({ gymId: useGymId() });
  const errorMessage = useFailureMessage(error);

  if (!trend || trend.checkInCount === 0) {
    return (
      <TrendCard title={t('attendance.trend.title')}>
        {trend && (
          <Typography color="textMuted">
            {t('attendance.trend.empty')}
          </Typography>
        )}
        {!trend && !errorMessage && <SkeletonRows rowCount={2} />}
        {!trend && errorMessage && (
          <Notice
            tone="neutral"
            message={errorMessage}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
      </TrendCard>
    );
  }
  return (
    <>
      <TrendCard
        title={t('attendance.trend.title')}
        note={t('attendance.trend.period', { weekCount: trend.weeks.length })}
      >
        <WeeklyChart weeks={trend.weeks} />
      </TrendCard>
      <TrendCard
        title={t('attendance.trend.averageTitle')}
        note={t('attendance.trend.overallAverage', {
          average: formatNumber(trend.averagePerSession),
        })}
      >
        <ClassAverages classes={trend.classes} />
      </TrendCard>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  classRow: { gap: SPACING.xs },
  classTitle: { flex: 1 },
  averageBar: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
  },
}));
