import { useTranslation } from 'react-i18next';
import { describeFailure } from '../i18n/failure-messages';

/** Returns undefined when there is no error. */
export function useFailureMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  return error ? describeFailure(t, error) : undefined;
}
