import Award from 'lucide-react-native/icons/award';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { useLayout } from '../../../hooks/useLayout';
import { SPACING } from '../../../themes/metrics';
import {
  ABSENCE_THRESHOLDS_DAYS,
  type StudentFilter,
} from '../../../utils/student-filters';

interface StudentListToolbarProps {
  filter: StudentFilter;
  readyCount: number;
  absenceThresholdDays: number;
  onChangeAbsenceThreshold(dayCount: number): void;
  onImport(): void;
  onExport(): void;
  onGrade(): void;
}

/** The controls of the current filter, which scroll with the rows. */
export function StudentListToolbar({
  filter,
  readyCount,
  absenceThresholdDays,
  onChangeAbsenceThreshold,
  onImport,
  onExport,
  onGrade,
}: StudentListToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  return (
    <View style={styles.toolbar}>
      {filter === 'active' && (
        <>
          <PillButton
            label={t('students.list.import')}
            icon={FileUp}
            variant="link"
            isCompact
            onPress={onImport}
          />
          <PillButton
            label={t('common.export')}
            icon={Share}
            variant="link"
            isCompact
            onPress={onExport}
          />
        </>
      )}
      {filter === 'ready' && readyCount > 0 && (
        <PillButton
          label={t('students.list.awardSeveral')}
          icon={Award}
          variant="link"
          isCompact
          onPress={onGrade}
        />
      )}
      {filter === 'absent' && (
        <View style={[styles.thresholds, !isTablet && styles.phoneThresholds]}>
          <FieldFrame label={t('students.list.notSeenFor')}>
            <ChipGroup
              label={t('students.list.notSeenFor')}
              options={ABSENCE_THRESHOLDS_DAYS.map(count => ({
                value: count,
                label: t('students.list.days', { count }),
              }))}
              value={absenceThresholdDays}
              onChange={onChangeAbsenceThreshold}
            />
          </FieldFrame>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  thresholds: { flex: 1, paddingVertical: SPACING.sm },
  // On a phone, the list has no gutter of its own.
  phoneThresholds: { paddingHorizontal: SPACING.lg },
});
