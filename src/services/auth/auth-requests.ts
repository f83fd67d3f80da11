import { z } from 'zod';
import type { ApiRequest, HttpClient } from '../api/http-client';
import { parseReply } from '../api/parse-reply';
import { roleSchema, userSchema } from './account-store';
import { type Tokens, tokensSchema } from './token-store';

const loginSchema = tokensSchema.extend({
  user: userSchema,
  gyms: z.array(
    z.object({ id: z.string(), name: z.string(), role: roleSchema }),
  ),
});

export type Login = z.infer<typeof loginSchema>;

export interface Credentials {
  email: string;
  password: string;
}

export interface DeviceRegistration {
  gymId: string;
  deviceId: string;
  deviceName: string;
}

export async function requestLogin(
  httpClient: HttpClient,
  { email, password }: Credentials,
): Promise<Login> {
  const reply = await httpClient.send({
    method: 'POST',
    url: '/auth/login',
    body: { email, password },
  });
  return parseReply(reply, loginSchema);
}

export async function requestTokenRefresh(
  httpClient: HttpClient,
  refreshToken: string,
): Promise<Tokens> {
  const reply = await httpClient.send({
    method: 'POST',
    url: '/auth/refresh',
    body: { refreshToken },
  });
  return parseReply(reply, tokensSchema);
}

export function createSelectGymRequest(body: DeviceRegistration): ApiRequest {
  return { method: 'POST', url: '/auth/select-gym', body };
}

export function createLogoutRequest(): ApiRequest {
  return { method: 'POST', url: '/auth/logout' };
}
