import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { hasFailureCode } from '../services/api/api-failure';
import type { ApiErrorCode } from '../types/api';
import { useAsyncAction } from './useAsyncAction';
import { useFailureMessage } from './useFailureMessage';

/** Where a form shows each refusal of the server. `root` is the form as a whole. */
export type RefusalMessages<Values extends FieldValues> = Partial<
  Record<ApiErrorCode, { field: FieldPath<Values> | 'root'; message: string }>
>;

export interface FormSubmission {
  submit(): Promise<void>;
  isPending: boolean;
  /** What `save` threw, unless `refusalMessages` has its code. Otherwise null. */
  error: unknown;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Validates and saves a form, once for a double tap. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>,
  refusalMessages: RefusalMessages<Values> = {},
): FormSubmission {
  const action = useAsyncAction(
    form.handleSubmit(async values => {
      try {
        await save(values);
      } catch (error) {
        const [, refusal] =
          Object.entries(refusalMessages).find(([code]) =>
            hasFailureCode(error, code),
          ) ?? [];
        if (!refusal) {
          throw error;
        }
        // Focusing scrolls the field and its message into view.
        form.setError(
          refusal.field,
          { message: refusal.message },
          { shouldFocus: true },
        );
      }
    }),
  );
  const failureMessage = useFailureMessage(action.error);
  return {
    submit: () => action.run(),
    isPending: action.isPending,
    error: action.error,
    errorMessage: form.formState.errors.root?.message ?? failureMessage,
  };
}
