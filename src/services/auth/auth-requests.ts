import { z } from 'zod';
import type {
  LoginReply,
  LoginRequest,
  SelectGymRequest,
} from '../../types/api';
import type { ApiRequest, HttpClient } from '../api/http-client';
import { roleSchema, userSchema } from './account-store';
import { type Tokens, tokensSchema } from './token-store';

const loginSchema = tokensSchema.extend({
  user: userSchema,
  gyms: z.array(
    z.object({ id: z.string(), name: z.string(), role: roleSchema }),
  ),
});

const gymSelectionSchema = z.object({ device: z.object({ name: z.string() }) });

export async function requestLogin(
  httpClient: HttpClient,
  { email, password }: LoginRequest,
): Promise<LoginReply> {
  const reply = await httpClient.send({
    method: 'POST',
    url: '/auth/login',
    body: { email, password },
    replySchema: loginSchema,
  });
  return reply.body;
}

export async function requestTokenRefresh(
  httpClient: HttpClient,
  refreshToken: string,
): Promise<Tokens> {
  const reply = await httpClient.send({
    method: 'POST',
    url: '/auth/refresh',
    body: { refreshToken },
    replySchema: tokensSchema,
  });
  return reply.body;
}

/** Resolves to the device's name on the server, which keeps the name of a device that it knows. */
export async function requestGymSelection(
  httpClient: HttpClient,
  accessToken: string,
  body: SelectGymRequest,
): Promise<string> {
  const reply = await httpClient.send(
    {
      method: 'POST',
      url: '/auth/select-gym',
      body,
      replySchema: gymSelectionSchema,
    },
    accessToken,
  );
  return reply.body.device.name;
}

export function createLogoutRequest(): ApiRequest {
  return { method: 'POST', url: '/auth/logout' };
}
