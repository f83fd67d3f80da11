import { assertOwner, ownerAccess, staffAccess } from '../auth/access.js';
import { passwordConfirmationSchema } from '../auth/auth-schemas.js';
import { confirmPassword } from '../auth/password-checks.js';
import { runTransaction } from '../db/database.js';
import { defineRoute } from '../http/route.js';
import { listDevices, renameDevice, revokeDevice } from './device-queries.js';
import {
  deviceListSchema,
  deviceParamsSchema,
  deviceSchema,
  renameDeviceRequestSchema,
} from './device-schemas.js';

export const deviceRoutes = [
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/devices',
    operationId: 'listDevices',
    tag: 'devices',
    summary: 'List the devices that are not revoked, most recently seen first',
    access: ownerAccess,
    input: {},
    reply: deviceListSchema,
    handle: async ({ context, caller }) => ({
      devices: await listDevices(context.database, caller.gymId),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/gyms/{gymId}/devices/{deviceId}',
    operationId: 'renameDevice',
    tag: 'devices',
    summary: 'Rename this device, or any device as an owner',
    access: staffAccess,
    input: { params: deviceParamsSchema, body: renameDeviceRequestSchema },
    reply: deviceSchema,
    handle({ context, caller, params, body }) {
      if (params.deviceId !== caller.deviceId) {
        assertOwner(caller);
      }
      return renameDevice(
        context.database,
        caller.gymId,
        params.deviceId,
        body.name,
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/devices/{deviceId}/revoke',
    operationId: 'revokeDevice',
    tag: 'devices',
    summary: 'End every sign-in of a device',
    access: ownerAccess,
    input: { params: deviceParamsSchema, body: passwordConfirmationSchema },
    async handle({ context, caller, params, body }) {
      await confirmPassword(context, caller, body.password);
      await runTransaction(context.database, transaction =>
        revokeDevice(
          transaction,
          caller.gymId,
          params.deviceId,
          context.getNow(),
        ),
      );
    },
  }),
];
