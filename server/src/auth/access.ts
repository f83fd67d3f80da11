import { and, eq, gt, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { AppContext } from '../context.js';
import { definePreparedQuery } from '../db/database.js';
import {
  authSessions,
  authTokens,
  devices,
  gyms,
  staffMembers,
} from '../db/schema.js';
import { updateLastSeen } from '../devices/device-queries.js';
import { ApiError } from '../http/api-error.js';
import type { StaffRole } from './auth-schemas.js';
import { computeSha256 } from './secrets.js';

const LAST_SEEN_PRECISION_MS = 60_000;

export interface AccessRule<Caller> {
  level: 'public' | 'user' | 'staff' | 'owner';
  authorize: (context: AppContext, request: Request) => Promise<Caller>;
}

export interface UserCaller {
  authSessionId: string;
  userId: string;
}

export interface StaffCaller extends UserCaller {
  gymId: string;
  deviceId: string;
  role: StaffRole;
  displayName: string;
  timeZone: string;
  /** The gym's revision when the request arrived. */
  revision: number;
}

const findCallerQuery = definePreparedQuery(executor =>
  executor
    .select({
      authSessionId: authSessions.id,
      userId: authSessions.userId,
      revokedAt: authSessions.revokedAt,
      member: {
        role: staffMembers.role,
        displayName: staffMembers.displayName,
      },
      gym: { gymId: gyms.id, timeZone: gyms.timeZone, revision: gyms.revision },
      device: { deviceId: devices.deviceId, lastSeen: devices.lastSeen },
    })
    .from(authTokens)
    .innerJoin(authSessions, eq(authSessions.id, authTokens.authSessionId))
    .leftJoin(gyms, eq(gyms.id, authSessions.gymId))
    .leftJoin(
      staffMembers,
      and(
        eq(staffMembers.gymId, authSessions.gymId),
        eq(staffMembers.userId, authSessions.userId),
      ),
    )
    .leftJoin(
      devices,
      and(
        eq(devices.gymId, authSessions.gymId),
        eq(devices.deviceId, authSessions.deviceId),
      ),
    )
    .where(
      and(
        eq(authTokens.accessTokenHash, sql.placeholder('tokenHash')),
        gt(authTokens.accessExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_caller'),
);

type CallerRow = Awaited<
  ReturnType<ReturnType<typeof findCallerQuery>['execute']>
>[number];

async function authenticateUser(
  context: AppContext,
  request: Request,
): Promise<CallerRow> {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  const [row] = token
    ? await findCallerQuery(context.database).execute({
        tokenHash: computeSha256(token),
        now: context.getNow(),
      })
    : [];
  if (!row) {
    throw new ApiError(
      'invalid_token',
      'the access token is missing, unknown or expired',
    );
  }
  if (row.revokedAt) {
    throw new ApiError('device_revoked', 'an owner revoked this device');
  }
  return row;
}

export function assertSelectedGym(
  selectedGymId: string,
  requestedGymId: string,
): void {
  if (requestedGymId.toLowerCase() !== selectedGymId) {
    throw new ApiError(
      'not_a_member',
      `gymId must be the token's selected gym ${selectedGymId}`,
    );
  }
}

export function assertOwner(caller: StaffCaller): void {
  if (caller.role !== 'owner') {
    throw new ApiError(
      'owner_required',
      `role must be owner, not ${caller.role}`,
    );
  }
}

async function authorizeStaff(
  context: AppContext,
  request: Request,
): Promise<StaffCaller> {
  const { authSessionId, userId, member, gym, device } = await authenticateUser(
    context,
    request,
  );
  if (!gym || !device) {
    throw new ApiError(
      'gym_not_selected',
      'call /auth/select-gym with this token first',
    );
  }
  if (!member) {
    throw new ApiError(
      'not_a_member',
      `userId ${userId} does not belong to gymId ${gym.gymId}`,
    );
  }
  if (typeof request.params.gymId === 'string') {
    assertSelectedGym(gym.gymId, request.params.gymId);
  }
  const now = context.getNow();
  if (now.getTime() - device.lastSeen.getTime() >= LAST_SEEN_PRECISION_MS) {
    await updateLastSeen(context.database, gym.gymId, device.deviceId, now);
  }
  return {
    authSessionId,
    userId,
    deviceId: device.deviceId,
    ...gym,
    ...member,
  };
}

async function authorizeOwner(
  context: AppContext,
  request: Request,
): Promise<StaffCaller> {
  const caller = await authorizeStaff(context, request);
  assertOwner(caller);
  return caller;
}

export const publicAccess: AccessRule<undefined> = {
  level: 'public',
  authorize: () => Promise.resolve(undefined),
};
/** Any signed-in account, with or without a selected gym. */
export const userAccess: AccessRule<UserCaller> = {
  level: 'user',
  authorize: authenticateUser,
};
/** A member of the token's gym, which must also be the `{gymId}` of the path. */
export const staffAccess: AccessRule<StaffCaller> = {
  level: 'staff',
  authorize: authorizeStaff,
};
export const ownerAccess: AccessRule<StaffCaller> = {
  level: 'owner',
  authorize: authorizeOwner,
};
