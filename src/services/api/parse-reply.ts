import type { z } from 'zod';
import { UNREACHABLE_FAILURE } from './api-failure';
import type { ApiReply } from './http-client';

/** A successful reply that does not match `schema` did not come from the API. */
export function parseReply<Body>(
  reply: ApiReply,
  schema: z.ZodType<Body>,
): Body {
  const result = schema.safeParse(reply.body);
  if (!result.success) {
    throw UNREACHABLE_FAILURE;
  }
  return result.data;
}
