import History from 'lucide-react-native/icons/history';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Notice } from '../../../components/feedback/Notice';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useLayout } from '../../../hooks/useLayout';
import { createStyleHook } from '../../../hooks/useTheme';
import { useGymId } from '../../../redux/hooks';
import { useStudentHistoryInfiniteQuery } from '../../../services/api/student-history-api';
import { RADIUS, SPACING } from '../../../themes/metrics';
import type { HistoryAward, Student } from '../../../types/api';
import type { GymDay } from '../../../utils/student-filters';
import { RevertAwardDialog } from '../awards/RevertAwardDialog';
import { CardHeading } from './CardHeading';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  student: Student;
  day: GymDay;
  /** The cards above the history, which scroll with it. */
  children: ReactNode;
}

export function HistoryList({
  student,
  day,
  children,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const styles = useStyles();
  const gymId = useGymId();
  const [awardToRevert, setAwardToRevert] = useState<HistoryAward | null>(null);
  const history = useStudentHistoryInfiniteQuery({
    gymId,
    studentId: student.id,
  });
  const errorMessage = useFailureMessage(history.error);
  const entries = useMemo(
    () => history.data?.pages.flatMap(page => page.entries) ?? [],
    [history.data],
  );

  function renderFooter(): ReactNode {
    if (!history.data) {
      return history.isError ? (
        <ErrorState error={history.error} onRetry={history.refetch} />
      ) : (
        <SkeletonRows rowCount={3} />
      );
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={History}
          tone="neutral"
          title={t('students.history.emptyTitle')}
          message={t('students.history.emptyMessage')}
        />
      );
    }
    return (
      history.hasNextPage && (
        <View style={styles.paging}>
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          <PillButton
            label={t('students.history.showEarlier')}
            variant="secondary"
            isCompact
            isLoading={history.isFetchingNextPage}
            onPress={history.fetchNextPage}
          />
        </View>
      )
    );
  }

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item: entry }) => (
          <View style={styles.cardMiddle}>
            <HistoryRow entry={entry} day={day} onRevert={setAwardToRevert} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.cards}>
            {children}
            <View style={styles.cardTop}>
              <CardHeading title={t('students.history.title')} />
            </View>
          </View>
        }
        ListFooterComponent={
          <View style={styles.cardBottom}>{renderFooter()}</View>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      />
      {awardToRevert && (
        <RevertAwardDialog
          award={awardToRevert}
          studentName={student.displayName}
          onClose={() => setAwardToRevert(null)}
        />
      )}
    </>
  );
}

// The rows are virtualized, so the header, the rows and the footer each draw their part of one card.
const useStyles = createStyleHook(colors => ({
  content: { paddingBottom: SPACING.xl },
  cards: { gap: SPACING.md },
  cardTop: {
    padding: 20,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  cardMiddle: { backgroundColor: colors.surface },
  cardBottom: {
    minHeight: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  paging: { gap: SPACING.md, padding: 20, paddingTop: SPACING.sm },
}));
