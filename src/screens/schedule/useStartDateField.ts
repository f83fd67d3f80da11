import { useController } from 'react-hook-form';
import { getWeekday } from '../../utils/gym-time';
import type { CancellationForm } from './cancellation-form';

interface StartDateField {
  value: string;
  error: string | undefined;
  onChange(date: string): void;
}

/** Both scopes share `startDate`, and changing it keeps the other fields consistent with it. */
export function useStartDateField(form: CancellationForm): StartDateField {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'startDate',
  });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange(date) {
      const endDate = form.getValues('endDate');
      if (endDate === field.value || endDate < date) {
        form.setValue('endDate', date);
      }
      if (getWeekday(date) !== getWeekday(field.value)) {
        form.setValue('slotId', null);
      }
      form.clearErrors('endDate');
      field.onChange(date);
    },
  };
}
