import { and, eq, gt, isNull, lt, ne, sql } from 'drizzle-orm';
import { DAY_MS } from '../calendar.js';
import type { AppContext } from '../context.js';
import { getOnlyRow, runTransaction, type Executor } from '../db/database.js';
import { authSessions, authTokens, rateLimits, users } from '../db/schema.js';
import { ApiError } from '../http/api-error.js';
import type { UserRow } from './accounts.js';
import type { TokenPair } from './auth-schemas.js';
import { computeSha256, generateToken } from './secrets.js';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;

function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - IDLE_TIMEOUT_MS);
}

async function issueTokens(
  transaction: Executor,
  context: AppContext,
  authSessionId: string,
  parentTokenHash: string | null,
): Promise<TokenPair> {
  const tokens = {
    accessToken: generateToken(),
    refreshToken: generateToken(),
  };
  await transaction.insert(authTokens).values({
    authSessionId,
    parentTokenHash,
    accessTokenHash: computeSha256(tokens.accessToken),
    refreshTokenHash: computeSha256(tokens.refreshToken),
    accessExpiresAt: new Date(
      context.getNow().getTime() +
        context.config.ACCESS_TOKEN_TTL_SECONDS * 1000,
    ),
  });
  return tokens;
}

export function createCredentialsError(): ApiError {
  return new ApiError(
    'invalid_credentials',
    'email and password match no account',
  );
}

export function createAuthSession(
  context: AppContext,
  user: UserRow,
): Promise<TokenPair> {
  return runTransaction(context.database, async transaction => {
    // Without this lock, a sign-in that races a password reset would outlive the reset.
    const [unchangedUser] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(
        and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)),
      )
      .for('share');
    if (!unchangedUser) {
      throw createCredentialsError();
    }
    const authSession = getOnlyRow(
      await transaction
        .insert(authSessions)
        .values({ userId: user.id, refreshedAt: context.getNow() })
        .returning(),
    );
    return issueTokens(transaction, context, authSession.id, null);
  });
}

/**
 * Using a refresh token deletes its predecessor and that one's other successors. The token itself
 * stays valid until a successor is used, so a client that lost the reply can send it again.
 */
export function rotateTokens(
  context: AppContext,
  refreshToken: string,
): Promise<TokenPair> {
  const tokenHash = computeSha256(refreshToken);
  const now = context.getNow();
  return runTransaction(context.database, async transaction => {
    const [authSession] = await transaction
      .update(authSessions)
      .set({ refreshedAt: now })
      .from(authTokens)
      .where(
        and(
          eq(authTokens.refreshTokenHash, tokenHash),
          eq(authTokens.authSessionId, authSessions.id),
          isNull(authSessions.revokedAt),
          gt(authSessions.refreshedAt, getIdleCutoff(now)),
        ),
      )
      .returning({ id: authSessions.id });
    // The update still matches a token that a concurrent refresh deleted while it waited for the row lock.
    const tokenCount = await transaction.$count(
      authTokens,
      eq(authTokens.refreshTokenHash, tokenHash),
    );
    if (!authSession || tokenCount === 0) {
      throw new ApiError(
        'invalid_refresh_token',
        'refreshToken is unknown, superseded, revoked or expired',
      );
    }
    await transaction
      .delete(authTokens)
      .where(
        and(
          eq(authTokens.authSessionId, authSession.id),
          ne(authTokens.refreshTokenHash, tokenHash),
          sql`${authTokens.parentTokenHash} is distinct from ${tokenHash}`,
        ),
      );
    return issueTokens(transaction, context, authSession.id, tokenHash);
  });
}

export async function bindAuthSession(
  executor: Executor,
  authSessionId: string,
  gymId: string,
  deviceId: string,
): Promise<void> {
  const boundRows = await executor
    .update(authSessions)
    .set({ gymId, deviceId })
    .where(
      and(eq(authSessions.id, authSessionId), isNull(authSessions.revokedAt)),
    )
    .returning({ id: authSessions.id });
  if (boundRows.length === 0) {
    throw new ApiError(
      'invalid_token',
      'the access token was revoked during the request',
    );
  }
}

export async function deleteAuthSession(
  executor: Executor,
  authSessionId: string,
): Promise<void> {
  await executor.delete(authSessions).where(eq(authSessions.id, authSessionId));
}

export async function deleteExpiredCredentials(
  executor: Executor,
  now: Date,
): Promise<void> {
  await executor
    .delete(authSessions)
    .where(lt(authSessions.refreshedAt, getIdleCutoff(now)));
  await executor.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
