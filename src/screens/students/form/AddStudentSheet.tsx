import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { PillButton } from '../../../components/buttons/PillButton';
import { Sheet } from '../../../components/dialogs/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { useGymId, useStoreSelector } from '../../../redux/hooks';
import { selectBelts } from '../../../redux/selectors';
import { useCreateStudentMutation } from '../../../services/api/staff-api.generated';
import { StudentFormFields } from './StudentFormFields';
import {
  describeSaveErrors,
  useStudentForm,
  type StudentFields,
} from './useStudentForm';

const BLANK_VALUES = {
  displayName: '',
  stripes: 0,
  classesSinceLastAward: '',
  active: true,
};

interface AddStudentSheetProps {
  onAdded?(studentId: string): void;
  onClose(): void;
}

export function AddStudentSheet({
  onAdded,
  onClose,
}: AddStudentSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const gymId = useGymId();
  const firstBeltId = useStoreSelector(state => selectBelts(state)[0]?.id);
  const [createStudent] = useCreateStudentMutation();
  const form = useStudentForm({ ...BLANK_VALUES, beltId: firstBeltId ?? '' });
  // Kept across retries, so that a lost reply never adds the student twice.
  const [studentId, setStudentId] = useState(() => createUuid());
  const [isAddingAnother, setIsAddingAnother] = useState(false);

  const save = useAsyncAction(
    async (fields: StudentFields, addsAnother: boolean) => {
      setIsAddingAnother(addsAnother);
      await createStudent({
        gymId,
        createStudentRequest: { id: studentId, ...fields },
      }).unwrap();
      showToast(t('students.form.added', { name: fields.displayName }));
      onAdded?.(studentId);
      if (addsAnother) {
        form.reset({ ...BLANK_VALUES, beltId: fields.beltId });
        setStudentId(createUuid());
      } else {
        onClose();
      }
    },
  );
  const errors = describeSaveErrors(t, save.error);

  return (
    <Sheet
      title={t('students.form.addTitle')}
      hasUnsavedChanges={form.formState.isDirty}
      errorMessage={errors.form}
      onClose={onClose}
      footer={
        <>
          <PillButton
            label={t('students.form.saveAndAddAnother')}
            variant="secondary"
            isLoading={save.isPending && isAddingAnother}
            onPress={form.handleSubmit(fields => save.run(fields, true))}
          />
          <PillButton
            label={t('common.save')}
            isLoading={save.isPending && !isAddingAnother}
            onPress={form.handleSubmit(fields => save.run(fields, false))}
          />
        </>
      }
    >
      <StudentFormFields
        // Remounting focuses the name field for the next student.
        key={studentId}
        control={form.control}
        studentId={studentId}
        isNewStudent
        beltError={errors.beltId}
      />
    </Sheet>
  );
}
