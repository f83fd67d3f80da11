import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../hooks/useFormSubmission';
import {
  createOptionalIntegerSchema,
  createTextSchema,
} from '../../../i18n/field-schemas';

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

export function useStudentForm(
  defaultValues: StudentFormValues,
  save: (fields: StudentFields) => Promise<void>,
): FormSubmission & { form: StudentForm } {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createStudentSchema(t)),
  });
  const submission = useFormSubmission(form, save, {
    unknown_belt: { field: 'beltId', message: t('students.form.unknownBelt') },
    too_many_stripes: {
      field: 'beltId',
      message: t('students.form.tooManyStripes'),
    },
    limit_exceeded: {
      field: 'root',
      message: t('students.form.limitReached', {
        limit: API_LIMITS.studentsPerGymMax,
      }),
    },
  });
  return { form, ...submission };
}
