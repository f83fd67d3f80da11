import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useToast } from '../../../hooks/useToast';
import { useGymId } from '../../../redux/hooks';
import { useUpdateStudentMutation } from '../../../services/api/staff-api.generated';
import type { Student } from '../../../types/api';

export function InactiveNotice({
  student,
}: {
  student: Student;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const gymId = useGymId();
  const [updateStudent] = useUpdateStudentMutation();
  const reactivation = useAsyncAction(async () => {
    await updateStudent({
      gymId,
      id: student.id,
      updateStudentRequest: { active: true },
    }).unwrap();
    showToast(t('students.form.reactivated', { name: student.displayName }));
  });
  const errorMessage = useFailureMessage(reactivation.error);

  return (
    <>
      <Notice
        icon={UserX}
        message={t('students.progress.inactive')}
        action={{
          label: t('students.progress.reactivate'),
          onPress: reactivation.run,
        }}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </>
  );
}
