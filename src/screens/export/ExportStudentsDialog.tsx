import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/dialogs/Dialog';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useScheduleState } from '../../hooks/useScheduleState';
import { useGymId, useStoreSelector } from '../../redux/hooks';
import { selectRoster } from '../../redux/selectors';
import { useExportStudentsMutation } from '../../services/api/staff-api.generated';
import { ConnectionNotice } from '../import/ConnectionNotice';

export function ExportStudentsDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const gymId = useGymId();
  const { today } = useScheduleState();
  const { fileSharer } = useAdapters();
  const studentCount = useStoreSelector(state => selectRoster(state).length);
  const [exportStudents] = useExportStudentsMutation();
  const shareExport = useAsyncAction(async () => {
    const bytes = await exportStudents({ gymId }).unwrap();
    await fileSharer.shareCsv(`students-${today}.csv`, bytes);
    onClose();
  });
  const errorMessage = useFailureMessage(shareExport.error);

  return (
    <Dialog
      icon={Share}
      title={t('imports.export.students.title')}
      message={t('imports.export.students.message', { count: studentCount })}
      errorMessage={errorMessage}
      confirmLabel={t('common.export')}
      isPending={shareExport.isPending}
      onConfirm={shareExport.run}
      onClose={onClose}
    >
      {!errorMessage && <ConnectionNotice />}
    </Dialog>
  );
}
