import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { apiErrorBodySchema } from './api-error.js';
import { idSchema } from './field-schemas.js';
import {
  binaryBodySchema,
  csvFileSchema,
  type RouteDescription,
} from './route.js';

function describeRequest({
  path,
  input,
  isConditional,
}: RouteDescription): RouteConfig['request'] {
  const gymParams = path.includes('{gymId}') ? { gymId: idSchema } : {};
  return {
    params: z.object({ ...gymParams, ...input.params?.shape }),
    query: input.query,
    headers: isConditional
      ? z.object({ 'If-None-Match': z.string().optional() })
      : undefined,
    body: input.body && {
      required: true,
      content:
        input.body === binaryBodySchema
          ? {
              'application/octet-stream': {
                schema: { type: 'string', format: 'binary' },
              },
            }
          : { 'application/json': { schema: input.body } },
    },
  };
}

function describeResponses({
  reply,
  status = 200,
  isIdempotentById,
  isConditional,
}: RouteDescription): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = {
    default: {
      description: 'Error',
      content: { 'application/json': { schema: apiErrorBodySchema } },
    },
  };
  if (reply === undefined) {
    responses[204] = { description: 'No content' };
  } else if (reply === csvFileSchema) {
    responses[200] = {
      description: 'CSV file',
      content: { 'text/csv': { schema: { type: 'string' } } },
    };
  } else {
    const content = { 'application/json': { schema: reply } };
    responses[status] = {
      description: status === 201 ? 'Created' : 'OK',
      content,
    };
    if (isIdempotentById) {
      responses[200] = { description: 'The id was already saved', content };
    }
  }
  if (isConditional) {
    responses[304] = { description: 'Not modified' };
  }
  return responses;
}

function describeRoute(route: RouteDescription): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    tags: [route.tag],
    summary: route.summary,
    security: route.access.level === 'public' ? [] : [{ bearerAuth: [] }],
    'x-access': route.access.level,
    request: describeRequest(route),
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: RouteDescription[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerAuth',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(route => ({
      type: 'route' as const,
      route: describeRoute(route),
    })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'BowIn API', version: '1.0.0' },
    'x-limits': LIMITS,
  });
}
