import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { FormTextField } from '../../components/inputs/FormTextField';
import type { Student } from '../../types/api';
import type { BeltDraft } from '../../utils/ladder';
import { createBeltSchema, getInitialBeltValues } from './belt-form';
import { BeltColorFields } from './BeltColorFields';
import { BeltPreview } from './BeltPreview';
import { BeltStripeFields } from './BeltStripeFields';
import { DeleteBeltDialog } from './DeleteBeltDialog';

interface BeltSheetProps {
  belt: BeltDraft;
  isNew: boolean;
  otherBeltNames: string[];
  holders: Student[];
  defaultClassesPerStripe: number;
  onApply(belt: BeltDraft): void;
  onDelete(): void;
  onClose(): void;
}

/** Edits one belt of the unsaved ladder. Nothing reaches the server until Gym Setup is saved. */
export function BeltSheet({
  belt,
  isNew,
  otherBeltNames,
  holders,
  defaultClassesPerStripe,
  onApply,
  onDelete,
  onClose,
}: BeltSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(createBeltSchema(t, otherBeltNames, holders)),
    defaultValues: getInitialBeltValues(belt),
  });
  const { control, handleSubmit, formState } = form;

  return (
    <Sheet
      title={t(isNew ? 'setup.ladder.add' : 'setup.belt.editTitle')}
      hasUnsavedChanges={formState.isDirty}
      banner={<BeltPreview control={control} />}
      footer={
        <PillButton
          label={t('common.done')}
          onPress={handleSubmit(fields => onApply({ ...belt, ...fields }))}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('setup.belt.name')}
        placeholder={t('setup.belt.namePlaceholder')}
        icon={Tag}
        autoCapitalize="words"
      />
      <BeltColorFields control={control} />
      <BeltStripeFields
        form={form}
        defaultClassesPerStripe={defaultClassesPerStripe}
      />
      {!isNew && (
        <PillButton
          label={t('setup.belt.delete')}
          icon={Trash}
          variant="dangerLink"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteBeltDialog
          beltName={belt.name}
          holderCount={holders.length}
          onConfirm={onDelete}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
