import type { TFunction } from 'i18next';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { z } from 'zod';
import type { TextFieldProps } from '../../components/inputs/TextField';
import { API_LIMITS } from '../../constants/api-limits.generated';
import { createTextSchema } from '../../i18n/field-schemas';

export const EMAIL_FIELD_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
} satisfies Partial<TextFieldProps>;

/** The device is shared, so it is not offered to remember a password. */
export const PASSWORD_FIELD_PROPS = {
  icon: KeyRound,
  isSecret: true,
  autoComplete: 'off',
} satisfies Partial<TextFieldProps>;

/** Looser than `createEmailSchema`, so that it refuses no account that exists. */
export function createAccountEmailSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, API_LIMITS.emailMaxLength).includes(
    '@',
    t('common.validation.email'),
  );
}

function createUntrimmedSchema(t: TFunction): z.ZodString {
  const max = API_LIMITS.passwordMaxLength;
  return z.string().max(max, t('common.validation.maxLength', { max }));
}

export function createPasswordSchema(t: TFunction): z.ZodString {
  return createUntrimmedSchema(t).min(1, t('access.signIn.passwordRequired'));
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  const min = API_LIMITS.passwordMinLength;
  return createUntrimmedSchema(t).min(
    min,
    t('common.validation.minLength', { min }),
  );
}
