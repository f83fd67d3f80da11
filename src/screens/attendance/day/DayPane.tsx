import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { RowGroup } from '../../../components/layout/Card';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { TabHeader } from '../../../components/layout/TabHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { SPACING } from '../../../themes/metrics';
import type { SessionSummary } from '../../../types/api';
import { isDateCached } from '../../../utils/attendance-days';
import { ExportAttendanceSheet } from '../../export/ExportAttendanceSheet';
import { SessionPreview } from '../session/SessionPreview';
import { TrendCards } from '../trend/TrendCards';
import { DayStrip } from './DayStrip';
import { SessionCard } from './SessionCard';
import type { AttendanceDayView } from './useAttendanceDay';

interface DayPaneProps {
  day: AttendanceDayView;
  /** The session in a tablet's second pane. */
  selectedSessionId?: string;
  onSelectSession(session: SessionSummary): void;
}

function SessionsPlaceholder({
  day,
}: {
  day: AttendanceDayView;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { sessions, error, previousClassDate } = day;
  if (!sessions) {
    return error ? (
      <ErrorState
        error={error}
        isRetrying={day.isFetching}
        onRetry={day.refetch}
      />
    ) : (
      <SkeletonRows rowCount={3} />
    );
  }
  return (
    <EmptyState
      icon={CalendarOff}
      tone="neutral"
      title={t('common.noClassesOnDay')}
      message={t('attendance.noClasses.message')}
    >
      {previousClassDate && (
        <PillButton
          label={t('attendance.noClasses.action', {
            date: formatRelativeDate(previousClassDate, day.today),
          })}
          variant="secondary"
          onPress={() => day.selectDate(previousClassDate)}
        />
      )}
    </EmptyState>
  );
}

export function DayPane({
  day,
  selectedSessionId,
  onSelectSession,
}: DayPaneProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [isExporting, setIsExporting] = useState(false);
  const previewedSession =
    !isTablet && day.date >= day.today ? day.currentSession : undefined;

  return (
    <>
      <TabHeader title={t('common.tabs.attendance')}>
        <IconButton
          label={t('attendance.export')}
          icon={Share}
          variant="secondary"
          onPress={() => setIsExporting(true)}
        />
      </TabHeader>
      <ScrollBody contentStyle={styles.content}>
        <DayStrip day={day} />
        {day.sessions?.map(session => (
          <SessionCard
            key={session.id}
            session={session}
            isCached={isDateCached(day.date, day.today)}
            isOpen={day.openSessionIds.includes(session.id)}
            isSelected={session.id === selectedSessionId}
            onPress={() => onSelectSession(session)}
          >
            {session === previewedSession && (
              <SessionPreview
                session={session}
                onShowAll={() => onSelectSession(session)}
              />
            )}
          </SessionCard>
        ))}
        {!day.sessions?.length && (
          <RowGroup>
            <SessionsPlaceholder day={day} />
          </RowGroup>
        )}
        <TrendCards />
      </ScrollBody>
      {isExporting && (
        <ExportAttendanceSheet onClose={() => setIsExporting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
