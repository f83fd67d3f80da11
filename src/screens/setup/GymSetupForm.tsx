import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/inputs/FormTextField';
import { NewPinFields } from '../../components/inputs/NewPinFields';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SectionTitle } from '../../components/text/SectionTitle';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { requestSync } from '../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { selectBelts } from '../../redux/selectors';
import { useSaveSetupMutation } from '../../services/api/staff-api.generated';
import { SPACING } from '../../themes/metrics';
import type { Gym } from '../../types/api';
import { convertToSetupBelts } from '../../utils/ladder';
import { LadderEditor } from './LadderEditor';
import { LeaveGuard } from './LeaveGuard';
import {
  createSetupSchema,
  describeSetupFailure,
  getInitialSetupValues,
  isLadderOutdated,
} from './setup-form';
import { TimeZoneField } from './TimeZoneField';

interface GymSetupFormProps {
  gym: Gym;
  isEditing: boolean;
  onSaved(): void;
}

export function GymSetupForm({
  gym,
  isEditing,
  onSaved,
}: GymSetupFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isShort, gutter } = useLayout();
  const { localization } = useAdapters();
  const showToast = useToast();
  const dispatch = useStoreDispatch();
  const savedBelts = useStoreSelector(selectBelts);
  const [saveSetup] = useSaveSetupMutation();
  // Fixed at mount: saving gives the gym a PIN before this screen closes.
  const [needsPin] = useState(gym.staffPinHash === null);
  // Fixed at mount, like the form's values, so that saving cannot delete a belt added since.
  const [knownBeltIds] = useState(savedBelts.map(belt => belt.id));
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(createSetupSchema(t, needsPin)),
    defaultValues: getInitialSetupValues(
      t,
      gym,
      savedBelts,
      localization.getTimeZone(),
    ),
  });
  const { control, formState } = form;
  const defaultClassesPerStripe = useWatch({
    control,
    name: 'defaultClassesPerStripe',
  });

  const submission = useFormSubmission(
    form,
    async ({ newPin, belts, ...gymFields }) => {
      await saveSetup({
        gymId: gym.id,
        setupRequest: {
          ...gymFields,
          staffPin: newPin,
          belts: convertToSetupBelts(belts),
          knownBeltIds,
        },
      }).unwrap();
      showToast(t('setup.saved'));
      setIsSaved(true);
    },
  );

  // An effect, so that `LeaveGuard` is inactive before the navigation starts.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  // The owner is asked to open the screen again, so the snapshot must catch up.
  useEffect(() => {
    if (isLadderOutdated(submission.error)) {
      void dispatch(requestSync());
    }
  }, [dispatch, submission.error]);

  const errorMessage = submission.error
    ? describeSetupFailure(t, submission.error)
    : formState.errors.belts?.message;
  // In one column the button follows the ladder, so that a new owner sees the preselected belts before saving.
  const isFooterPinned = isTablet || (isEditing && !isShort);
  const footer = (
    <View style={styles.footer}>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <PillButton
        label={t(isEditing ? 'common.save' : 'setup.saveAndContinue')}
        isLoading={submission.isPending}
        onPress={submission.submit}
        style={isTablet && styles.trailingButton}
      />
    </View>
  );

  return (
    <>
      <ScrollBody contentStyle={isTablet ? styles.columns : styles.sections}>
        <View style={[styles.section, isTablet && styles.gymColumn]}>
          <SectionTitle>{t('setup.gymSection')}</SectionTitle>
          <FormTextField
            control={control}
            name="name"
            label={t('setup.name')}
            icon={Building}
            autoCapitalize="words"
          />
          <Controller
            control={control}
            name="timeZone"
            render={({ field }) => (
              <TimeZoneField value={field.value} onChange={field.onChange} />
            )}
          />
          {needsPin && (
            <NewPinFields
              control={control}
              pinName="newPin.pin"
              confirmationName="newPin.confirmation"
            />
          )}
          <FormTextField
            control={control}
            name="defaultClassesPerStripe"
            label={t('setup.defaultClassesPerStripe')}
            hint={t('setup.defaultClassesPerStripeHint')}
            icon={Hash}
            inputMode="numeric"
          />
        </View>
        <View style={[styles.section, isTablet && styles.ladderColumn]}>
          <SectionTitle>{t('setup.ladder.title')}</SectionTitle>
          <Controller
            control={control}
            name="belts"
            render={({ field }) => (
              <LadderEditor
                ladder={field.value}
                defaultClassesPerStripe={
                  parseInt(defaultClassesPerStripe, 10) ||
                  gym.defaultClassesPerStripe
                }
                onChange={field.onChange}
              />
            )}
          />
        </View>
        {!isFooterPinned && footer}
      </ScrollBody>
      {isFooterPinned && (
        <View style={[styles.pinnedFooter, { paddingHorizontal: gutter }]}>
          {footer}
        </View>
      )}
      <LeaveGuard isActive={isEditing && formState.isDirty && !isSaved} />
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  sections: { gap: SPACING.xxl, paddingTop: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.xxl, paddingTop: SPACING.sm },
  section: { gap: SPACING.lg },
  gymColumn: { flex: 2 },
  ladderColumn: { flex: 3 },
  footer: { gap: SPACING.md },
  pinnedFooter: {
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  trailingButton: { alignSelf: 'flex-end', minWidth: 220 },
}));
