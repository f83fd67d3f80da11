import isPlainObject from 'lodash/isPlainObject';
import { z } from 'zod';
import type { ApiErrorDetails } from '../../types/api';

/** No reply, a timeout, or a reply that did not come from the API (a captive portal or a proxy page). */
export interface UnreachableFailure {
  kind: 'unreachable';
}

export interface RefusedFailure {
  kind: 'refused';
  status: number;
  code: string;
  details?: ApiErrorDetails;
  /** With the code `duplicate`: a revision that holds the active check-in. */
  revision?: number;
  /** Messages for programmers, by field path. */
  fieldErrors?: Record<string, string>;
}

/** Plain and serializable, and holds nothing from the request. */
export type ApiFailure = UnreachableFailure | RefusedFailure;

export const UNREACHABLE_FAILURE: UnreachableFailure = { kind: 'unreachable' };

/** The API's refusal, for a login that lacks the requested gym or has none. */
export const NOT_A_MEMBER_FAILURE: RefusedFailure = {
  kind: 'refused',
  status: 403,
  code: 'not_a_member',
};

const SESSION_ENDED_CODES = [
  'invalid_refresh_token',
  'not_a_member',
  'device_revoked',
  'gym_not_selected',
];
const RETRYABLE_STATUSES = [401, 408, 429];

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  revision: z.number().optional(),
  details: z.custom<ApiErrorDetails>(isPlainObject).optional(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

/** Returns the unreachable failure when `body` is not an error of the API. */
export function parseErrorReply(status: number, body: unknown): ApiFailure {
  const result = errorBodySchema.safeParse(body);
  if (!result.success) {
    return UNREACHABLE_FAILURE;
  }
  const { code, revision, details, fieldErrors } = result.data;
  return {
    kind: 'refused',
    status,
    code,
    details,
    revision,
    fieldErrors,
  };
}

export function isApiFailure(error: unknown): error is ApiFailure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'kind' in error &&
    (error.kind === 'unreachable' || error.kind === 'refused')
  );
}

/** Any other error is a defect, which the handling of a failed request must not hide. */
export function rethrowUnlessApiFailure(
  error: unknown,
): asserts error is ApiFailure {
  if (!isApiFailure(error)) {
    throw error;
  }
}

export function hasFailureCode(
  error: unknown,
  code: string,
): error is RefusedFailure {
  return isApiFailure(error) && error.kind === 'refused' && error.code === code;
}

/** True when no request can succeed until staff sign in again. */
export function isSessionEnded(error: unknown): boolean {
  return SESSION_ENDED_CODES.some(code => hasFailureCode(error, code));
}

/** True when the API refused the request itself, so that repeating it gives the same result. */
export function isPermanentRefusal(error: unknown): error is RefusedFailure {
  return (
    isApiFailure(error) &&
    error.kind === 'refused' &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status) &&
    !isSessionEnded(error)
  );
}
