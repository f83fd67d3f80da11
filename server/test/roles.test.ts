import { describe, expect, it } from 'vitest';
import { createApiClient, type ApiClient } from './support/http-client.js';
import {
  operations,
  sendOperation,
  type Operation,
} from './support/operations.js';
import { createPopulatedGym } from './support/populated-gym.js';
import { createTestGym, PASSWORD, signIn } from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const PUBLIC_OPERATION_IDS = ['getHealth', 'login', 'refreshTokens'];
const ACCOUNT_OPERATION_IDS = ['logout', 'changePassword'];
// The valid input of renameDevice names the owner's device, and that of changePin is sent with no ownerEmail.
const OWNER_OPERATION_IDS = [
  'saveSetup',
  'changePin',
  'createBelt',
  'updateBelt',
  'deleteBelt',
  'listStaff',
  'addStaffMember',
  'resetStaffPassword',
  'removeStaffMember',
  'listDevices',
  'renameDevice',
  'revokeDevice',
];
const OWNER_PASSWORD_OPERATION_IDS = [
  'saveSetup',
  'changePin',
  'addStaffMember',
  'resetStaffPassword',
  'removeStaffMember',
  'revokeDevice',
];

const server = await startTestServer();

// Refused requests change nothing, so they share one gym.
const gym = await createPopulatedGym(server);
const otherGym = await createTestGym(server);
const removedInstructor = await gym.addInstructor();
await gym.api
  .post(`${gym.path}/staff/${removedInstructor.userId}/remove`, {
    password: PASSWORD,
  })
  .expect(204);
const revokedDevice = await signIn(server, gym.email, gym.gymId);
await gym.api
  .post(`${gym.path}/devices/${revokedDevice.deviceId}/revoke`, {
    password: PASSWORD,
  })
  .expect(204);

async function getOutcome(
  api: ApiClient,
  operation: Operation,
  overrides = {},
) {
  const input = gym.buildValidInput(operation, {
    ownerEmail: undefined,
    ...overrides,
  });
  const { status, body } = await sendOperation(api, operation, input);
  return `${status} ${body.code}`;
}

describe.each(operations)('$operationId', operation => {
  const { operationId } = operation;
  const isPublic = PUBLIC_OPERATION_IDS.includes(operationId);
  const isOwnerOnly = OWNER_OPERATION_IDS.includes(operationId);

  it(`accepts ${isOwnerOnly ? 'an owner' : 'an instructor'}`, async () => {
    const ownGym = await createPopulatedGym(server);
    const response = await sendOperation(
      isOwnerOnly ? ownGym.api : ownGym.instructor.api,
      operation,
      ownGym.buildValidInput(operation),
    );
    expect(response.ok, response.text).toBe(true);
  });

  if (!isPublic) {
    it('refuses an anonymous caller', async () => {
      expect(await getOutcome(createApiClient(server.url), operation)).toBe(
        '401 invalid_token',
      );
    });

    it('refuses a revoked device', async () => {
      expect(await getOutcome(revokedDevice.api, operation)).toBe(
        '403 device_revoked',
      );
    });
  }

  if (!isPublic && !ACCOUNT_OPERATION_IDS.includes(operationId)) {
    it('refuses a removed instructor', async () => {
      expect(await getOutcome(removedInstructor.api, operation)).toBe(
        '403 not_a_member',
      );
    });

    it("refuses another gym's owner", async () => {
      const expectedOutcome = operation.path.startsWith('/checkins/{id}')
        ? '404 not_found'
        : '403 not_a_member';
      expect(await getOutcome(otherGym.api, operation)).toBe(expectedOutcome);
    });
  }

  if (isOwnerOnly) {
    it('refuses an instructor', async () => {
      expect(await getOutcome(gym.instructor.api, operation)).toBe(
        '403 owner_required',
      );
    });
  }

  if (OWNER_PASSWORD_OPERATION_IDS.includes(operationId)) {
    it('refuses an owner with a wrong password', async () => {
      expect(
        await getOutcome(gym.api, operation, { password: 'wrong password' }),
      ).toBe('403 wrong_password');
    });
  }
});
