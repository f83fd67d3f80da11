import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import { ChoiceRow } from '../../components/inputs/ChoiceRow';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useStoreSelector } from '../../redux/hooks';
import { selectCancellations, selectSlots } from '../../redux/selectors';
import { findCancellation } from '../../utils/class-windows';
import { getWeekday } from '../../utils/gym-time';
import { listDaySlots } from '../../utils/week-schedule';
import type { CancellationForm } from './cancellation-form';
import { useStartDateField } from './useStartDateField';

export function OneClassFields({
  form,
}: {
  form: CancellationForm;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const slots = useStoreSelector(selectSlots);
  const cancellations = useStoreSelector(selectCancellations);
  const date = useStartDateField(form);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'slotId',
  });
  const daySlots = listDaySlots(slots, getWeekday(date.value));

  return (
    <>
      <DateTimeField {...date} label={t('common.date')} mode="date" />
      <FieldFrame
        label={t('schedule.cancel.class')}
        error={fieldState.error?.message}
      >
        <RowGroup>
          {daySlots.length === 0 && (
            <ListRow
              title={t('common.noClassesOnDay')}
              titleColor="textMuted"
            />
          )}
          {daySlots.map(slot => (
            <ChoiceRow
              key={slot.id}
              role="radio"
              title={slot.title}
              subtitle={formatTimeRange(slot.startTime, slot.endTime)}
              isChecked={slot.id === field.value}
              accessory={
                findCancellation(cancellations, slot.id, date.value) && (
                  <Badge
                    label={t('common.classCancelled')}
                    tone="warning"
                    isSmall
                  />
                )
              }
              onPress={() => field.onChange(slot.id)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
    </>
  );
}
