import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useToast } from '../../../hooks/useToast';
import { useResetStaffPasswordMutation } from '../../../services/api/staff-api.generated';
import type { StaffMember } from '../../../types/api';
import {
  createNewPasswordSchema,
  createPasswordSchema,
  PASSWORD_FIELD_PROPS,
} from '../../auth/account-fields';
import { AccountFormSheet } from '../../auth/AccountFormSheet';
import {
  createOwnerPasswordRefusal,
  OwnerPasswordField,
} from './OwnerPasswordField';

interface ResetPasswordSheetProps {
  member: StaffMember;
  onClose(): void;
}

export function ResetPasswordSheet({
  member: { gymId, userId, displayName: name },
  onClose,
}: ResetPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [resetStaffPassword] = useResetStaffPasswordMutation();
  const form = useForm({
    defaultValues: { newPassword: '', password: '' },
    resolver: zodResolver(
      z.object({
        newPassword: createNewPasswordSchema(t),
        password: createPasswordSchema(t),
      }),
    ),
  });
  const submission = useFormSubmission(
    form,
    async resetStaffPasswordRequest => {
      await resetStaffPassword({
        gymId,
        userId,
        resetStaffPasswordRequest,
      }).unwrap();
      showToast(t('settings.resetPassword.done', { name }));
      onClose();
    },
    {
      ...createOwnerPasswordRefusal(t),
      account_shared: {
        field: 'root',
        message: t('settings.resetPassword.accountShared'),
      },
    },
  );

  return (
    <AccountFormSheet
      title={t('settings.resetPassword.title', { name })}
      message={t('settings.resetPassword.message')}
      submitLabel={t('settings.resetPassword.submit')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('settings.resetPassword.newPassword')}
        hint={t('settings.instructors.passwordHint', {
          min: API_LIMITS.passwordMinLength,
        })}
      />
      <OwnerPasswordField
        control={form.control}
        name="password"
        onSubmit={submission.submit}
      />
    </AccountFormSheet>
  );
}
