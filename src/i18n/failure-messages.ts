import type { TFunction } from 'i18next';
import { isApiFailure, isSessionEnded } from '../services/api/api-failure';

/** The users' wording for failures that any request can have. A form words its own codes first. */
export function describeFailure(t: TFunction, error: unknown): string {
  if (!isApiFailure(error)) {
    return t('common.errors.unexpected');
  }
  if (error.kind === 'unreachable') {
    return t('common.errors.unreachable');
  }
  if (isSessionEnded(error)) {
    return t('common.errors.signInRequired');
  }
  switch (error.code) {
    case 'owner_required':
      return t('common.errors.ownerRequired');
    case 'wrong_password':
      return t('common.errors.wrongPassword');
    case 'rate_limited':
      return t('common.errors.rateLimited');
    case 'not_found':
      return t('common.errors.notFound');
    case 'invalid_input':
      return t('common.errors.invalidInput');
    case 'limit_exceeded':
      return t('common.errors.limitReached', { limit: error.details?.limit });
    default:
      return t('common.errors.unexpected');
  }
}
