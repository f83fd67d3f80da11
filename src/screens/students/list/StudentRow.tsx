import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MiniBelt } from '../../../components/belts/MiniBelt';
import { RankAccessory } from '../../../components/belts/RankAccessory';
import { Badge } from '../../../components/feedback/Badge';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProgressText } from '../../../hooks/useProgressText';
import {
  countDaysAbsent,
  type GymDay,
  type StudentFilter,
  type StudentSummary,
} from '../../../utils/student-filters';
import { describeLastAward } from '../describe-last-award';

interface StudentRowProps {
  summary: StudentSummary;
  /** Decides what the row says about the student. */
  filter: StudentFilter;
  day: GymDay;
  isSelected: boolean;
  onSelect(studentId: string): void;
}

export const StudentRow = memo(function StudentRowContent({
  summary: { student, belt, progress, dueAward },
  filter,
  day,
  isSelected,
  onSelect,
}: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRank } = useFormatters();
  const describeProgress = useProgressText();

  function getSubtitle(): string {
    if (filter === 'active') {
      return describeProgress(progress, belt);
    }
    if (filter === 'ready') {
      return describeLastAward(t, student, day);
    }
    return student.lastClassDate
      ? t('students.lastClass.onDate', {
          date: formatDate(student.lastClassDate, 'dayMonthYear'),
        })
      : t('students.lastClass.none');
  }

  return (
    <View testID="student-row">
      <ListRow
        title={student.displayName}
        subtitle={getSubtitle()}
        subtitleColor={
          filter === 'active' && dueAward ? 'accentText' : 'textMuted'
        }
        isHighlighted={isSelected}
        onPress={() => {
          Keyboard.dismiss();
          onSelect(student.id);
        }}
        style={styles.row}
        accessory={
          <RankAccessory>
            <View
              role="img"
              aria-label={formatRank(belt.name, student.stripes)}
            >
              <MiniBelt belt={belt} stripes={student.stripes} />
            </View>
            {filter === 'ready' && dueAward && (
              <Badge
                isSmall
                tone="accent"
                label={t(`students.list.dueBadge.${dueAward}`)}
              />
            )}
            {filter === 'absent' && (
              <Badge
                isSmall
                tone="warning"
                label={t('students.list.days', {
                  count: countDaysAbsent(student, day),
                })}
              />
            )}
          </RankAccessory>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 66 },
});
