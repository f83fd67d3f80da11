import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import { lockUser, replacePassword } from '../auth/accounts.js';
import type { Executor } from '../db/database.js';
import { staffMembers, users } from '../db/schema.js';
import { ApiError, requireRow } from '../http/api-error.js';
import type { StaffMember } from './staff-schemas.js';

function matchStaff(gymId: string, userId?: string): SQL | undefined {
  return and(
    eq(staffMembers.gymId, gymId),
    userId ? eq(staffMembers.userId, userId) : undefined,
  );
}

/** Owners first. With `userId`, only that member. */
export function listStaff(
  executor: Executor,
  gymId: string,
  userId?: string,
): Promise<StaffMember[]> {
  return executor
    .select({
      userId: staffMembers.userId,
      gymId: staffMembers.gymId,
      role: staffMembers.role,
      displayName: staffMembers.displayName,
      email: users.email,
      canResetPassword: sql<boolean>`not exists (
        select from staff_members other where other.user_id = users.id and other.gym_id <> ${gymId}
      )`,
    })
    .from(staffMembers)
    .innerJoin(users, eq(users.id, staffMembers.userId))
    .where(matchStaff(gymId, userId))
    .orderBy(staffMembers.role, staffMembers.displayName, users.email);
}

export async function resetStaffPassword(
  transaction: Executor,
  caller: StaffCaller,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await lockUser(transaction, userId);
  const member = requireRow(
    await listStaff(transaction, caller.gymId, userId),
    'staff member',
    userId,
  );
  if (!member.canResetPassword) {
    throw new ApiError(
      'account_shared',
      `userId ${userId} also belongs to another gym, so only the operator can reset its password`,
    );
  }
  await replacePassword(transaction, {
    userId,
    passwordHash,
    passwordSetByGymId: caller.gymId,
    keptAuthSessionId: caller.authSessionId,
  });
}

export async function removeStaffMember(
  transaction: Executor,
  gymId: string,
  userId: string,
): Promise<void> {
  requireRow(
    await transaction
      .delete(staffMembers)
      .where(matchStaff(gymId, userId))
      .returning(),
    'staff member',
    userId,
  );
  const ownerCount = await transaction.$count(
    staffMembers,
    and(matchStaff(gymId), eq(staffMembers.role, 'owner')),
  );
  if (ownerCount === 0) {
    throw new ApiError(
      'last_owner',
      `userId ${userId} is the only owner of gymId ${gymId}`,
    );
  }
}
