import { describe, expect, it } from 'vitest';
import { listFields, replaceField } from './support/field-paths.js';
import { operations, sendOperation } from './support/operations.js';
import { createPopulatedGym } from './support/populated-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const gym = await createPopulatedGym(server);
const otherGym = await createPopulatedGym(server);

/** A body's `id` and `deviceId` are the client's to choose, so they refer to nothing. */
function isReference(operationId: string, path: string[]) {
  const name = path.at(-1) ?? '';
  if (path[0] === 'params' || operationId === 'saveSetup') {
    return /^id$|Id$/.test(name);
  }
  return name.endsWith('Id') && name !== 'deviceId';
}

/** A refused check-in still increments the revision of the caller's own gym. */
async function readBothGyms() {
  return [
    { ...(await gym.getSnapshot()), revision: 0 },
    await otherGym.getSnapshot(),
  ];
}

const cases = operations.flatMap(operation =>
  listFields(otherGym.buildValidInput(operation))
    .filter(({ path }) => isReference(operation.operationId, path))
    .map(({ path, value }) => ({
      operation,
      operationId: operation.operationId,
      field: path.join('.'),
      path,
      value,
    })),
);

describe("another gym's id in an otherwise valid request", () => {
  it.each(cases)(
    'is refused in $field of $operationId, and changes neither gym',
    async ({ operation, path, value }) => {
      const snapshots = await readBothGyms();
      const { status } = await sendOperation(
        gym.api,
        operation,
        replaceField(gym.buildValidInput(operation), path, value),
      );
      expect([400, 403, 404]).toContain(status);
      expect(await readBothGyms()).toEqual(snapshots);
    },
  );
});

describe("a client-made id that equals one of another gym's", () => {
  it.each([
    [
      'student',
      () =>
        gym.addStudent({ id: otherGym.student.id, displayName: 'Priya Raman' }),
    ],
    ['slot', () => gym.addSlot({ id: otherGym.slot.id, weekday: 6 })],
    [
      'check-in',
      () => gym.checkIn(gym.values.studentId, { id: otherGym.checkInId }),
    ],
  ])('creates a separate %s', async (_resource, createResource) => {
    const snapshot = await otherGym.getSnapshot();
    await createResource();
    expect(await otherGym.getSnapshot()).toEqual(snapshot);
  });
});
