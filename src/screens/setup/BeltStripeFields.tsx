import range from 'lodash/range';
import Award from 'lucide-react-native/icons/award';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/inputs/ChipGroup';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { FormTextField } from '../../components/inputs/FormTextField';
import { API_LIMITS } from '../../constants/api-limits.generated';
import { DEFAULT_CLASSES_BEFORE_PROMOTION } from '../../constants/ladder-presets';
import type { BeltForm } from './belt-form';

const STRIPE_OPTIONS = range(API_LIMITS.stripesMax + 1).map(value => ({
  value,
  label: String(value),
}));

interface BeltStripeFieldsProps {
  form: BeltForm;
  defaultClassesPerStripe: number;
}

export function BeltStripeFields({
  form,
  defaultClassesPerStripe,
}: BeltStripeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, watch, formState } = form;
  const maxStripes = watch('maxStripes');

  function changeMaxStripes(newMaxStripes: number): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('maxStripes', newMaxStripes, options);
    if (newMaxStripes > 0) {
      return;
    }
    // The field is hidden from here on, so it must hold no invalid text.
    setValue('classesPerStripe', '', options);
    if (getValues('classesBeforePromotion').trim() === '') {
      const classCount = String(DEFAULT_CLASSES_BEFORE_PROMOTION);
      setValue('classesBeforePromotion', classCount, options);
    }
  }

  return (
    <>
      <FieldFrame
        label={t('common.stripesLabel')}
        error={formState.errors.maxStripes?.message}
      >
        <ChipGroup
          label={t('common.stripesLabel')}
          options={STRIPE_OPTIONS}
          value={maxStripes}
          onChange={changeMaxStripes}
        />
      </FieldFrame>
      {maxStripes > 0 && (
        <FormTextField
          control={control}
          name="classesPerStripe"
          label={t('setup.belt.classesPerStripe')}
          placeholder={t('setup.belt.classesPerStripePlaceholder', {
            classCount: defaultClassesPerStripe,
          })}
          icon={Hash}
          inputMode="numeric"
        />
      )}
      <FormTextField
        control={control}
        name="classesBeforePromotion"
        label={t('setup.belt.classesBeforePromotion')}
        placeholder={t('setup.belt.optional')}
        hint={t(
          maxStripes > 0
            ? 'setup.belt.promotionHintWithStripes'
            : 'setup.belt.promotionHintWithoutStripes',
        )}
        icon={Award}
        inputMode="numeric"
      />
    </>
  );
}
