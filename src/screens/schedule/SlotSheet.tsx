import { zodResolver } from '@hookform/resolvers/zod';
import memoize from 'lodash/memoize';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { PillButton } from '../../components/buttons/PillButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useToast } from '../../hooks/useToast';
import { useGymId, useStoreSelector } from '../../redux/hooks';
import { selectSlots } from '../../redux/selectors';
import {
  useCreateSlotsMutation,
  useUpdateSlotMutation,
} from '../../services/api/staff-api.generated';
import { CheckInWindowFields } from './CheckInWindowFields';
import {
  createSlotSchema,
  describeSlotFailure,
  getInitialSlotValues,
  type SlotTarget,
} from './slot-form';
import { SlotActions } from './SlotActions';
import { SlotTimeFields } from './SlotTimeFields';
import { WeekdayField } from './WeekdayField';

interface SlotSheetProps {
  target: SlotTarget;
  today: string;
  onClose(): void;
}

export function SlotSheet({
  target,
  today,
  onClose,
}: SlotSheetProps): ReactElement {
  const { slot } = target;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const showToast = useToast();
  const gymId = useGymId();
  const slots = useStoreSelector(selectSlots);
  const [createSlots] = useCreateSlotsMutation();
  const [updateSlot] = useUpdateSlotMutation();
  // Each weekday keeps its id, so a retry after a lost reply does not overlap itself.
  const [getSlotId] = useState(() =>
    memoize((_weekday: number) => createUuid()),
  );
  const form = useForm({
    resolver: zodResolver(createSlotSchema(t)),
    defaultValues: getInitialSlotValues(target, slots),
  });

  const submission = useFormSubmission(
    form,
    async ({ weekdays, ...fields }) => {
      if (slot) {
        const updateSlotRequest = { ...fields, weekday: weekdays[0] };
        await updateSlot({ gymId, id: slot.id, updateSlotRequest }).unwrap();
        showToast(t('schedule.slot.saved'));
      } else {
        const newSlots = weekdays.map(weekday => ({
          ...fields,
          id: getSlotId(weekday),
          weekday,
        }));
        await createSlots({
          gymId,
          createSlotsRequest: { slots: newSlots },
        }).unwrap();
        showToast(t('schedule.slot.added', { count: weekdays.length }));
      }
      onClose();
    },
  );

  return (
    <Sheet
      title={t(slot ? 'schedule.slot.editTitle' : 'schedule.add')}
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={submission.isPending}
      errorMessage={
        submission.error
          ? describeSlotFailure(t, formatters, submission.error)
          : undefined
      }
      footer={
        <PillButton
          label={t('common.save')}
          isLoading={submission.isPending}
          onPress={submission.submit}
        />
      }
      onClose={onClose}
    >
      {slot && <SlotActions slot={slot} today={today} onDeleted={onClose} />}
      <FormTextField
        control={form.control}
        name="title"
        label={t('schedule.slot.title')}
        placeholder={t('schedule.slot.titlePlaceholder')}
        icon={Tag}
        autoCapitalize="words"
      />
      <WeekdayField form={form} allowsSeveral={!slot} />
      <SlotTimeFields form={form} />
      <CheckInWindowFields form={form} />
    </Sheet>
  );
}
