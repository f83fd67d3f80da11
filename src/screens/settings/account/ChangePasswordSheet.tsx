import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useToast } from '../../../hooks/useToast';
import { useChangePasswordMutation } from '../../../services/api/staff-api.generated';
import {
  createNewPasswordSchema,
  createPasswordSchema,
  PASSWORD_FIELD_PROPS,
} from '../../auth/account-fields';
import { AccountFormSheet } from '../../auth/AccountFormSheet';

export function ChangePasswordSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
    resolver: zodResolver(
      z
        .object({
          currentPassword: createPasswordSchema(t),
          newPassword: createNewPasswordSchema(t),
          confirmation: z.string(),
        })
        .refine(values => values.newPassword === values.confirmation, {
          path: ['confirmation'],
          message: t('settings.password.mismatch'),
        }),
    ),
  });
  const submission = useFormSubmission(
    form,
    async ({ currentPassword, newPassword }) => {
      await changePassword({
        changePasswordRequest: { currentPassword, newPassword },
      }).unwrap();
      showToast(t('settings.password.done'));
      onClose();
    },
    {
      wrong_password: {
        field: 'currentPassword',
        message: t('common.errors.wrongPassword'),
      },
    },
  );

  return (
    <AccountFormSheet
      title={t('settings.password.title')}
      message={t('settings.password.message')}
      submitLabel={t('settings.password.submit')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        deps={['confirmation']}
        label={t('settings.password.new')}
        hint={t('common.validation.minLength', {
          min: API_LIMITS.passwordMinLength,
        })}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="confirmation"
        label={t('settings.password.confirmation')}
        onSubmitEditing={submission.submit}
      />
    </AccountFormSheet>
  );
}
