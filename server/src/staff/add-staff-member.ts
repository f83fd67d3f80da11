import { and, eq } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import {
  findUserByEmail,
  listMemberships,
  replacePassword,
} from '../auth/accounts.js';
import { verifyReenteredPassword } from '../auth/password-checks.js';
import { hashPassword } from '../auth/secrets.js';
import type { AppContext } from '../context.js';
import { getOnlyRow, type Executor } from '../db/database.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { authSessions, staffMembers, users } from '../db/schema.js';
import { ApiError, assertWithinLimit } from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import { listStaff } from './staff-queries.js';
import type { NewStaffMember, StaffMember } from './staff-schemas.js';

interface AccountRequest {
  gymId: string;
  email: string;
  displayName: string;
  passwordHash: string;
  /** The stored hash that `accountPassword` matched, if the account exists and it did. */
  verifiedPasswordHash: string | undefined;
}

/**
 * Emails are not verified, so an account joins a second gym only with its password as proof, and
 * only if no other gym's owner chose that password. Otherwise that owner could enter this gym.
 */
async function prepareAccount(
  transaction: Executor,
  request: AccountRequest,
  now: Date,
): Promise<string> {
  const { gymId, email, displayName, passwordHash } = request;
  // The update changes nothing: it locks and returns the row of an existing account.
  const user = getOnlyRow(
    await transaction
      .insert(users)
      .values({ email, displayName, passwordHash, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
  const memberships = await listMemberships(transaction, user.id);
  if (memberships.length === 0) {
    await transaction
      .update(users)
      .set({ displayName })
      .where(eq(users.id, user.id));
    await replacePassword(transaction, {
      userId: user.id,
      passwordHash,
      passwordSetByGymId: gymId,
    });
  } else if (memberships.some(membership => membership.id === gymId)) {
    throw new ApiError(
      'already_a_member',
      `this email already belongs to gymId ${gymId}`,
    );
  } else if (user.passwordHash !== request.verifiedPasswordHash) {
    throw new ApiError(
      'account_exists',
      'this email has an account in another gym, so accountPassword must be its current password',
    );
  } else if (user.passwordSetByGymId !== null) {
    throw new ApiError(
      'password_set_by_another_gym',
      "the account must first change the password that a gym's owner chose for it",
    );
  }
  return user.id;
}

export async function addStaffMember(
  context: AppContext,
  caller: StaffCaller,
  member: NewStaffMember,
): Promise<StaffMember> {
  const { gymId } = caller;
  const { email, displayName, accountPassword, role = 'instructor' } = member;
  const existingUser = await findUserByEmail(context.database, email);
  const isVerified =
    existingUser &&
    (await verifyReenteredPassword(
      context,
      caller,
      existingUser.passwordHash,
      accountPassword,
    ));
  const verifiedPasswordHash = isVerified
    ? existingUser.passwordHash
    : undefined;
  const passwordHash = await hashPassword(accountPassword);

  return runGymTransaction(context.database, gymId, async transaction => {
    const staffCount = await transaction.$count(
      staffMembers,
      eq(staffMembers.gymId, gymId),
    );
    assertWithinLimit('staff', staffCount + 1, LIMITS.staffPerGymMax);
    const userId = await prepareAccount(
      transaction,
      { gymId, email, displayName, passwordHash, verifiedPasswordHash },
      context.getNow(),
    );
    // Sign-ins from an earlier membership must not become valid again.
    await transaction
      .delete(authSessions)
      .where(
        and(eq(authSessions.userId, userId), eq(authSessions.gymId, gymId)),
      );
    await transaction
      .insert(staffMembers)
      .values({ gymId, userId, role, displayName });
    return getOnlyRow(await listStaff(transaction, gymId, userId));
  });
}
