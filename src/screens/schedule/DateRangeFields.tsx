import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { useStoreSelector } from '../../redux/hooks';
import { selectSlots } from '../../redux/selectors';
import { countClassesInRange } from '../../utils/cancellations';
import type { CancellationForm } from './cancellation-form';
import { useStartDateField } from './useStartDateField';

export function DateRangeFields({
  form,
}: {
  form: CancellationForm;
}): ReactElement {
  const { t } = useTranslation();
  const slots = useStoreSelector(selectSlots);
  const start = useStartDateField(form);
  const end = useController({ control: form.control, name: 'endDate' });
  const classCount = countClassesInRange(slots, start.value, end.field.value);

  return (
    <>
      <DateTimeField
        {...start}
        label={t('schedule.cancel.firstDay')}
        mode="date"
      />
      <DateTimeField
        label={t('schedule.cancel.lastDay')}
        error={end.fieldState.error?.message}
        mode="date"
        value={end.field.value}
        onChange={end.field.onChange}
      />
      {start.value <= end.field.value && (
        <Notice
          tone={classCount > 0 ? 'warning' : 'neutral'}
          icon={CalendarOff}
          message={
            classCount > 0
              ? t('schedule.cancel.classCount', { count: classCount })
              : t('schedule.cancel.noClassesInRange')
          }
        />
      )}
    </>
  );
}
