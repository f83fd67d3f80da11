import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { SearchField } from '../../../components/inputs/SearchField';
import { useLayout } from '../../../hooks/useLayout';
import { SPACING } from '../../../themes/metrics';
import {
  STUDENT_FILTERS,
  type StudentFilter,
  type StudentSummary,
} from '../../../utils/student-filters';

interface StudentSearchBarProps {
  lists: Record<StudentFilter, StudentSummary[]>;
  filter: StudentFilter;
  query: string;
  onChangeFilter(filter: StudentFilter): void;
  onChangeQuery(query: string): void;
}

export function StudentSearchBar({
  lists,
  filter,
  query,
  onChangeFilter,
  onChangeQuery,
}: StudentSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isShort, hasLargeText } = useLayout();

  function getFilterLabel(value: StudentFilter): string {
    const label = t(`students.filters.${value}`);
    const count = lists[value].length;
    const needsAttention = value === 'ready' || value === 'absent';
    return needsAttention && count > 0
      ? t('students.filters.withCount', { label, count })
      : label;
  }

  return (
    <View style={isShort ? styles.singleRow : styles.twoRows}>
      <View
        style={
          isShort
            ? [styles.half, { paddingLeft: gutter }]
            : { paddingHorizontal: gutter }
        }
      >
        <SearchField
          label={
            lists[filter].length > 0
              ? t('students.search', { count: lists[filter].length })
              : t('students.searchWithoutCount')
          }
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      <View style={isShort && styles.half}>
        <ScrollView
          // Large chips wrap, because the last one would be off screen with no sign of it.
          horizontal={isShort || !hasLargeText}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: gutter }}
        >
          <ChipGroup
            label={t('students.filters.label')}
            options={STUDENT_FILTERS.map(value => ({
              value,
              label: getFilterLabel(value),
            }))}
            value={filter}
            onChange={onChangeFilter}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  twoRows: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
