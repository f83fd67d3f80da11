import type { z } from 'zod';
import type { ServerReply } from './types';

export function buildErrorReply(
  status: number,
  code: string,
  fields: Record<string, unknown> = {},
): ServerReply {
  return { status, body: { code, message: code, ...fields } };
}

/** Ends a route with an error reply. */
export class ReplyError extends Error {
  readonly reply: ServerReply;

  constructor(status: number, code: string, fields?: Record<string, unknown>) {
    super(code);
    this.reply = buildErrorReply(status, code, fields);
  }
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    const fieldErrors = Object.fromEntries(
      result.error.issues.map(issue => [issue.path.join('.'), issue.message]),
    );
    throw new ReplyError(400, 'invalid_input', { fieldErrors });
  }
  return result.data;
}
