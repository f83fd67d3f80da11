import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import prettier from 'prettier';
import ts from 'typescript';

const OPENAPI_FILE = 'server/openapi.json';
const TYPES_FILE = 'src/types/api.generated.ts';
const LIMITS_FILE = 'src/constants/api-limits.generated.ts';
const STAFF_API_FILE = 'src/services/api/staff-api.generated.ts';
const HEADER = `// Generated from ${OPENAPI_FILE} by \`npm run generate:api\`. Do not edit.\n`;
/** Equals `STAFF_DATA_TAG` in base-api.ts; the generated file does not compile otherwise. */
const STAFF_DATA_TAG = 'StaffData';

/** The session and the sync loop send these, so they get no hooks. */
const NON_STAFF_OPERATION_IDS = [
  'getHealth',
  'login',
  'selectGym',
  'refreshTokens',
  'logout',
  'getSnapshot',
  'createCheckIn',
  'undoCheckIn',
];

const FILE_MEDIA_TYPES = ['text/csv', 'application/octet-stream'];
const BINARY_CONTENT = {
  'application/json': { schema: { type: 'string', format: 'binary' } },
};

interface OpenApiDocument {
  components: { schemas: Record<string, unknown> };
  'x-limits': Record<string, number>;
}

type GeneratorOptions = Partial<Parameters<typeof generateEndpoints>[0]>;

/** The generator types JSON content only, so file content is declared as a binary JSON value. */
function replaceFileContent(key: string, value: unknown): unknown {
  const isFileContent =
    key === 'content' &&
    typeof value === 'object' &&
    value !== null &&
    FILE_MEDIA_TYPES.some(mediaType => mediaType in value);
  return isFileContent ? BINARY_CONTENT : value;
}

async function generateStatements(
  document: OpenApiDocument,
  options: GeneratorOptions,
): Promise<ts.Statement[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'bowin-openapi-'));
  try {
    const schemaFile = path.join(directory, 'openapi.json');
    await writeFile(schemaFile, JSON.stringify(document, replaceFileContent));
    const source = await generateEndpoints({
      schemaFile,
      apiFile: './base-api',
      apiImport: 'baseApi',
      useUnknown: true,
      mergeReadWriteOnly: true,
      ...options,
    });
    // The HTTP client sends and receives a file as an ArrayBuffer.
    const text = String(source).replace(/\bBlob\b/g, 'ArrayBuffer');
    return [
      ...ts.createSourceFile('api.ts', text, ts.ScriptTarget.Latest, true)
        .statements,
    ];
  } finally {
    await rm(directory, { recursive: true });
  }
}

function isSchemaType(
  document: OpenApiDocument,
  statement: ts.Statement,
): statement is ts.TypeAliasDeclaration {
  return (
    ts.isTypeAliasDeclaration(statement) &&
    statement.name.text in document.components.schemas
  );
}

function printStatements(statements: ts.Statement[]): string {
  return statements.map(statement => statement.getFullText()).join('');
}

async function generateTypes(document: OpenApiDocument): Promise<string> {
  // Counting every reply as data makes the generator emit the error schemas too.
  const statements = await generateStatements(document, {
    isDataResponse: () => true,
  });
  return printStatements(
    statements.filter(statement => isSchemaType(document, statement)),
  );
}

async function generateStaffApi(document: OpenApiDocument): Promise<string> {
  const statements = await generateStatements(document, {
    exportName: 'staffApi',
    hooks: { queries: true, lazyQueries: false, mutations: true },
    encodePathParams: true,
    filterEndpoints: operationId =>
      !NON_STAFF_OPERATION_IDS.includes(operationId),
    // The first matching override applies.
    endpointOverrides: [
      // A download is a mutation, so that its bytes are never cached or refetched.
      { pattern: (_, { path: url }) => url.endsWith('.csv'), type: 'mutation' },
      {
        pattern: (_, { verb }) => verb === 'get',
        providesTags: [STAFF_DATA_TAG],
      },
      { pattern: () => true, invalidatesTags: [STAFF_DATA_TAG] },
    ],
  });
  const typeNames = statements
    .filter(statement => isSchemaType(document, statement))
    .map(statement => statement.name.text);
  return [
    `import type { ${typeNames.sort().join(', ')} } from '../../types/api';`,
    printStatements(
      statements.filter(statement => !isSchemaType(document, statement)),
    ),
  ].join('\n');
}

async function writeSource(filepath: string, source: string): Promise<void> {
  const config = await prettier.resolveConfig(filepath);
  await writeFile(
    filepath,
    await prettier.format(HEADER + source, { ...config, filepath }),
  );
}

async function generateApi(): Promise<void> {
  const document: OpenApiDocument = JSON.parse(
    await readFile(OPENAPI_FILE, 'utf8'),
  );
  const limits = JSON.stringify(document['x-limits']);
  await writeSource(
    LIMITS_FILE,
    `export const API_LIMITS = ${limits} as const;`,
  );
  await writeSource(TYPES_FILE, await generateTypes(document));
  await writeSource(STAFF_API_FILE, await generateStaffApi(document));
}

generateApi().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
