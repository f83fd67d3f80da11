import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { PillButton } from '../../components/buttons/PillButton';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { LoginRequest } from '../../types/api';
import { SPACING } from '../../themes/metrics';
import {
  createAccountEmailSchema,
  createPasswordSchema,
  EMAIL_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from './account-fields';

interface CredentialsFormProps {
  defaultEmail?: string;
  /** Shown when `onSubmit` rejects with `not_a_member`. */
  notAMemberMessage: string;
  /** Lets a password manager fill the fields. Never set it on a screen that students can open. */
  allowsAutofill?: boolean;
  onSubmit(credentials: LoginRequest): Promise<void>;
  /** Further buttons. */
  children?: ReactNode;
}

export function CredentialsForm({
  defaultEmail = '',
  notAMemberMessage,
  allowsAutofill = false,
  onSubmit,
  children,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { email: defaultEmail, password: '' },
    resolver: zodResolver(
      z.object({
        email: createAccountEmailSchema(t),
        password: createPasswordSchema(t),
      }),
    ),
  });
  const { submit, isPending, errorMessage } = useFormSubmission(
    form,
    onSubmit,
    {
      invalid_credentials: {
        field: 'password',
        message: t('access.signIn.wrongCredentials'),
      },
      not_a_member: { field: 'root', message: notAMemberMessage },
    },
  );

  return (
    <View style={styles.form}>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('access.signIn.email')}
        isLabelHidden
        autoComplete={allowsAutofill ? 'username' : 'off'}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label={t('access.signIn.password')}
        isLabelHidden
        autoComplete={allowsAutofill ? 'current-password' : 'off'}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <PillButton
        label={t('access.signIn.submit')}
        isLoading={isPending}
        onPress={submit}
        style={styles.submitButton}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  submitButton: { marginTop: SPACING.sm },
});
