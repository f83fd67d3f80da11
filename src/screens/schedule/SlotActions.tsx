import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { SPACING } from '../../themes/metrics';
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
      <View style={styles.buttons}>
        <PillButton
          label={t('schedule.slot.cancelDate')}
          icon={CalendarOff}
          variant="secondary"
          isCompact
          onPress={() => setOpenModal('cancel')}
        />
        <PillButton
          label={t('common.delete')}
          accessibilityLabel={t('schedule.slot.delete')}
          icon={Trash}
          variant="dangerLink"
          isCompact
          onPress={() => setOpenModal('delete')}
        />
      </View>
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

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
