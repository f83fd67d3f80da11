import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/dialogs/Dialog';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useToast } from '../../../hooks/useToast';
import { useGymId } from '../../../redux/hooks';
import { useDeleteStudentMutation } from '../../../services/api/staff-api.generated';
import type { Student } from '../../../types/api';

interface DeleteStudentDialogProps {
  student: Student;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteStudentDialog({
  student: { id, displayName: name },
  onDeleted,
  onClose,
}: DeleteStudentDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const gymId = useGymId();
  const [deleteStudent] = useDeleteStudentMutation();
  const deletion = useAsyncAction(async () => {
    await deleteStudent({ gymId, id }).unwrap();
    showToast(t('students.delete.done', { name }));
    onDeleted();
  });

  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title={t('students.delete.title', { name })}
      message={t('students.delete.message')}
      errorMessage={useFailureMessage(deletion.error)}
      confirmLabel={t('common.delete')}
      isPending={deletion.isPending}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
