import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { OfflineNotice } from '../../../components/feedback/OfflineNotice';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { Divider } from '../../../components/layout/Card';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { createStyleHook } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../themes/metrics';
import type { Session } from '../../../types/api';
import { AddCheckInsButton } from './AddCheckInsButton';
import { CheckInRow, type RemovalTarget } from './CheckInRow';
import { RemoveCheckInDialog } from './RemoveCheckInDialog';
import { useSessionCheckIns, type SessionCheckIns } from './useSessionCheckIns';

function CheckInsPlaceholder({
  checkIns,
}: {
  checkIns: SessionCheckIns;
}): ReactElement {
  const { t } = useTranslation();
  const { activeEntries, error, isFetching, refetch } = checkIns;
  if (!activeEntries) {
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      <SkeletonRows />
    );
  }
  return (
    <EmptyState
      icon={ClipboardList}
      tone="neutral"
      title={t('attendance.noCheckIns.title')}
      message={t('attendance.noCheckIns.message')}
    />
  );
}

interface SessionPaneProps {
  session: Session;
  /** Given on a phone, where the pane is a pushed screen. */
  onBack?(): void;
}

export function SessionPane({
  session,
  onBack,
}: SessionPaneProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const { gutter } = useLayout();
  const styles = useStyles();
  const checkIns = useSessionCheckIns(session);
  const [removalTarget, setRemovalTarget] = useState<RemovalTarget | null>(
    null,
  );
  const { activeEntries, removedEntries } = checkIns;
  const subtitleParts = [
    formatDate(session.date, 'short'),
    formatTimeRange(session.startTime, session.endTime),
    ...(activeEntries
      ? [t('attendance.checkInCount', { count: activeEntries.length })]
      : []),
  ];

  return (
    <>
      <ScreenHeader
        title={session.title}
        subtitle={subtitleParts.join(' · ')}
        onBack={onBack}
      />
      {onBack && <OfflineNotice />}
      <View style={[styles.body, { paddingHorizontal: gutter }]}>
        <FlatList
          data={[...(activeEntries ?? []), ...removedEntries]}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => (
            <CheckInRow
              entry={item}
              checkIns={checkIns}
              onRemove={setRemovalTarget}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<CheckInsPlaceholder checkIns={checkIns} />}
          initialNumToRender={14}
          windowSize={5}
          tabIndex={0}
          style={styles.list}
        />
        <AddCheckInsButton
          session={session}
          activeEntries={activeEntries}
          variant="primary"
        />
      </View>
      {removalTarget && (
        <RemoveCheckInDialog
          target={removalTarget}
          sessionTitle={session.title}
          onClose={() => setRemovalTarget(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  body: { flex: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  list: {
    flexGrow: 0,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
