import groupBy from 'lodash/groupBy';
import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BeltPicker } from '../../../components/belts/BeltPicker';
import { Dialog } from '../../../components/dialogs/Dialog';
import { Typography } from '../../../components/text/Typography';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useStoreSelector } from '../../../redux/hooks';
import { selectBelts } from '../../../redux/selectors';
import type { Belt } from '../../../types/api';
import { findNextBelt, planAward } from '../../../utils/awards';
import type { StudentSummary } from '../../../utils/student-filters';
import { useSaveAwards } from './useSaveAwards';

interface GradingDialogProps {
  students: StudentSummary[];
  onAwarded(): void;
  onClose(): void;
}

/** Staff choose where each belt leads, because a ladder may have children's belts between the adults'. */
export function GradingDialog({
  students,
  onAwarded,
  onClose,
}: GradingDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatBeltName } = useFormatters();
  const showToast = useToast();
  const ladder = useStoreSelector(selectBelts);
  const [newBeltIdsByBeltId, setNewBeltIdsByBeltId] = useState<
    Record<string, string>
  >({});
  const { save, isPending, errorMessage } = useSaveAwards(awards => {
    showToast(t('students.grading.done', { count: awards.length }));
    onAwarded();
  });
  const { stripe: stripeStudents = [], belt: beltStudents = [] } = groupBy(
    students,
    ({ dueAward }) => dueAward,
  );
  const studentsByBeltId = groupBy(beltStudents, ({ belt }) => belt.id);

  function findNewBelt(belt: Belt): Belt | undefined {
    return (
      ladder.find(({ id }) => id === newBeltIdsByBeltId[belt.id]) ??
      findNextBelt(belt, ladder)
    );
  }

  function submitAwards(): void {
    void save([
      ...stripeStudents.map(({ student, belt }) =>
        planAward(student, 'stripe', belt),
      ),
      ...beltStudents.flatMap(({ student, belt }) => {
        const newBelt = findNewBelt(belt);
        return newBelt ? planAward(student, 'belt', newBelt) : [];
      }),
    ]);
  }

  return (
    <Dialog
      icon={Award}
      title={t('students.grading.confirmTitle', { count: students.length })}
      message={t('students.grading.confirmMessage')}
      errorMessage={errorMessage}
      confirmLabel={t('students.grading.action')}
      isPending={isPending}
      onConfirm={submitAwards}
      onClose={onClose}
    >
      {stripeStudents.length > 0 && (
        <Typography variant="bodyStrong" align="center">
          {t('students.grading.stripes', { count: stripeStudents.length })}
        </Typography>
      )}
      {ladder.map(belt => {
        const count = studentsByBeltId[belt.id]?.length;
        return count ? (
          <BeltPicker
            key={belt.id}
            label={t('students.grading.promotion', {
              count,
              belt: formatBeltName(belt.name),
            })}
            belts={ladder.filter(({ id }) => id !== belt.id)}
            value={findNewBelt(belt)?.id ?? null}
            onChange={newBeltId =>
              setNewBeltIdsByBeltId({
                ...newBeltIdsByBeltId,
                [belt.id]: newBeltId,
              })
            }
          />
        ) : null;
      })}
    </Dialog>
  );
}
