import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { PillButton } from '../../components/buttons/PillButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { ChipGroup } from '../../components/inputs/ChipGroup';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useToast } from '../../hooks/useToast';
import { useGymId, useStoreSelector } from '../../redux/hooks';
import { selectCancellations } from '../../redux/selectors';
import { useCreateCancellationMutation } from '../../services/api/staff-api.generated';
import type { ClassSlot } from '../../types/api';
import { getNextUncancelledDate } from '../../utils/cancellations';
import {
  createCancellationSchema,
  type CancellationValues,
} from './cancellation-form';
import { DateRangeFields } from './DateRangeFields';
import { OneClassFields } from './OneClassFields';

interface CancellationSheetProps {
  /** Preselects this class on its next date. */
  slot?: ClassSlot;
  today: string;
  onClose(): void;
}

export function CancellationSheet({
  slot,
  today,
  onClose,
}: CancellationSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const gymId = useGymId();
  const cancellations = useStoreSelector(selectCancellations);
  const [createCancellation] = useCreateCancellationMutation();
  const [id] = useState(() => createUuid());
  const initialDate = slot
    ? getNextUncancelledDate(slot, cancellations, today)
    : today;
  const defaultValues: CancellationValues = {
    scope: slot ? 'oneClass' : 'allClasses',
    startDate: initialDate,
    endDate: initialDate,
    slotId: slot?.id ?? null,
  };
  const form = useForm({
    resolver: zodResolver(createCancellationSchema(t, today)),
    defaultValues,
  });
  const scope = useController({ control: form.control, name: 'scope' }).field;
  const isOneClass = scope.value === 'oneClass';

  const submission = useFormSubmission(form, async fields => {
    await createCancellation({
      gymId,
      createCancellationRequest: { ...fields, id },
    }).unwrap();
    showToast(t(`schedule.cancel.${scope.value}.saved`));
    onClose();
  });

  return (
    <Sheet
      title={t('schedule.cancel.title')}
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={submission.isPending}
      errorMessage={submission.errorMessage}
      footer={
        <PillButton
          label={t(`schedule.cancel.${scope.value}.confirm`)}
          isLoading={submission.isPending}
          onPress={submission.submit}
        />
      }
      onClose={onClose}
    >
      <ChipGroup
        label={t('schedule.cancel.scope')}
        options={[
          { value: 'allClasses', label: t('schedule.cancel.allClasses.label') },
          { value: 'oneClass', label: t('schedule.cancel.oneClass.label') },
        ]}
        value={scope.value}
        onChange={scope.onChange}
      />
      {isOneClass ? (
        <OneClassFields form={form} />
      ) : (
        <DateRangeFields form={form} />
      )}
    </Sheet>
  );
}
