import chunk from 'lodash/chunk';
import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  View,
  type ListRenderItemInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useActivityReporter } from '../../hooks/useIdleTimeout';
import { useKioskLayout } from '../../hooks/useKioskLayout';
import { useLayout } from '../../hooks/useLayout';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStoreSelector } from '../../redux/hooks';
import { selectBeltsById } from '../../redux/selectors';
import { DISABLED_OPACITY, SPACING } from '../../themes/metrics';
import type { Student } from '../../types/api';
import { TILE_GAP } from '../../utils/grid-layout';
import { findNearestLetter, indexFirstEntries } from '../../utils/letter-index';
import type { RosterEntry } from '../../utils/names';
import { LetterStrip } from './LetterStrip';
import { StudentTile } from './StudentTile';

export interface StudentGridHandle {
  scrollToTop(): void;
}

interface StudentGridProps {
  ref: Ref<StudentGridHandle>;
  /** Sorted, and not empty. */
  roster: RosterEntry[];
  /** Null while no class is open. */
  sessionId: string | null;
  onPressStudent(student: Student): void;
}

function getRowKey(_row: RosterEntry[], index: number): string {
  return String(index);
}

export const StudentGrid = memo(function StudentGridContent({
  ref,
  roster,
  sessionId,
  onPressStudent,
}: StudentGridProps): ReactElement {
  const checkedInLabel = useTranslation().t('kiosk.checkedIn');
  const { height, isTablet } = useLayout();
  const { grid, leftPadding } = useKioskLayout();
  const beltsById = useStoreSelector(selectBeltsById);
  const reportActivity = useActivityReporter();
  const listRef = useRef<FlatList<RosterEntry[]>>(null);
  const [scrolledLetter, setScrolledLetter] = useState('');

  const rowHeight = grid.tileHeight + TILE_GAP;
  const rows = useMemo(
    () => chunk(roster, grid.columnCount),
    [roster, grid.columnCount],
  );
  const firstIndexes = useMemo(() => indexFirstEntries(roster), [roster]);
  const usedLetters = useMemo(() => [...firstIndexes.keys()], [firstIndexes]);
  const activeLetter = firstIndexes.has(scrolledLetter)
    ? scrolledLetter
    : (usedLetters[0] ?? '');

  useImperativeHandle(
    ref,
    () => ({
      scrollToTop() {
        setScrolledLetter('');
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      },
    }),
    [],
  );

  const jumpToLetter = useStableCallback((touchedLetter: string) => {
    reportActivity();
    const letter = findNearestLetter(firstIndexes, touchedLetter) ?? '';
    const rowIndex = Math.floor(
      (firstIndexes.get(letter) ?? 0) / grid.columnCount,
    );
    setScrolledLetter(letter);
    listRef.current?.scrollToOffset({
      offset: rowIndex * rowHeight,
      animated: false,
    });
  });

  const trackTopRow = useStableCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const topRow =
        rows[Math.round(nativeEvent.contentOffset.y / rowHeight)] ?? [];
      const topLetters = topRow.map(entry => entry.indexLetter);
      // A letter that was jumped to may start in the middle of the row.
      setScrolledLetter(letter =>
        topLetters.includes(letter) ? letter : (topLetters[0] ?? letter),
      );
    },
  );

  const getRowLayout = useCallback(
    (_rows: unknown, index: number) => ({
      index,
      length: rowHeight,
      offset: index * rowHeight,
    }),
    [rowHeight],
  );

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<RosterEntry[]>) => (
      <View style={[styles.row, { paddingLeft: leftPadding }]}>
        {row.map(({ student }, columnIndex) => {
          const belt = beltsById[student.beltId];
          return (
            belt && (
              <StudentTile
                // A search then updates the tiles, which is cheaper than mounting new ones.
                key={columnIndex}
                student={student}
                belt={belt}
                sessionId={sessionId}
                layout={grid}
                checkedInLabel={checkedInLabel}
                onPress={onPressStudent}
              />
            )
          );
        })}
      </View>
    ),
    [beltsById, checkedInLabel, grid, leftPadding, onPressStudent, sessionId],
  );

  return (
    <View style={[styles.grid, isTablet && styles.tabletGrid]}>
      <FlatList
        ref={listRef}
        testID="student-grid"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemLayout={getRowLayout}
        initialNumToRender={Math.ceil(height / rowHeight) - 1}
        windowSize={3}
        maxToRenderPerBatch={2}
        onScroll={trackTopRow}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        tabIndex={0}
        style={sessionId === null && styles.closedList}
      />
      <LetterStrip
        usedLetters={usedLetters}
        activeLetter={activeLetter}
        onSelect={jumpToLetter}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row' },
  tabletGrid: { paddingRight: SPACING.sm },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  closedList: { opacity: DISABLED_OPACITY },
});
