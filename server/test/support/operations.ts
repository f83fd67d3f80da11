import { readFileSync } from 'node:fs';
import type { ApiClient, Method } from './http-client.js';

interface Schema {
  $ref?: string;
  type?: string | string[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  enum?: unknown[];
  minimum?: number;
}

export interface Operation {
  operationId: string;
  method: Method;
  path: string;
  parameters?: {
    name: string;
    in: string;
    required?: boolean;
    schema: Schema;
  }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface OperationInput {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

export const openApiDocument: {
  paths: Record<string, Record<Method, Omit<Operation, 'method' | 'path'>>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

const METHODS: Method[] = ['get', 'post', 'put', 'patch', 'delete'];

export const operations: Operation[] = Object.entries(
  openApiDocument.paths,
).flatMap(([path, pathItem]) =>
  METHODS.filter(method => method in pathItem).map(method => ({
    ...pathItem[method],
    method,
    path,
  })),
);

/** Takes a field from `values` by name. Any other gets the simplest value of its type. */
function buildValue(
  schema: Schema,
  values: Record<string, unknown>,
  name = '',
): unknown {
  if (name in values) {
    return values[name];
  }
  if (schema.$ref) {
    return buildValue(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1) ?? ''] ??
        {},
      values,
    );
  }
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([key, property]) => [
        key,
        buildValue(property, values, key),
      ]),
    );
  }
  if (schema.items) {
    return [buildValue(schema.items, values)];
  }
  const valuesByType: Record<string, unknown> = {
    string: 'Sample',
    integer: schema.minimum ?? 1,
    boolean: true,
  };
  return schema.enum?.[0] ?? valuesByType[[schema.type].flat()[0] ?? ''];
}

export function buildInput(
  operation: Operation,
  params: Record<string, unknown>,
  values: Record<string, unknown>,
): OperationInput {
  function buildParameters(
    location: string,
    knownValues: Record<string, unknown>,
  ) {
    const parameters =
      operation.parameters?.filter(parameter => parameter.in === location) ??
      [];
    return Object.fromEntries(
      parameters.map(({ name, schema }) => [
        name,
        buildValue(schema, knownValues, name),
      ]),
    );
  }
  const content = operation.requestBody?.content;
  const jsonSchema = content?.['application/json']?.schema;
  return {
    params: buildParameters('path', params),
    query: buildParameters('query', values),
    body: jsonSchema
      ? buildValue(jsonSchema, values)
      : content && Buffer.from('Name\nErin Walsh\n'),
  };
}

function encodeParameter(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // The round trip through UTF-8 replaces unpaired surrogates, which a URL cannot hold.
  return encodeURIComponent(Buffer.from(text).toString());
}

/** A Buffer body is sent as it is, under the content type of the operation. */
export function sendOperation(
  api: ApiClient,
  operation: Operation,
  { params, query, body }: OperationInput,
) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeParameter(params[name] ?? null),
  );
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`)
    .join('&');
  const request = api.sendRequest(operation.method, `${path}?${queryString}`);
  const [contentType] = Object.keys(operation.requestBody?.content ?? {});
  return contentType && body !== undefined
    ? request
        .type(contentType)
        .serialize(bytes => bytes)
        .send(Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body)))
    : request;
}
