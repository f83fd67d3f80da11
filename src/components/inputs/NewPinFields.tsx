import type { TFunction } from 'i18next';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { API_LIMITS } from '../../constants/api-limits.generated';
import { FormTextField } from './FormTextField';

const PIN_PATTERN = new RegExp(
  `^\\d{${API_LIMITS.staffPinMinLength},${API_LIMITS.staffPinMaxLength}}$`,
);

export interface NewPinValues {
  pin: string;
  confirmation: string;
}

export const EMPTY_NEW_PIN: NewPinValues = { pin: '', confirmation: '' };

/** Nested in a form's schema under one key. The output is the PIN. */
export function createNewPinSchema(
  t: TFunction,
): z.ZodType<string, NewPinValues> {
  return z
    .object({
      pin: z.string().regex(PIN_PATTERN, t('common.validation.pin')),
      confirmation: z.string(),
    })
    .refine(values => values.pin === values.confirmation, {
      path: ['confirmation'],
      message: t('common.validation.pinMismatch'),
    })
    .transform(values => values.pin);
}

interface NewPinFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  pinName: FieldPathByValue<Values, string>;
  confirmationName: FieldPathByValue<Values, string>;
  onSubmit?(): void;
}

/** The staff PIN, typed twice. Renders two siblings, so the parent sets the gap. */
export function NewPinFields<Values extends FieldValues, Output>({
  control,
  pinName,
  confirmationName,
  onSubmit,
}: NewPinFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  // No `maxLength`: it would silently cut a longer PIN, which masked text hides.
  const sharedProps = {
    control,
    icon: KeyRound,
    isSecret: true,
    inputMode: 'numeric',
    autoComplete: 'off',
  } as const;
  return (
    <>
      <FormTextField
        {...sharedProps}
        name={pinName}
        deps={[confirmationName]}
        label={t('setup.pin.label')}
        hint={t('setup.pin.hint')}
      />
      <FormTextField
        {...sharedProps}
        name={confirmationName}
        label={t('setup.pin.confirmationLabel')}
        onSubmitEditing={() => onSubmit?.()}
      />
    </>
  );
}
