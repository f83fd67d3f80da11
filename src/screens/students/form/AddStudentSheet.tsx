import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { PillButton } from '../../../components/buttons/PillButton';
import { Sheet } from '../../../components/dialogs/Sheet';
import { useToast } from '../../../hooks/useToast';
import { useGymId, useStoreSelector } from '../../../redux/hooks';
import { selectBelts } from '../../../redux/selectors';
import { useCreateStudentMutation } from '../../../services/api/staff-api.generated';
import { StudentFormFields } from './StudentFormFields';
import { useStudentForm, type StudentFields } from './useStudentForm';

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
  // Kept across retries, so that a lost reply never adds the student twice.
  const [studentId, setStudentId] = useState(() => createUuid());
  const addsAnotherRef = useRef(false);
  const { form, submit, isPending, errorMessage } = useStudentForm(
    { ...BLANK_VALUES, beltId: firstBeltId ?? '' },
    saveStudent,
  );

  async function saveStudent(fields: StudentFields): Promise<void> {
    await createStudent({
      gymId,
      createStudentRequest: { id: studentId, ...fields },
    }).unwrap();
    showToast(t('common.personAdded', { name: fields.displayName }));
    onAdded?.(studentId);
    if (addsAnotherRef.current) {
      form.reset({ ...BLANK_VALUES, beltId: fields.beltId });
      setStudentId(createUuid());
    } else {
      onClose();
    }
  }

  function submitForm(addsAnother: boolean): void {
    addsAnotherRef.current = addsAnother;
    void submit();
  }

  return (
    <Sheet
      title={t('students.form.addTitle')}
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={isPending}
      errorMessage={errorMessage}
      onClose={onClose}
      footer={
        <>
          <PillButton
            label={t('students.form.saveAndAddAnother')}
            variant="secondary"
            isLoading={isPending && addsAnotherRef.current}
            onPress={() => submitForm(true)}
          />
          <PillButton
            label={t('common.save')}
            isLoading={isPending && !addsAnotherRef.current}
            onPress={() => submitForm(false)}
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
      />
    </Sheet>
  );
}
