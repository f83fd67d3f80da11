import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/dialogs/Dialog';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useGymId } from '../../../redux/hooks';
import { hasFailureCode } from '../../../services/api/api-failure';
import { useRevertAwardMutation } from '../../../services/api/staff-api.generated';
import type { HistoryAward } from '../../../types/api';

interface RevertAwardDialogProps {
  award: HistoryAward;
  studentName: string;
  onClose(): void;
}

export function RevertAwardDialog({
  award,
  studentName,
  onClose,
}: RevertAwardDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatBeltName, formatRank } = useFormatters();
  const showToast = useToast();
  const gymId = useGymId();
  const [revertAward] = useRevertAwardMutation();
  const revert = useAsyncAction(async () => {
    await revertAward({
      gymId,
      id: award.studentId,
      awardId: award.id,
    }).unwrap();
    showToast(t('students.revert.done'));
    onClose();
  });
  const failureMessage = useFailureMessage(revert.error);
  const previousRank =
    award.kind === 'stripe'
      ? formatRank(award.fromBeltName, award.stripesAfter - 1)
      : formatBeltName(award.fromBeltName);

  return (
    <Dialog
      icon={Undo2}
      tone="danger"
      title={t('students.revert.title', { name: studentName })}
      message={t('students.revert.message', { rank: previousRank })}
      errorMessage={
        hasFailureCode(revert.error, 'award_not_revertible')
          ? t('students.revert.refused')
          : failureMessage
      }
      confirmLabel={t('students.revert.confirm')}
      isPending={revert.isPending}
      onConfirm={revert.run}
      onClose={onClose}
    />
  );
}
