import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { SnapshotPlaceholder } from '../../../components/feedback/SnapshotPlaceholder';
import { TabHeader } from '../../../components/layout/TabHeader';
import { useLayout } from '../../../hooks/useLayout';
import { useRosterSearch } from '../../../hooks/useRosterSearch';
import { useStoreSelector } from '../../../redux/hooks';
import { selectHasSnapshot } from '../../../redux/selectors';
import { SPACING } from '../../../themes/metrics';
import {
  ABSENCE_THRESHOLDS_DAYS,
  applyStudentFilters,
  type StudentFilter,
} from '../../../utils/student-filters';
import { ExportStudentsDialog } from '../../export/ExportStudentsDialog';
import { ImportSheet } from '../../import/ImportSheet';
import { GradingSheet } from '../awards/GradingSheet';
import { AddStudentSheet } from '../form/AddStudentSheet';
import { useGymDay } from '../useGymDay';
import { EmptyFilter } from './EmptyFilter';
import { EmptyRoster } from './EmptyRoster';
import { StudentListToolbar } from './StudentListToolbar';
import { StudentRow } from './StudentRow';
import { StudentSearchBar } from './StudentSearchBar';
import { useStudentSummaries } from './useStudentSummaries';

type ListModal = 'add' | 'import' | 'export' | 'grading';

interface StudentListPaneProps {
  selectedId?: string;
  onSelect(studentId: string): void;
  onAdded?(studentId: string): void;
}

export function StudentListPane({
  selectedId,
  onSelect,
  onAdded,
}: StudentListPaneProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isTablet } = useLayout();
  const day = useGymDay();
  const hasSnapshot = useStoreSelector(selectHasSnapshot);
  const summaries = useStudentSummaries();
  const [filter, setFilter] = useState<StudentFilter>('active');
  const [absenceThresholdDays, setAbsenceThresholdDays] = useState<number>(
    ABSENCE_THRESHOLDS_DAYS[0],
  );
  const [openModal, setOpenModal] = useState<ListModal | null>(null);
  const closeModal = (): void => setOpenModal(null);

  const lists = useMemo(
    () => applyStudentFilters(summaries, absenceThresholdDays, day),
    [summaries, absenceThresholdDays, day],
  );
  const { query, changeQuery, matches, listRef } = useRosterSearch(
    lists[filter],
  );
  const filterProps = { lists, filter, query, onChangeFilter: setFilter };

  return (
    <>
      <TabHeader
        title={t('common.tabs.students')}
        mainAction={{
          label: t('students.list.add'),
          icon: Plus,
          onPress: () => setOpenModal('add'),
        }}
      />
      {!hasSnapshot && <SnapshotPlaceholder />}
      {hasSnapshot && summaries.length === 0 && (
        <EmptyRoster
          onAdd={() => setOpenModal('add')}
          onImport={() => setOpenModal('import')}
        />
      )}
      {summaries.length > 0 && (
        <>
          <StudentSearchBar {...filterProps} onChangeQuery={changeQuery} />
          <FlatList
            // Another filter starts at its first row.
            key={filter}
            ref={listRef}
            data={matches}
            keyExtractor={summary => summary.student.id}
            renderItem={({ item: summary }) => (
              <StudentRow
                summary={summary}
                filter={filter}
                day={day}
                isSelected={summary.student.id === selectedId}
                onSelect={onSelect}
              />
            )}
            ListHeaderComponent={
              <StudentListToolbar
                filter={filter}
                readyCount={lists.ready.length}
                absenceThresholdDays={absenceThresholdDays}
                onChangeAbsenceThreshold={setAbsenceThresholdDays}
                onImport={() => setOpenModal('import')}
                onExport={() => setOpenModal('export')}
                onGrade={() => setOpenModal('grading')}
              />
            }
            ListEmptyComponent={<EmptyFilter {...filterProps} />}
            initialNumToRender={14}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={[
              styles.rows,
              isTablet && { paddingHorizontal: gutter },
            ]}
          />
        </>
      )}
      {openModal === 'add' && (
        <AddStudentSheet onAdded={onAdded} onClose={closeModal} />
      )}
      {openModal === 'import' && <ImportSheet onClose={closeModal} />}
      {openModal === 'export' && <ExportStudentsDialog onClose={closeModal} />}
      {openModal === 'grading' && (
        <GradingSheet readyStudents={lists.ready} onClose={closeModal} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, paddingBottom: SPACING.lg },
});
