import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowGroup } from '../../components/layout/Card';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useToast } from '../../hooks/useToast';
import { useGymId } from '../../redux/hooks';
import {
  useCreateCancellationMutation,
  useDeleteCancellationMutation,
} from '../../services/api/staff-api.generated';
import type { Cancellation } from '../../types/api';
import { addDays } from '../../utils/gym-time';
import { CancellationRow } from './CancellationRow';
import { CancellationSheet } from './CancellationSheet';

interface CancellationListSheetProps {
  cancellations: Cancellation[];
  today: string;
  onClose(): void;
}

export function CancellationListSheet({
  cancellations,
  today,
  onClose,
}: CancellationListSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const gymId = useGymId();
  const [saveCancellation] = useCreateCancellationMutation();
  const [deleteCancellation] = useDeleteCancellationMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [restoringId, setRestoringId] = useState<string | null>(null);

  const restore = useAsyncAction(async (cancellation: Cancellation) => {
    setRestoringId(cancellation.id);
    if (cancellation.startDate < today) {
      // Repeating the id shortens the range, so its past days stay cancelled in Attendance.
      const endDate = addDays(today, -1);
      const createCancellationRequest = { ...cancellation, endDate };
      await saveCancellation({ gymId, createCancellationRequest }).unwrap();
    } else {
      await deleteCancellation({ gymId, id: cancellation.id }).unwrap();
    }
    showToast(t('schedule.cancellations.restored'));
  });
  const errorMessage = useFailureMessage(restore.error);

  return (
    <Sheet
      title={t('schedule.cancellations.title')}
      errorMessage={errorMessage}
      footer={
        <PillButton
          label={t('schedule.cancel.title')}
          icon={CalendarOff}
          onPress={() => setIsAdding(true)}
        />
      }
      onClose={onClose}
    >
      {cancellations.length === 0 ? (
        <EmptyState
          icon={CalendarCheck}
          title={t('schedule.cancellations.empty')}
          message={t('schedule.cancellations.emptyHint')}
        />
      ) : (
        <RowGroup>
          {cancellations.map(cancellation => (
            <CancellationRow
              key={cancellation.id}
              cancellation={cancellation}
              today={today}
              isRestoring={restore.isPending && restoringId === cancellation.id}
              onRestore={() => restore.run(cancellation)}
            />
          ))}
        </RowGroup>
      )}
      {isAdding && (
        <CancellationSheet today={today} onClose={() => setIsAdding(false)} />
      )}
    </Sheet>
  );
}
