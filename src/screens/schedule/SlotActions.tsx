import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import type { ClassSlot } from '../../types/api';
import { CancellationSheet } from './CancellationSheet';
import { DeleteSlotDialog } from './DeleteSlotDialog';

interface SlotActionsProps {
  slot: ClassSlot;
  today: string;
  onDeleted(): void;
}

export function SlotActions({
  slot,
  today,
  onDeleted,
}: SlotActionsProps): ReactElement {
  const { t } = useTranslation();
  const [openModal, setOpenModal] = useState<'cancel' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarOff}
          title={t('schedule.slot.cancelDate')}
          hasChevron
          onPress={() => setOpenModal('cancel')}
        />
        <ListRow
          icon={Trash}
          iconColor="danger"
          title={t('schedule.slot.delete')}
          titleColor="danger"
          onPress={() => setOpenModal('delete')}
        />
      </RowGroup>
      {openModal === 'cancel' && (
        <CancellationSheet slot={slot} today={today} onClose={closeModal} />
      )}
      {openModal === 'delete' && (
        <DeleteSlotDialog
          slot={slot}
          onDeleted={onDeleted}
          onClose={closeModal}
        />
      )}
    </>
  );
}
