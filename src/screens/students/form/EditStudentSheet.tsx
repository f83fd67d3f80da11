import isEmpty from 'lodash/isEmpty';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Sheet } from '../../../components/dialogs/Sheet';
import { useToast } from '../../../hooks/useToast';
import { useGymId } from '../../../redux/hooks';
import { useUpdateStudentMutation } from '../../../services/api/staff-api.generated';
import type { Student } from '../../../types/api';
import { pickChangedFields } from '../../../utils/changed-fields';
import { DeleteStudentDialog } from './DeleteStudentDialog';
import { StudentFormFields } from './StudentFormFields';
import { useStudentForm, type StudentFields } from './useStudentForm';

interface EditStudentSheetProps {
  student: Student;
  onDeleted(): void;
  onClose(): void;
}

export function EditStudentSheet({
  student,
  onDeleted,
  onClose,
}: EditStudentSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const gymId = useGymId();
  const [updateStudent] = useUpdateStudentMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // Only what differs from these values is sent, so a check-in or an award made while the form is open survives.
  const [studentAtOpen] = useState(student);
  const { form, submit, isPending, errorMessage } = useStudentForm(
    {
      displayName: studentAtOpen.displayName,
      beltId: studentAtOpen.beltId,
      stripes: studentAtOpen.stripes,
      classesSinceLastAward: String(studentAtOpen.classesSinceLastAward),
      active: studentAtOpen.active,
    },
    saveChanges,
  );

  function describeSuccess({ displayName, active }: StudentFields): string {
    if (active === studentAtOpen.active) {
      return t('students.form.saved', { name: displayName });
    }
    return t(
      active ? 'students.form.reactivated' : 'students.form.deactivated',
      { name: displayName },
    );
  }

  async function saveChanges(fields: StudentFields): Promise<void> {
    const changes = pickChangedFields(fields, studentAtOpen);
    if (!isEmpty(changes)) {
      await updateStudent({
        gymId,
        id: student.id,
        updateStudentRequest: changes,
      }).unwrap();
      showToast(describeSuccess(fields));
    }
    onClose();
  }

  return (
    <Sheet
      title={t('students.form.editTitle')}
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={isPending}
      errorMessage={errorMessage}
      onClose={onClose}
      footer={
        <PillButton
          label={t('common.save')}
          isLoading={isPending}
          onPress={submit}
        />
      }
    >
      <StudentFormFields
        control={form.control}
        studentId={student.id}
        isNewStudent={false}
      />
      <PillButton
        label={t('students.delete.action')}
        icon={Trash}
        variant="dangerLink"
        isCompact
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteStudentDialog
          student={student}
          onDeleted={onDeleted}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Sheet>
  );
}
