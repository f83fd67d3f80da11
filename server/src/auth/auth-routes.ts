import { runTransaction } from '../db/database.js';
import { registerDevice } from '../devices/device-queries.js';
import { ApiError } from '../http/api-error.js';
import { defineRoute } from '../http/route.js';
import { publicAccess, userAccess } from './access.js';
import {
  findUserByEmail,
  listMemberships,
  replacePassword,
} from './accounts.js';
import {
  changePasswordRequestSchema,
  loginReplySchema,
  loginRequestSchema,
  refreshRequestSchema,
  selectGymReplySchema,
  selectGymRequestSchema,
  tokenPairSchema,
} from './auth-schemas.js';
import {
  bindAuthSession,
  createAuthSession,
  createCredentialsError,
  deleteAuthSession,
  rotateTokens,
} from './auth-sessions.js';
import { confirmPassword, verifyLoginPassword } from './password-checks.js';
import { hashPassword } from './secrets.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'login',
    tag: 'auth',
    summary: 'Sign in with an email and a password',
    access: publicAccess,
    input: { body: loginRequestSchema },
    reply: loginReplySchema,
    async handle({ context, body, request }) {
      const user = await findUserByEmail(context.database, body.email);
      const isValid = await verifyLoginPassword(
        context,
        { ...body, address: request.ip },
        user?.passwordHash,
      );
      if (!user || !isValid) {
        throw createCredentialsError();
      }
      const tokens = await createAuthSession(context, user);
      return {
        ...tokens,
        user,
        gyms: await listMemberships(context.database, user.id),
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/select-gym',
    operationId: 'selectGym',
    tag: 'auth',
    summary: 'Bind the sign-in to a gym and register the device',
    access: userAccess,
    input: { body: selectGymRequestSchema },
    reply: selectGymReplySchema,
    async handle({ context, caller, body: { gymId, deviceId, deviceName } }) {
      const memberships = await listMemberships(
        context.database,
        caller.userId,
      );
      const gym = memberships.find(membership => membership.id === gymId);
      if (!gym) {
        throw new ApiError(
          'not_a_member',
          `userId ${caller.userId} does not belong to gymId ${gymId}`,
        );
      }
      return runTransaction(context.database, async transaction => {
        const device = await registerDevice(transaction, {
          gymId,
          deviceId,
          name: deviceName,
          lastSeen: context.getNow(),
        });
        await bindAuthSession(
          transaction,
          caller.authSessionId,
          gymId,
          deviceId,
        );
        return { gym, device };
      });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshTokens',
    tag: 'auth',
    summary: 'Exchange a refresh token for a new pair of tokens',
    access: publicAccess,
    input: { body: refreshRequestSchema },
    reply: tokenPairSchema,
    handle: ({ context, body }) => rotateTokens(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logout',
    tag: 'auth',
    summary: 'End this sign-in',
    access: userAccess,
    input: {},
    handle: ({ context, caller }) =>
      deleteAuthSession(context.database, caller.authSessionId),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/change-password',
    operationId: 'changePassword',
    tag: 'auth',
    summary:
      "Change the caller's password and end the account's other sign-ins",
    access: userAccess,
    input: { body: changePasswordRequestSchema },
    async handle({ context, caller, body }) {
      await confirmPassword(context, caller, body.currentPassword);
      const passwordHash = await hashPassword(body.newPassword);
      await runTransaction(context.database, transaction =>
        replacePassword(transaction, {
          userId: caller.userId,
          passwordHash,
          passwordSetByGymId: null,
          keptAuthSessionId: caller.authSessionId,
        }),
      );
    },
  }),
];
