import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/dialogs/Dialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useDeleteSlotMutation } from '../../services/api/staff-api.generated';
import type { ClassSlot } from '../../types/api';

interface DeleteSlotDialogProps {
  slot: ClassSlot;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteSlotDialog({
  slot,
  onDeleted,
  onClose,
}: DeleteSlotDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const showToast = useToast();
  const [deleteSlot] = useDeleteSlotMutation();
  const deletion = useAsyncAction(async () => {
    await deleteSlot({ gymId: slot.gymId, id: slot.id }).unwrap();
    showToast(t('schedule.slot.deleted'));
    onDeleted();
  });
  const errorMessage = useFailureMessage(deletion.error);

  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title={t('schedule.slot.deleteTitle', { title: slot.title })}
      message={t('schedule.slot.deleteMessage', {
        weekday: formatWeekday(slot.weekday, 'long'),
        time: formatTime(slot.startTime),
      })}
      errorMessage={errorMessage}
      confirmLabel={t('common.delete')}
      isPending={deletion.isPending}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
