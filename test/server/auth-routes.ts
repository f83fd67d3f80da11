import { z } from 'zod';
import { createTestId } from '../builders';
import { parseBody, ReplyError } from './replies';
import type {
  AuthSession,
  GymRouteRequest,
  Route,
  RouteRequest,
  ServerState,
} from './types';

const loginSchema = z.object({ email: z.string(), password: z.string() });
const refreshSchema = z.object({ refreshToken: z.string() });
const selectGymSchema = z.object({
  gymId: z.uuid(),
  deviceId: z.string().min(1).max(100),
  deviceName: z.string().min(1),
});

function issueTokens(session: AuthSession) {
  const accessToken = `access-${createTestId()}`;
  session.accessTokens.add(accessToken);
  session.refreshToken = `refresh-${createTestId()}`;
  return { accessToken, refreshToken: session.refreshToken };
}

function authenticate(state: ServerState, request: RouteRequest) {
  const accessToken = request.headers.authorization?.replace('Bearer ', '');
  const session = [...state.sessions].find(({ accessTokens }) =>
    accessTokens.has(accessToken ?? ''),
  );
  if (!session) {
    throw new ReplyError(401, 'invalid_token');
  }
  if (session.isDeviceRevoked) {
    throw new ReplyError(403, 'device_revoked');
  }
  return session;
}

/** Requires a token that is bound to the gym named in the path or the body. */
export function authorizeGymRequest(
  state: ServerState,
  request: RouteRequest,
): GymRouteRequest {
  const session = authenticate(state, request);
  if (session.gymId === null) {
    throw new ReplyError(403, 'gym_not_selected');
  }
  const gymId = request.params.gymId ?? request.body?.gymId ?? session.gymId;
  const record = state.gyms.get(gymId);
  if (
    !record ||
    gymId !== session.gymId ||
    !session.account.rolesByGymId[gymId]
  ) {
    throw new ReplyError(403, 'not_a_member');
  }
  return { ...request, session, record };
}

function logIn(state: ServerState, request: RouteRequest) {
  const { email, password } = parseBody(loginSchema, request.body);
  const account = state.accounts.find(
    candidate => candidate.email === email.trim().toLowerCase(),
  );
  if (account?.password !== password) {
    throw new ReplyError(401, 'invalid_credentials');
  }
  const session: AuthSession = {
    account,
    gymId: null,
    deviceId: null,
    accessTokens: new Set(),
    refreshToken: '',
    previousRefreshToken: null,
    isDeviceRevoked: false,
  };
  state.sessions.add(session);

  const user = {
    id: account.id,
    email: account.email,
    displayName: account.displayName,
  };
  const gyms = Object.entries(account.rolesByGymId).map(([id, role]) => ({
    id,
    name: state.gyms.get(id)?.gym.name,
    role,
  }));
  return { status: 200, body: { ...issueTokens(session), user, gyms } };
}

function refreshTokens(state: ServerState, request: RouteRequest) {
  const { refreshToken } = parseBody(refreshSchema, request.body);
  const session = [...state.sessions].find(
    candidate =>
      candidate.refreshToken === refreshToken ||
      candidate.previousRefreshToken === refreshToken,
  );
  if (!session || session.isDeviceRevoked) {
    throw new ReplyError(401, 'invalid_refresh_token');
  }
  session.previousRefreshToken = refreshToken;
  return { status: 200, body: issueTokens(session) };
}

function selectGym(state: ServerState, request: RouteRequest) {
  const session = authenticate(state, request);
  const { gymId, deviceId, deviceName } = parseBody(
    selectGymSchema,
    request.body,
  );
  const record = state.gyms.get(gymId);
  const role = session.account.rolesByGymId[gymId];
  if (!record || !role) {
    throw new ReplyError(403, 'not_a_member');
  }
  Object.assign(session, { gymId, deviceId });
  const name = (record.deviceNamesById[deviceId] ??= deviceName);
  const lastSeen = new Date(state.getNowMs()).toISOString();
  return {
    status: 200,
    body: {
      gym: { id: gymId, name: record.gym.name, role },
      device: { deviceId, gymId, name, lastSeen },
    },
  };
}

function logOut(state: ServerState, request: RouteRequest) {
  state.sessions.delete(authenticate(state, request));
  return { status: 204 };
}

export function createAuthRoutes(state: ServerState): Route[] {
  const handlers = {
    '/auth/login': logIn,
    '/auth/refresh': refreshTokens,
    '/auth/select-gym': selectGym,
    '/auth/logout': logOut,
  };
  return Object.entries(handlers).map(([pathTemplate, handler]) => ({
    method: 'POST',
    pathTemplate,
    handle: request => handler(state, request),
  }));
}
