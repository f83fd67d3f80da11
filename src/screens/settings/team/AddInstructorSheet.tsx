import { zodResolver } from '@hookform/resolvers/zod';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useToast } from '../../../hooks/useToast';
import {
  createEmailSchema,
  createTextSchema,
} from '../../../i18n/field-schemas';
import { useGymId } from '../../../redux/hooks';
import { useAddStaffMemberMutation } from '../../../services/api/staff-api.generated';
import {
  createNewPasswordSchema,
  createPasswordSchema,
  EMAIL_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from '../../auth/account-fields';
import { AccountFormSheet } from '../../auth/AccountFormSheet';
import {
  createOwnerPasswordRefusal,
  OwnerPasswordField,
} from './OwnerPasswordField';

export function AddInstructorSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const gymId = useGymId();
  const [addStaffMember] = useAddStaffMemberMutation();
  const form = useForm({
    defaultValues: {
      displayName: '',
      email: '',
      accountPassword: '',
      password: '',
    },
    resolver: zodResolver(
      z.object({
        displayName: createTextSchema(t, API_LIMITS.staffNameMaxLength),
        email: createEmailSchema(t),
        accountPassword: createNewPasswordSchema(t),
        password: createPasswordSchema(t),
      }),
    ),
  });
  const submission = useFormSubmission(
    form,
    async addStaffRequest => {
      const member = await addStaffMember({ gymId, addStaffRequest }).unwrap();
      showToast(t('common.personAdded', { name: member.displayName }));
      onClose();
    },
    {
      ...createOwnerPasswordRefusal(t),
      already_a_member: {
        field: 'email',
        message: t('settings.addInstructor.alreadyAMember'),
      },
      account_exists: {
        field: 'accountPassword',
        message: t('settings.addInstructor.accountExists'),
      },
      password_set_by_another_gym: {
        field: 'accountPassword',
        message: t('settings.addInstructor.passwordSetByAnotherGym'),
      },
    },
  );

  return (
    <AccountFormSheet
      title={t('settings.addInstructor.title')}
      message={t('settings.addInstructor.message')}
      submitLabel={t('settings.addInstructor.title')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        icon={UserRound}
        label={t('common.name')}
        autoCapitalize="words"
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('access.signIn.email')}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="accountPassword"
        label={t('settings.addInstructor.accountPassword')}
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
