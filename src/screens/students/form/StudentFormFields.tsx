import range from 'lodash/range';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BeltBar } from '../../../components/belts/BeltBar';
import { BeltPicker } from '../../../components/belts/BeltPicker';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { useStoreSelector } from '../../../redux/hooks';
import { selectBelts, selectBeltsById } from '../../../redux/selectors';
import { NamesakeNotice } from './NamesakeNotice';
import type { StudentForm } from './useStudentForm';

interface StudentFormFieldsProps {
  control: StudentForm['control'];
  studentId: string;
  isNewStudent: boolean;
}

export function StudentFormFields({
  control,
  studentId,
  isNewStudent,
}: StudentFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const belts = useStoreSelector(selectBelts);
  const beltsById = useStoreSelector(selectBeltsById);
  const beltId = useController({ control, name: 'beltId' });
  const stripes = useController({ control, name: 'stripes' }).field;
  const active = useController({ control, name: 'active' }).field;
  const belt = beltsById[beltId.field.value];

  function changeBelt(newBeltId: string): void {
    beltId.field.onChange(newBeltId);
    stripes.onChange(
      Math.min(stripes.value, beltsById[newBeltId]?.maxStripes ?? 0),
    );
  }

  function getBeltHint(): string | undefined {
    if (belts.length === 0) {
      return t('students.form.noBelts');
    }
    return isNewStudent ? undefined : t('students.form.correctionHint');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('common.name')}
        icon={User}
        autoFocus={isNewStudent}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <NamesakeNotice
        control={control}
        studentId={studentId}
        isNewStudent={isNewStudent}
      />
      <BeltPicker
        label={t('students.form.belt')}
        hint={getBeltHint()}
        error={beltId.fieldState.error?.message}
        belts={belts}
        value={beltId.field.value}
        onChange={changeBelt}
      />
      {belt && belt.maxStripes > 0 && (
        <FieldFrame label={t('common.stripesLabel')}>
          <ChipGroup
            label={t('common.stripesLabel')}
            options={range(belt.maxStripes + 1).map(count => ({
              value: count,
              label: String(count),
            }))}
            value={stripes.value}
            onChange={stripes.onChange}
          />
          <BeltBar
            belt={belt}
            stripes={stripes.value}
            height={36}
            showsNextStripe={false}
          />
        </FieldFrame>
      )}
      <FormTextField
        control={control}
        name="classesSinceLastAward"
        label={t('students.form.classCount')}
        hint={isNewStudent ? t('students.form.startingCountHint') : undefined}
        icon={Hash}
        placeholder="0"
        inputMode="numeric"
      />
      <RowGroup>
        <SwitchRow
          title={t('common.active')}
          subtitle={t('students.form.activeHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </RowGroup>
    </>
  );
}
