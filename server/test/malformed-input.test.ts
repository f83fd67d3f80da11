import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listFields, replaceField } from './support/field-paths.js';
import {
  operations,
  sendOperation,
  type OperationInput,
} from './support/operations.js';
import { createPopulatedGym } from './support/populated-gym.js';
import { startTestServer } from './support/test-server.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_VALUES_PER_FIELD = 2;

const WRONG_TYPES = [undefined, null, {}, [null]];
const MALFORMED_NUMBERS = [-1, 1.5, 2 ** 31, 1e308, '1'];
const MALFORMED_STRINGS = ['', 'a\u0000b', '\ud800', 'x'.repeat(3000), 7];
const MALFORMED_DATES = [
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '9999-12-31',
];
const DEEP_JSON = `${'['.repeat(40_000)}${']'.repeat(40_000)}`;
const MALFORMED_BODIES = [
  '{"a":',
  '\u0000',
  DEEP_JSON,
  `{"id":${DEEP_JSON}}`,
  '{"__proto__":{"role":"owner"}}',
];

const server = await startTestServer();

function listMalformedValues(validValue: unknown) {
  if (typeof validValue !== 'string') {
    return [...WRONG_TYPES, ...MALFORMED_NUMBERS];
  }
  const date = /(?<![\da-f-])\d{4}-\d\d-\d\d/.exec(validValue)?.[0];
  return [
    ...WRONG_TYPES,
    ...MALFORMED_STRINGS,
    ...(date
      ? MALFORMED_DATES.map(other => validValue.replace(date, other))
      : []),
  ];
}

function listMalformedInputs(
  buildValidInput: () => OperationInput,
): OperationInput[] {
  const validInput = buildValidInput();
  const fields = listFields(validInput).filter(
    ({ path, value }) => path.length > 1 || (path[0] === 'body' && value),
  );
  const inputs = fields.flatMap(({ path, value }, index) => {
    const randomValues = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), {
      seed: SEED + index,
      numRuns: RANDOM_VALUES_PER_FIELD,
    });
    return [...listMalformedValues(value), ...randomValues].map(
      malformedValue => replaceField(buildValidInput(), path, malformedValue),
    );
  });
  const bodies = validInput.body
    ? MALFORMED_BODIES.map(text => Buffer.from(text))
    : [];
  return [...inputs, ...bodies.map(body => ({ ...validInput, body }))];
}

describe('malformed input', () => {
  const operationsWithInput = operations.filter(
    operation => operation.requestBody ?? operation.parameters?.length,
  );

  it.each(operationsWithInput)(
    'never makes $operationId reply 5xx',
    async operation => {
      const gym = await createPopulatedGym(server);
      const failedInputs = [];
      for (const input of listMalformedInputs(() =>
        gym.buildValidInput(operation),
      )) {
        if ((await sendOperation(gym.api, operation, input)).serverError) {
          failedInputs.push(input);
        }
      }
      expect(failedInputs).toEqual([]);
    },
  );
});

describe('a body past the limit', async () => {
  const gym = await createPopulatedGym(server);
  const body = Buffer.alloc(8 * 1024 * 1024, ' ');

  it.each(operations.filter(operation => operation.requestBody))(
    'makes $operationId reply 413 with the limit',
    async operation => {
      const response = await sendOperation(gym.api, operation, {
        ...gym.buildValidInput(operation),
        body,
      }).expect(413);
      expect(response.body).toMatchObject({
        code: 'payload_too_large',
        details: { limit: expect.any(Number) },
      });
    },
  );
});
