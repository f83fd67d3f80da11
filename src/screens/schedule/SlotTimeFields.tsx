import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { MINUTES_PER_HOUR } from '../../constants/time';
import {
  addMinutes,
  endsOnNextDay,
  getDurationMin,
  type SlotTimes,
} from '../../utils/slot-times';
import type { SlotForm } from './slot-form';

function formatDuration(t: TFunction, durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('schedule.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('schedule.duration.hours', { hours })
    : t('schedule.duration.hoursAndMinutes', { hours, minutes });
}

function describeLength(t: TFunction, times: SlotTimes): string {
  return t(
    endsOnNextDay(times)
      ? 'schedule.slot.lengthPastMidnight'
      : 'schedule.slot.length',
    { duration: formatDuration(t, getDurationMin(times)) },
  );
}

export function SlotTimeFields({ form }: { form: SlotForm }): ReactElement {
  const { t } = useTranslation();
  const start = useController({ control: form.control, name: 'startTime' });
  const end = useController({ control: form.control, name: 'endTime' });
  const times = { startTime: start.field.value, endTime: end.field.value };

  /** The class keeps its length, as in a calendar app. */
  function moveClass(startTime: string): void {
    const durationMin = getDurationMin(times);
    start.field.onChange(startTime);
    // Equal times have no length to keep, and moving the start is how staff separate them.
    end.field.onChange(
      durationMin > 0 ? addMinutes(startTime, durationMin) : times.endTime,
    );
  }

  return (
    <>
      <DateTimeField
        label={t('schedule.slot.startTime')}
        mode="time"
        value={times.startTime}
        onChange={moveClass}
      />
      <DateTimeField
        label={t('schedule.slot.endTime')}
        hint={describeLength(t, times)}
        error={end.fieldState.error?.message}
        mode="time"
        value={times.endTime}
        onChange={end.field.onChange}
      />
    </>
  );
}
