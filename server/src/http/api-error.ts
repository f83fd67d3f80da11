import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_input: 400,
  unknown_belt: 400,
  too_many_stripes: 400,
  import_unreadable: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  invalid_refresh_token: 401,
  not_a_member: 403,
  device_revoked: 403,
  gym_not_selected: 403,
  owner_required: 403,
  wrong_password: 403,
  not_found: 404,
  duplicate: 409,
  id_conflict: 409,
  undo_expired: 409,
  check_in_not_active: 409,
  slot_overlap: 409,
  belt_in_use: 409,
  belt_stripes_in_use: 409,
  ladder_changed: 409,
  max_stripes_reached: 409,
  no_next_belt: 409,
  award_not_revertible: 409,
  limit_exceeded: 409,
  already_a_member: 409,
  account_exists: 409,
  password_set_by_another_gym: 409,
  account_shared: 409,
  last_owner: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_CODE;

const apiErrorDetailsSchema = z
  .object({
    slotId: z.string(),
    title: z.string(),
    weekday: z.int(),
    startTime: z.string(),
    endTime: z.string(),
    beltId: z.string(),
    beltName: z.string(),
    studentId: z.string(),
    studentCount: z.int(),
    resource: z
      .string()
      .describe('What was not found, or what the exceeded limit counts.'),
    limit: z.int(),
    retryAfterSeconds: z.int(),
    reason: z
      .string()
      .describe('A machine-readable cause, for a code that has several.'),
    rowNumber: z.int(),
  })
  .partial()
  .meta({ id: 'ApiErrorDetails' });

export const apiErrorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_CODE)).meta({ id: 'ApiErrorCode' }),
    message: z
      .string()
      .describe(
        'For programmers. Clients word their own message from `code` and `details`.',
      ),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .describe('Keyed by field path, such as `belts.0.name`.'),
    details: apiErrorDetailsSchema.optional(),
    revision: z
      .int()
      .optional()
      .describe('With `duplicate`: a revision that holds the active check-in.'),
  })
  .meta({ id: 'ApiErrorBody' });

type ApiErrorBody = z.output<typeof apiErrorBodySchema>;

export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(
    code: ApiErrorCode,
    message: string,
    extraFields: Omit<ApiErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message, ...extraFields };
  }
}

export function createFieldError(
  field: string,
  message: string,
  code: ApiErrorCode = 'invalid_input',
): ApiError {
  return new ApiError(code, `${field}: ${message}`, {
    fieldErrors: { [field]: message },
  });
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(
    'not_found',
    `${resource} ${id} does not exist in this gym`,
    { details: { resource } },
  );
}

/** Returns the first of `rows`, or throws 404 for `resource` and `id`. */
export function requireRow<Row>(
  rows: Row[],
  resource: string,
  id: string,
): Row {
  const [row] = rows;
  if (row === undefined) {
    throw createNotFoundError(resource, id);
  }
  return row;
}

export function assertWithinLimit(
  resource: string,
  count: number,
  limit: number,
): void {
  if (count > limit) {
    throw new ApiError(
      'limit_exceeded',
      `a gym holds at most ${limit} ${resource}`,
      { details: { resource, limit } },
    );
  }
}
