import type { ReactElement, ReactNode } from 'react';
import { PillButton } from '../../components/buttons/PillButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { Typography } from '../../components/text/Typography';
import type { FormSubmission } from '../../hooks/useFormSubmission';

interface AccountFormSheetProps {
  title: string;
  /** What saving does. */
  message: string;
  submitLabel: string;
  submission: FormSubmission;
  isDirty: boolean;
  onClose(): void;
  /** Fields. */
  children: ReactNode;
}

/** The frame of the forms that set a password or the PIN. */
export function AccountFormSheet({
  title,
  message,
  submitLabel,
  submission,
  isDirty,
  onClose,
  children,
}: AccountFormSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      isSaving={submission.isPending}
      errorMessage={submission.errorMessage}
      onClose={onClose}
      footer={
        <PillButton
          label={submitLabel}
          isLoading={submission.isPending}
          onPress={submission.submit}
        />
      }
    >
      <Typography color="textMuted">{message}</Typography>
      {children}
    </Sheet>
  );
}
