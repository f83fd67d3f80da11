import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useRosterSearch } from '../../hooks/useRosterSearch';
import { useStoreSelector } from '../../redux/hooks';
import { selectBeltsById } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import type { RosterEntry } from '../../utils/names';
import { MiniBelt } from '../belts/MiniBelt';
import { ChoiceRow } from '../inputs/ChoiceRow';
import { SearchField } from '../inputs/SearchField';
import { Divider } from '../layout/Card';
import { NoMatchState } from './NoMatchState';

interface StudentChecklistProps<Entry extends RosterEntry> {
  roster: Entry[];
  /** Searching never changes the selection. */
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** A row's second line. The default is the student's rank. */
  describeEntry?(entry: Entry): string;
  /** Scrolls with the rows, and is hidden during a search. */
  header?: ReactElement;
  /** Shown when `roster` is empty. */
  emptyState: ReactNode;
}

/** A searchable multiple choice of students that fills a `Sheet` with `hasOwnList`. */
export function StudentChecklist<Entry extends RosterEntry>({
  roster,
  selectedIds,
  onChange,
  describeEntry,
  header,
  emptyState,
}: StudentChecklistProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const { formatRank } = useFormatters();
  const { gutter } = useLayout();
  const beltsById = useStoreSelector(selectBeltsById);
  const { query, changeQuery, matches, listRef } = useRosterSearch(roster);

  function renderRow({ item: entry }: { item: Entry }): ReactElement {
    const { id, displayName, beltId, stripes } = entry.student;
    const belt = beltsById[beltId];
    const isChecked = selectedIds.includes(id);
    return (
      <ChoiceRow
        role="checkbox"
        title={displayName}
        subtitle={
          describeEntry?.(entry) ?? (belt && formatRank(belt.name, stripes))
        }
        accessory={belt && <MiniBelt belt={belt} stripes={stripes} />}
        isChecked={isChecked}
        style={{ paddingHorizontal: gutter }}
        onPress={() =>
          onChange(
            isChecked
              ? selectedIds.filter(selectedId => selectedId !== id)
              : [...selectedIds, id],
          )
        }
      />
    );
  }

  if (roster.length === 0) {
    return emptyState;
  }
  return (
    <>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <SearchField
          label={t('students.search', { count: roster.length })}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={entry => entry.student.id}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={matches === roster ? header : null}
        ListEmptyComponent={<NoMatchState query={query} />}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.sm },
  rows: { flexGrow: 1 },
});
