import {
  findUserByEmail,
  lockUser,
  replacePassword,
} from '../auth/accounts.js';
import { hashPassword, verifyPassword } from '../auth/secrets.js';
import type { AppContext } from '../context.js';
import { getOnlyRow, runTransaction, type Executor } from '../db/database.js';
import { gyms, staffMembers, users } from '../db/schema.js';

const UNCONFIGURED_GYM_NAME = 'New gym';

interface NewOwner {
  email: string;
  displayName: string;
  password: string;
  isExistingAccount?: boolean;
}

async function insertOwnerAccount(
  transaction: Executor,
  { email, displayName, password }: NewOwner,
  now: Date,
): Promise<string> {
  const [user] = await transaction
    .insert(users)
    .values({
      email,
      displayName,
      passwordHash: await hashPassword(password),
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    throw new Error(
      `an account with email ${email} already exists; pass --add-gym to give it another gym`,
    );
  }
  return user.id;
}

async function verifyExistingAccount(
  transaction: Executor,
  { email, password }: NewOwner,
): Promise<string> {
  const account = await findUserByEmail(transaction, email);
  const user = account && (await lockUser(transaction, account.id));
  if (!user || !(await verifyPassword(user.passwordHash, password))) {
    throw new Error(`no account has email ${email} and this password`);
  }
  if (user.passwordSetByGymId) {
    throw new Error(
      `another gym's owner chose the password of ${email}; run reset-password first`,
    );
  }
  return user.id;
}

export function createOwner(
  context: AppContext,
  owner: NewOwner,
): Promise<{ userId: string; gymId: string }> {
  const now = context.getNow();
  return runTransaction(context.database, async transaction => {
    const userId = owner.isExistingAccount
      ? await verifyExistingAccount(transaction, owner)
      : await insertOwnerAccount(transaction, owner, now);
    const gym = getOnlyRow(
      await transaction
        .insert(gyms)
        .values({ name: UNCONFIGURED_GYM_NAME, createdAt: now })
        .returning(),
    );
    await transaction.insert(staffMembers).values({
      gymId: gym.id,
      userId,
      role: 'owner',
      displayName: owner.displayName,
    });
    return { userId, gymId: gym.id };
  });
}

export async function resetAccountPassword(
  context: AppContext,
  email: string,
  password: string,
): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (!user) {
    throw new Error(`no account has email ${email}`);
  }
  const passwordHash = await hashPassword(password);
  await runTransaction(context.database, transaction =>
    replacePassword(transaction, {
      userId: user.id,
      passwordHash,
      passwordSetByGymId: null,
    }),
  );
}
