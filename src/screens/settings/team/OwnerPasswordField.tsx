import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/inputs/FormTextField';
import type { RefusalMessages } from '../../../hooks/useFormSubmission';
import { PASSWORD_FIELD_PROPS } from '../../auth/account-fields';

export function createOwnerPasswordRefusal(
  t: TFunction,
): RefusalMessages<{ password: string }> {
  return {
    wrong_password: {
      field: 'password',
      message: t('common.errors.wrongPassword'),
    },
  };
}

interface OwnerPasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onSubmit(): void;
}

/** The PIN is shared, so the server asks an owner for their password before it changes who has access. */
export function OwnerPasswordField<Values extends FieldValues, Output>({
  control,
  name,
  onSubmit,
}: OwnerPasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...PASSWORD_FIELD_PROPS}
      control={control}
      name={name}
      label={t('settings.ownerPassword.label')}
      hint={t('settings.ownerPassword.hint')}
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
