import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import type { AccessRule } from '../auth/access.js';
import type { AppContext } from '../context.js';
import { LIMITS } from '../limits.js';
import { ApiError } from './api-error.js';

const REPORTED_ISSUE_MAX_COUNT = 20;

/** As `input.body`: the handler receives the bytes of an application/octet-stream request. */
export const binaryBodySchema = z.custom<Buffer>(
  value => Buffer.isBuffer(value),
  'must be application/octet-stream',
);

/** As `reply`: the handler returns a stream, which is sent as a text/csv attachment. */
export const csvFileSchema = z.object({
  fileName: z.string(),
  content: z.instanceof(Readable),
});

/** Returned by the handler of an `isConditional` route to reply 304. */
export const NOT_MODIFIED = Symbol('not modified');

/** `{gymId}` in a path is checked by the access rule, so `params` leaves it out. */
type InputSchemas = {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
};

export interface RouteDescription {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax, such as `/gyms/{gymId}/students/{id}`. */
  path: string;
  operationId: string;
  tag: string;
  summary: string;
  access: AccessRule<unknown>;
  input: InputSchemas;
  bodyMaxBytes?: number;
  /** With no `reply`, the route replies 204. */
  reply?: z.ZodType;
  status?: 200 | 201;
  /** The handler sets status 200 when the request repeats an id. */
  isIdempotentById?: boolean;
  /** The handler compares If-None-Match with its ETag. */
  isConditional?: boolean;
}

interface RouteDefinition<
  Caller,
  Input extends InputSchemas,
  Reply extends z.ZodType,
> extends RouteDescription {
  access: AccessRule<Caller>;
  input: Input;
  reply?: Reply;
  handle: (
    handlerInput: z.output<z.ZodObject<Input>> & {
      context: AppContext;
      caller: Caller;
      request: Request;
      response: Response;
    },
  ) => Promise<z.input<Reply> | typeof NOT_MODIFIED>;
}

export interface Route extends RouteDescription {
  handleRequest: (
    context: AppContext,
    request: Request,
    response: Response,
  ) => Promise<void>;
}

function createValidationError(error: z.ZodError): ApiError {
  const entries = error.issues
    .slice(0, REPORTED_ISSUE_MAX_COUNT)
    .map(({ path, message }): [string, string] => {
      // The first segment is `params`, `query` or `body`.
      const fieldPath = path.length > 1 ? path.slice(1) : path;
      return [fieldPath.join('.'), message];
    });
  const message = entries.map(entry => entry.join(': ')).join('; ');
  return new ApiError('invalid_input', message, {
    fieldErrors: Object.fromEntries(entries),
  });
}

function createBodyParser({
  input,
  bodyMaxBytes,
}: RouteDescription): (request: Request, response: Response) => Promise<void> {
  const middleware =
    input.body === binaryBodySchema
      ? express.raw({ limit: bodyMaxBytes ?? LIMITS.importFileMaxBytes })
      : express.json({ limit: bodyMaxBytes ?? LIMITS.jsonBodyMaxBytes });
  return promisify(middleware);
}

async function sendReply(
  { reply }: RouteDescription,
  response: Response,
  result: unknown,
): Promise<void> {
  if (result === NOT_MODIFIED) {
    response.status(304).end();
  } else if (reply === undefined) {
    response.status(204).end();
  } else if (reply === csvFileSchema) {
    const { fileName, content } = csvFileSchema.parse(result);
    await pipeline(content, response.attachment(fileName).type('text/csv'));
  } else {
    // Parsing strips undeclared fields.
    response.json(reply.parse(result));
  }
}

/** One declaration authorizes the caller, validates the input, types the handler and documents the route. */
export function defineRoute<
  Caller,
  Input extends InputSchemas,
  Reply extends z.ZodType = z.ZodVoid,
>(definition: RouteDefinition<Caller, Input, Reply>): Route {
  const inputSchema = z.object(definition.input);
  const parseBody = createBodyParser(definition);

  async function handleRequest(
    context: AppContext,
    request: Request,
    response: Response,
  ): Promise<void> {
    const caller = await definition.access.authorize(context, request);
    if (definition.input.body) {
      await parseBody(request, response);
    }
    const input = inputSchema.safeParse(request);
    if (!input.success) {
      throw createValidationError(input.error);
    }
    response.status(definition.status ?? 200);
    const result = await definition.handle({
      ...input.data,
      context,
      caller,
      request,
      response,
    });
    await sendReply(definition, response, result);
  }

  return { ...definition, handleRequest };
}
