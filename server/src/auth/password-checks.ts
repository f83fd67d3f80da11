import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { staffMembers, users } from '../db/schema.js';
import { ApiError } from '../http/api-error.js';
import type { StaffCaller, UserCaller } from './access.js';
import { verifyWithRateLimit } from './rate-limiters.js';
import { verifyPassword } from './secrets.js';

export function verifyLoginPassword(
  context: AppContext,
  attempt: { email: string; password: string; address: string | undefined },
  passwordHash: string | undefined,
): Promise<boolean> {
  const { email, password, address } = attempt;
  const keys = {
    narrow: `login ${address} ${email}`,
    wide: [`address ${address}`, `email ${email}`],
  };
  return verifyWithRateLimit(context.rateLimiters, keys, () =>
    verifyPassword(passwordHash, password),
  );
}

/** Counted apart from sign-in, so that guessing at the sign-in form cannot block a signed-in device. */
export function verifyReenteredPassword(
  context: AppContext,
  caller: UserCaller,
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  const keys = {
    narrow: `session ${caller.authSessionId}`,
    wide: [`user ${caller.userId}`],
  };
  return verifyWithRateLimit(context.rateLimiters, keys, () =>
    verifyPassword(passwordHash, password),
  );
}

async function confirmAccountPassword(
  context: AppContext,
  caller: UserCaller,
  accountFilter: SQL | undefined,
  password: string,
): Promise<void> {
  const [account] = await context.database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .leftJoin(staffMembers, eq(staffMembers.userId, users.id))
    .where(accountFilter)
    .limit(1);
  if (
    !(await verifyReenteredPassword(
      context,
      caller,
      account?.passwordHash,
      password,
    ))
  ) {
    throw new ApiError('wrong_password', 'password does not match the account');
  }
}

/** Throws 403 unless `password` is the caller's own. */
export function confirmPassword(
  context: AppContext,
  caller: UserCaller,
  password: string,
): Promise<void> {
  return confirmAccountPassword(
    context,
    caller,
    eq(users.id, caller.userId),
    password,
  );
}

/** Throws 403 unless `email` and `password` are those of an owner of the caller's gym. */
export function confirmOwnerCredentials(
  context: AppContext,
  caller: StaffCaller,
  email: string,
  password: string,
): Promise<void> {
  const ownerFilter = and(
    eq(users.email, email),
    eq(staffMembers.gymId, caller.gymId),
    eq(staffMembers.role, 'owner'),
  );
  return confirmAccountPassword(context, caller, ownerFilter, password);
}
