import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Sheet } from '../../../components/dialogs/Sheet';
import { ChoiceRow } from '../../../components/inputs/ChoiceRow';
import { StudentChecklist } from '../../../components/students/StudentChecklist';
import { useLayout } from '../../../hooks/useLayout';
import { useProgressText } from '../../../hooks/useProgressText';
import type { StudentSummary } from '../../../utils/student-filters';
import { describeLastAward } from '../describe-last-award';
import { useGymDay } from '../useGymDay';
import { GradingDialog } from './GradingDialog';

interface GradingSheetProps {
  readyStudents: StudentSummary[];
  onClose(): void;
}

/** Selects the students who get the stripe or the belt that they are due. */
export function GradingSheet({
  readyStudents,
  onClose,
}: GradingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const describeProgress = useProgressText();
  const day = useGymDay();
  // Fixed at opening, so that a sync cannot turn a retry into a second award.
  const [candidates] = useState(readyStudents);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = selectedIds.length;
  const isEveryoneSelected = count === candidates.length;

  function listSelectedStudents(): StudentSummary[] {
    const selectedIdSet = new Set(selectedIds);
    return candidates.filter(({ student }) => selectedIdSet.has(student.id));
  }

  return (
    <Sheet
      title={t('students.grading.title')}
      subtitle={t('students.grading.selected', {
        selectedCount: count,
        totalCount: candidates.length,
      })}
      hasOwnList
      hasUnsavedChanges={count > 0}
      onClose={onClose}
      footer={
        <PillButton
          label={
            count === 0
              ? t('students.grading.action')
              : t('students.grading.actionWithCount', { count })
          }
          icon={Award}
          disabled={count === 0}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <StudentChecklist
        roster={candidates}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        describeEntry={({ student, belt, progress }) =>
          `${describeProgress(progress, belt)}\n${describeLastAward(t, student, day)}`
        }
        emptyState={null}
        header={
          <ChoiceRow
            role="checkbox"
            title={t('students.grading.selectAll')}
            isChecked={isEveryoneSelected}
            style={{ paddingHorizontal: gutter }}
            onPress={() =>
              setSelectedIds(
                isEveryoneSelected
                  ? []
                  : candidates.map(({ student }) => student.id),
              )
            }
          />
        }
      />
      {isConfirming && (
        <GradingDialog
          students={listSelectedStudents()}
          onAwarded={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
