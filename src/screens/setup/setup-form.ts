import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  createNewPinSchema,
  EMPTY_NEW_PIN,
  type NewPinValues,
} from '../../components/inputs/NewPinFields';
import { API_LIMITS } from '../../constants/api-limits.generated';
import type { LadderPresetName } from '../../constants/ladder-presets';
import { describeFailure } from '../../i18n/failure-messages';
import {
  createIntegerSchema,
  createTextSchema,
} from '../../i18n/field-schemas';
import { hasFailureCode } from '../../services/api/api-failure';
import type { Belt, Gym } from '../../types/api';
import {
  convertToDraft,
  createPresetLadder,
  type BeltDraft,
} from '../../utils/ladder';
import { isKnownTimeZone } from '../../utils/time-zones';

export interface SetupValues {
  name: string;
  timeZone: string;
  newPin: NewPinValues;
  defaultClassesPerStripe: string;
  belts: BeltDraft[];
}

export interface SetupOutput {
  name: string;
  timeZone: string;
  newPin: string | undefined;
  defaultClassesPerStripe: number;
  belts: BeltDraft[];
}

export function createSetupSchema(
  t: TFunction,
  needsPin: boolean,
): z.ZodType<SetupOutput, SetupValues> {
  return z.object({
    name: createTextSchema(t, API_LIMITS.gymNameMaxLength),
    timeZone: z.string(),
    newPin: needsPin
      ? createNewPinSchema(t)
      : z.custom<NewPinValues>().transform(() => undefined),
    defaultClassesPerStripe: createIntegerSchema(
      t,
      API_LIMITS.classesPerStripeMin,
      API_LIMITS.classesPerStripeMax,
    ),
    // The belt sheet validates each belt.
    belts: z.array(z.custom<BeltDraft>()).min(1, t('setup.ladder.required')),
  });
}

export function createTranslatedLadder(
  t: TFunction,
  presetName: LadderPresetName,
): BeltDraft[] {
  return createPresetLadder(presetName, name => t(`setup.beltNames.${name}`));
}

/** A gym with no PIN has never been saved, and its name and time zone are the server's placeholders. */
export function getInitialSetupValues(
  t: TFunction,
  gym: Gym,
  belts: Belt[],
  deviceTimeZone: string,
): SetupValues {
  const isNewGym = gym.staffPinHash === null;
  return {
    name: isNewGym ? '' : gym.name,
    timeZone:
      isNewGym && isKnownTimeZone(deviceTimeZone)
        ? deviceTimeZone
        : gym.timeZone,
    newPin: EMPTY_NEW_PIN,
    defaultClassesPerStripe: String(gym.defaultClassesPerStripe),
    belts:
      belts.length > 0
        ? belts.map(convertToDraft)
        : createTranslatedLadder(t, 'bjjAdults'),
  };
}

/** True when another device deleted or added a belt after the form opened. */
export function isLadderOutdated(error: unknown): boolean {
  return (
    hasFailureCode(error, 'unknown_belt') ||
    hasFailureCode(error, 'ladder_changed')
  );
}

/** The editor applies the holder rules too, so these refusals follow a change on another device. */
export function describeSetupFailure(t: TFunction, error: unknown): string {
  if (hasFailureCode(error, 'belt_in_use')) {
    return t('setup.errors.beltInUse', {
      name: error.details?.beltName,
      count: Number(error.details?.studentCount),
    });
  }
  if (hasFailureCode(error, 'belt_stripes_in_use')) {
    return t('setup.errors.stripesInUse', {
      name: error.details?.beltName,
      count: Number(error.details?.studentCount),
    });
  }
  if (isLadderOutdated(error)) {
    return t('setup.errors.ladderChanged');
  }
  if (hasFailureCode(error, 'wrong_password')) {
    return t('setup.errors.pinExists');
  }
  return describeFailure(t, error);
}
