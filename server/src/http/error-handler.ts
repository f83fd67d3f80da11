import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, createFieldError } from './api-error.js';

/** What Express's router and body parsers throw for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.int().optional(),
});

function convertToApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (!clientError) {
    return undefined;
  }
  const { status, type, limit } = clientError;
  if (status === 413) {
    return new ApiError(
      'payload_too_large',
      `request body exceeds the limit of ${limit} bytes`,
      { details: { limit } },
    );
  }
  return error instanceof URIError
    ? createFieldError('path', 'has invalid percent-encoding')
    : createFieldError(
        'body',
        `could not be parsed (${type ?? 'invalid encoding'})`,
      );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express identifies an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    if (!apiError) {
      logger.error(
        { error, method: request.method, path: request.path },
        'request failed',
      );
    }
    if (response.headersSent) {
      // Aborting the connection tells the client that a streamed reply is incomplete.
      response.destroy();
      return;
    }
    const { status, body } =
      apiError ?? new ApiError('internal_error', 'unexpected server error');
    if (body.details?.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(body.details.retryAfterSeconds));
    }
    response.status(status).json(body);
  };
}
