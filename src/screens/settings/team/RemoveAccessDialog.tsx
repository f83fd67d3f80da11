import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog, type DialogProps } from '../../../components/dialogs/Dialog';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useToast } from '../../../hooks/useToast';
import type { PasswordConfirmation } from '../../../types/api';
import { createPasswordSchema } from '../../auth/account-fields';
import {
  createOwnerPasswordRefusal,
  OwnerPasswordField,
} from './OwnerPasswordField';

interface RemoveAccessDialogProps extends Pick<
  DialogProps,
  'icon' | 'title' | 'message' | 'confirmLabel' | 'onClose'
> {
  successMessage: string;
  onConfirm(passwordConfirmation: PasswordConfirmation): Promise<unknown>;
}

/** Confirms, with the owner's password, that a person or a device loses access to the gym. */
export function RemoveAccessDialog({
  successMessage,
  onConfirm,
  ...dialogProps
}: RemoveAccessDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(z.object({ password: createPasswordSchema(t) })),
  });
  const { submit, isPending, errorMessage } = useFormSubmission(
    form,
    async passwordConfirmation => {
      await onConfirm(passwordConfirmation);
      showToast(successMessage);
      dialogProps.onClose();
    },
    createOwnerPasswordRefusal(t),
  );
  return (
    <Dialog
      {...dialogProps}
      tone="danger"
      errorMessage={errorMessage}
      isPending={isPending}
      onConfirm={submit}
    >
      <OwnerPasswordField
        control={form.control}
        name="password"
        onSubmit={submit}
      />
    </Dialog>
  );
}
