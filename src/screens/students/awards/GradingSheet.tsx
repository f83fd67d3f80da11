import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Dialog } from '../../../components/dialogs/Dialog';
import { Sheet } from '../../../components/dialogs/Sheet';
import { ChoiceRow } from '../../../components/inputs/ChoiceRow';
import { StudentChecklist } from '../../../components/students/StudentChecklist';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useToast } from '../../../hooks/useToast';
import { useStoreSelector } from '../../../redux/hooks';
import { selectBelts } from '../../../redux/selectors';
import type { AwardKind, Belt } from '../../../types/api';
import {
  getDefaultAwardBelt,
  planAward,
  type PlannedAward,
} from '../../../utils/awards';
import type { StudentSummary } from '../../../utils/student-filters';
import { describeLastAward } from '../describe-last-award';
import { useGymDay } from '../useGymDay';
import { useSaveAwards } from './useSaveAwards';

function planDueAward(
  { student, belt, dueAward }: StudentSummary,
  ladder: Belt[],
): PlannedAward | null {
  const newBelt = dueAward && getDefaultAwardBelt(dueAward, belt, ladder);
  return newBelt ? planAward(student, dueAward, newBelt) : null;
}

function countAwards(awards: PlannedAward[], kind: AwardKind): number {
  return awards.filter(award => award.kind === kind).length;
}

interface GradingSheetProps {
  readyStudents: StudentSummary[];
  onClose(): void;
}

/** Gives each selected student the stripe or the next belt that they are due. */
export function GradingSheet({
  readyStudents,
  onClose,
}: GradingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRank } = useFormatters();
  const { gutter } = useLayout();
  const showToast = useToast();
  const day = useGymDay();
  const ladder = useStoreSelector(selectBelts);
  // Fixed at opening, so that a sync cannot turn a retry into a second award.
  const [candidates] = useState(readyStudents);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [awardsToConfirm, setAwardsToConfirm] = useState<PlannedAward[] | null>(
    null,
  );
  const count = selectedIds.length;
  const isEveryoneSelected = count === candidates.length;

  const { save, isPending, errorMessage } = useSaveAwards(() => {
    showToast(t('students.grading.done', { count }));
    onClose();
  });

  function describeCandidate(candidate: StudentSummary): string {
    const award = planDueAward(candidate, ladder);
    const rank = award && formatRank(award.belt.name, award.stripes);
    return [
      t('students.grading.outcome', { rank }),
      describeLastAward(t, candidate.student, day),
    ].join('\n');
  }

  function planSelectedAwards(): PlannedAward[] {
    const selectedIdSet = new Set(selectedIds);
    return candidates
      .filter(({ student }) => selectedIdSet.has(student.id))
      .flatMap(candidate => planDueAward(candidate, ladder) ?? []);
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
          onPress={() => setAwardsToConfirm(planSelectedAwards())}
        />
      }
    >
      <StudentChecklist
        roster={candidates}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        describeEntry={describeCandidate}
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
      {awardsToConfirm && (
        <Dialog
          icon={Award}
          title={t('students.grading.confirmTitle', { count })}
          message={t('students.grading.confirmMessage', {
            stripeCount: countAwards(awardsToConfirm, 'stripe'),
            beltCount: countAwards(awardsToConfirm, 'belt'),
          })}
          errorMessage={errorMessage}
          confirmLabel={t('students.grading.action')}
          isPending={isPending}
          onConfirm={() => save(awardsToConfirm)}
          onClose={() => setAwardsToConfirm(null)}
        />
      )}
    </Sheet>
  );
}
