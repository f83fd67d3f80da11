import { describe, expect, it } from 'vitest';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';
import { openApiDocument, operations } from './support/operations.js';

describe('openapi.json', () => {
  it('matches the route schemas (run `npm run generate:api` in the project root to update it)', () => {
    expect(openApiDocument).toEqual(
      JSON.parse(JSON.stringify(createOpenApiDocument(routes))),
    );
  });

  it('has a unique operationId for each route', () => {
    expect(
      new Set(operations.map(operation => operation.operationId)).size,
    ).toBe(routes.length);
  });
});
