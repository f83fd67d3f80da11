import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/inputs/FormTextField';
import {
  createNewPinSchema,
  EMPTY_NEW_PIN,
  NewPinFields,
} from '../../components/inputs/NewPinFields';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useStaffPinChange } from '../../hooks/useStaffPinChange';
import { useToast } from '../../hooks/useToast';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectAccount,
  selectIsOwner,
  selectIsSignInRequired,
} from '../../redux/selectors';
import {
  createAccountEmailSchema,
  createPasswordSchema,
  EMAIL_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from '../auth/account-fields';
import { AccountFormSheet } from '../auth/AccountFormSheet';

interface NewPinSheetProps {
  onSaved(): void;
  onClose(): void;
}

/** Sets the staff PIN with an owner's password, from the PIN pad or from Settings. */
export function NewPinSheet({
  onSaved,
  onClose,
}: NewPinSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const changeStaffPin = useStaffPinChange();
  const account = useStoreSelector(selectAccount);
  const isOwner = useStoreSelector(selectIsOwner);
  const isSignInRequired = useStoreSelector(selectIsSignInRequired);
  // A session may have ended because its owner left the gym.
  const asksForEmail = !isOwner || isSignInRequired;

  const form = useForm({
    defaultValues: {
      email: isOwner && account ? account.user.email : '',
      password: '',
      newPin: EMPTY_NEW_PIN,
    },
    resolver: zodResolver(
      z.object({
        email: createAccountEmailSchema(t),
        password: createPasswordSchema(t),
        newPin: createNewPinSchema(t),
      }),
    ),
  });
  const wrongCredentials = {
    field: 'password',
    message: asksForEmail
      ? t('access.newPin.wrongCredentials')
      : t('common.errors.wrongPassword'),
  } as const;
  const submission = useFormSubmission(
    form,
    async ({ newPin, ...ownerCredentials }) => {
      await changeStaffPin(newPin, ownerCredentials);
      showToast(t('access.newPin.done'));
      onSaved();
    },
    {
      wrong_password: wrongCredentials,
      invalid_credentials: wrongCredentials,
      not_a_member: wrongCredentials,
    },
  );

  return (
    <AccountFormSheet
      title={t('access.newPin.title')}
      message={t('access.newPin.message')}
      submitLabel={t('access.newPin.submit')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      {isSignInRequired && <Notice message={t('access.newPin.signInNotice')} />}
      {asksForEmail && (
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
          label={t('access.newPin.ownerEmail')}
        />
      )}
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('access.newPin.ownerPassword')}
      />
      <NewPinFields
        control={form.control}
        pinName="newPin.pin"
        confirmationName="newPin.confirmation"
        onSubmit={submission.submit}
      />
    </AccountFormSheet>
  );
}
