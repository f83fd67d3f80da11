import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeFailure } from '../../../i18n/failure-messages';
import {
  createOptionalIntegerSchema,
  createTextSchema,
} from '../../../i18n/field-schemas';
import { hasFailureCode } from '../../../services/api/api-failure';
import { API_LIMITS } from '../../../constants/api-limits.generated';

export interface StudentFields {
  displayName: string;
  beltId: string;
  stripes: number;
  classesSinceLastAward: number;
  active: boolean;
}

export interface StudentFormValues extends Omit<
  StudentFields,
  'classesSinceLastAward'
> {
  classesSinceLastAward: string;
}

export type StudentForm = UseFormReturn<
  StudentFormValues,
  unknown,
  StudentFields
>;

function createStudentSchema(
  t: TFunction,
): z.ZodType<StudentFields, StudentFormValues> {
  return z.object({
    displayName: createTextSchema(t, API_LIMITS.studentNameMaxLength),
    beltId: z.string().min(1, t('students.chooseBelt')),
    stripes: z.number(),
    classesSinceLastAward: createOptionalIntegerSchema(
      t,
      0,
      API_LIMITS.classCountMax,
    ).transform(classCount => classCount ?? 0),
    active: z.boolean(),
  });
}

export function useStudentForm(defaultValues: StudentFormValues): StudentForm {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(createStudentSchema(t)),
  });
}

export interface SaveErrors {
  beltId?: string;
  /** A failure that belongs to no field. */
  form?: string;
}

export function describeSaveErrors(t: TFunction, error: unknown): SaveErrors {
  if (!error) {
    return {};
  }
  if (hasFailureCode(error, 'unknown_belt')) {
    return { beltId: t('students.form.unknownBelt') };
  }
  if (hasFailureCode(error, 'too_many_stripes')) {
    return { beltId: t('students.form.tooManyStripes') };
  }
  if (hasFailureCode(error, 'limit_exceeded')) {
    return {
      form: t('students.form.limitReached', {
        limit: API_LIMITS.studentsPerGymMax,
      }),
    };
  }
  return { form: describeFailure(t, error) };
}
