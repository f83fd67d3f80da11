import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { authSessions, gyms, staffMembers, users } from '../db/schema.js';
import type { GymMembership } from './auth-schemas.js';

export type UserRow = typeof users.$inferSelect;

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .select()
    .from(users)
    .where(eq(users.email, email));
  return user;
}

/** Serializes changes to one account's password and memberships, which different gyms may request at once. */
export async function lockUser(
  transaction: Executor,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

export function listMemberships(
  executor: Executor,
  userId: string,
): Promise<GymMembership[]> {
  return executor
    .select({ id: gyms.id, name: gyms.name, role: staffMembers.role })
    .from(staffMembers)
    .innerJoin(gyms, eq(gyms.id, staffMembers.gymId))
    .where(eq(staffMembers.userId, userId))
    .orderBy(gyms.name, gyms.id);
}

interface PasswordChange {
  userId: string;
  passwordHash: string;
  passwordSetByGymId: string | null;
  /** The one sign-in that stays valid. */
  keptAuthSessionId?: string;
}

/** Also signs the account out. */
export async function replacePassword(
  transaction: Executor,
  change: PasswordChange,
): Promise<void> {
  const { userId, passwordHash, passwordSetByGymId, keptAuthSessionId } =
    change;
  await transaction
    .update(users)
    .set({ passwordHash, passwordSetByGymId })
    .where(eq(users.id, userId));
  await transaction
    .delete(authSessions)
    .where(
      and(
        eq(authSessions.userId, userId),
        keptAuthSessionId ? ne(authSessions.id, keptAuthSessionId) : undefined,
      ),
    );
}
