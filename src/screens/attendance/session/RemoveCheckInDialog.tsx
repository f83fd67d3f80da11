import { zodResolver } from '@hookform/resolvers/zod';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '../../../components/dialogs/Dialog';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useToast } from '../../../hooks/useToast';
import { createTextSchema } from '../../../i18n/field-schemas';
import { useRemoveCheckInMutation } from '../../../services/api/staff-api.generated';
import type { RemovalTarget } from './CheckInRow';

const COMMON_REASON_KEYS = [
  'attendance.remove.wrongName',
  'attendance.remove.wrongClass',
  'attendance.remove.didNotTrain',
] as const;

interface RemoveCheckInDialogProps {
  target: RemovalTarget;
  sessionTitle: string;
  onClose(): void;
}

export function RemoveCheckInDialog({
  target,
  sessionTitle,
  onClose,
}: RemoveCheckInDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [removeCheckIn] = useRemoveCheckInMutation();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        reason: createTextSchema(t, API_LIMITS.removalReasonMaxLength),
      }),
    ),
    defaultValues: { reason: '' },
  });
  const { submit, isPending, errorMessage } = useFormSubmission(
    form,
    async removeCheckInRequest => {
      await removeCheckIn({
        id: target.checkInId,
        removeCheckInRequest,
      }).unwrap();
      onClose();
      showToast(t('attendance.remove.removed', { name: target.studentName }));
    },
  );

  return (
    <Dialog
      icon={UserMinus}
      tone="danger"
      title={t('attendance.remove.title', {
        name: target.studentName,
        title: sessionTitle,
      })}
      message={t('attendance.remove.message')}
      confirmLabel={t('attendance.remove.confirm')}
      errorMessage={errorMessage}
      isPending={isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <ChipGroup
        label={t('attendance.remove.commonReasons')}
        options={COMMON_REASON_KEYS.map(key => ({
          value: t(key),
          label: t(key),
        }))}
        value={form.watch('reason')}
        onChange={reason =>
          form.setValue('reason', reason, { shouldValidate: true })
        }
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('attendance.remove.reason')}
        isLabelHidden
        icon={MessageSquare}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
