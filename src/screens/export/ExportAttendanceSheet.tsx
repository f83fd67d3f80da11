import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { Notice } from '../../components/feedback/Notice';
import { ChipGroup } from '../../components/inputs/ChipGroup';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { Typography } from '../../components/text/Typography';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useScheduleState } from '../../hooks/useScheduleState';
import { useGymId, useStoreSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors';
import { useExportAttendanceMutation } from '../../services/api/staff-api.generated';
import { ConnectionNotice } from '../import/ConnectionNotice';
import {
  type DateRange,
  getPeriodRange,
  type Period,
  PERIODS,
} from './export-periods';

export function ExportAttendanceSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const gymId = useGymId();
  const { today } = useScheduleState();
  const { fileSharer } = useAdapters();
  const pendingCount = useStoreSelector(
    state => selectSyncStatus(state).pendingOperationCount,
  );
  const [selection, setSelection] = useState<Period | DateRange>('thisMonth');
  const period = typeof selection === 'string' ? selection : null;
  const { from, to } =
    typeof selection === 'string'
      ? getPeriodRange(selection, today)
      : selection;
  const isReversed = from > to;

  const [exportAttendance] = useExportAttendanceMutation();
  const shareExport = useAsyncAction(async () => {
    const bytes = await exportAttendance({ gymId, from, to }).unwrap();
    await fileSharer.shareCsv(`attendance-${from}-to-${to}.csv`, bytes);
    onClose();
  });
  const errorMessage = useFailureMessage(shareExport.error);

  return (
    <Sheet
      title={t('attendance.export')}
      errorMessage={errorMessage}
      footer={
        <PillButton
          label={t('common.export')}
          icon={Share}
          disabled={isReversed}
          isLoading={shareExport.isPending}
          onPress={shareExport.run}
        />
      }
      onClose={onClose}
    >
      {!errorMessage && <ConnectionNotice />}
      <Typography color="textMuted">
        {t('imports.export.attendance.message')}
      </Typography>
      <ChipGroup<Period>
        label={t('imports.export.attendance.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`imports.export.attendance.periods.${value}`),
        }))}
        value={period}
        onChange={setSelection}
      />
      <DateTimeField
        mode="date"
        label={t('imports.export.attendance.from')}
        value={from}
        maximumDate={today}
        onChange={date => setSelection({ from: date, to })}
      />
      <DateTimeField
        mode="date"
        label={t('imports.export.attendance.to')}
        error={
          isReversed ? t('imports.export.attendance.reversedRange') : undefined
        }
        value={to}
        maximumDate={today}
        onChange={date => setSelection({ from, to: date })}
      />
      {pendingCount > 0 && (
        <Notice
          message={t('imports.export.attendance.pending', {
            count: pendingCount,
          })}
        />
      )}
    </Sheet>
  );
}
