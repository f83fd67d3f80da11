import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { PillButton } from '../../../components/buttons/PillButton';
import { Sheet } from '../../../components/dialogs/Sheet';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { StudentChecklist } from '../../../components/students/StudentChecklist';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useGymId, useStoreSelector } from '../../../redux/hooks';
import { selectActiveRoster } from '../../../redux/selectors';
import { useCreateManualCheckInsMutation } from '../../../services/api/staff-api.generated';
import type { Session } from '../../../types/api';
import type { CheckInEntry } from './useSessionCheckIns';

interface AddCheckInsSheetProps {
  session: Session;
  activeEntries: CheckInEntry[];
  onClose(): void;
}

export function AddCheckInsSheet({
  session,
  activeEntries,
  onClose,
}: AddCheckInsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const showToast = useToast();
  const gymId = useGymId();
  const activeRoster = useStoreSelector(selectActiveRoster);
  const [createManualCheckIns] = useCreateManualCheckInsMutation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // Fixed while the sheet is open, so that a sync never moves a row under a finger.
  const [roster] = useState(() => {
    const checkedInIds = new Set(activeEntries.map(entry => entry.studentId));
    return activeRoster.filter(({ student }) => !checkedInIds.has(student.id));
  });
  // A retry sends the same ids.
  const [getCheckInId] = useState(() =>
    memoize((_studentId: string) => createUuid()),
  );

  const save = useAsyncAction(async () => {
    for (const studentIds of chunk(selectedIds, API_LIMITS.batchMaxSize)) {
      const checkIns = studentIds.map(studentId => ({
        id: getCheckInId(studentId),
        studentId,
      }));
      await createManualCheckIns({
        gymId,
        sessionId: session.id,
        manualCheckInsRequest: { checkIns },
      }).unwrap();
    }
    onClose();
    showToast(t('attendance.add.added', { count: selectedIds.length }));
  });
  const errorMessage = useFailureMessage(save.error);
  const hasSelection = selectedIds.length > 0;

  return (
    <Sheet
      title={t('attendance.add.title')}
      subtitle={`${session.title} · ${formatDate(session.date, 'short')} · ${formatTime(session.startTime)}`}
      hasOwnList
      hasUnsavedChanges={hasSelection}
      isSaving={save.isPending}
      errorMessage={errorMessage}
      onClose={onClose}
      footer={
        <PillButton
          label={
            hasSelection
              ? t('attendance.add.submit', { count: selectedIds.length })
              : t('attendance.add.submitNone')
          }
          disabled={!hasSelection}
          isLoading={save.isPending}
          onPress={save.run}
        />
      }
    >
      <StudentChecklist
        roster={roster}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('attendance.add.nobodyLeft')}
            message={t('attendance.add.nobodyLeftMessage')}
          />
        }
      />
    </Sheet>
  );
}
