import axios, { type AxiosResponse } from 'axios';
import type { Credentials } from './messages';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Resolves to the reply's body, and rejects when the status is not 2xx. */
export type SendRequest = <Reply>(
  method: HttpMethod,
  path: string,
  body?: unknown,
) => Promise<Reply>;

export const API_SESSION_DEVICE = {
  deviceId: 'front-desk',
  deviceName: 'Front desk iPad',
};

function getReplyBody<Reply>(response: AxiosResponse<Reply>): Reply {
  const { status, data, config } = response;
  if (status >= 300) {
    throw new Error(
      `${config.method} ${config.url} replied ${status}: ${JSON.stringify(data)}`,
    );
  }
  return data;
}

/** Signs in at the first request, and again whenever the access token has expired. */
export function createApiSession(
  serverUrl: string,
  { email, password, gymId }: Credentials & { gymId: string },
): SendRequest {
  const client = axios.create({
    baseURL: serverUrl,
    validateStatus: null,
    proxy: false,
  });
  let authorization: Promise<string> | undefined;

  async function createAuthorization(): Promise<string> {
    const { accessToken } = getReplyBody<{ accessToken: string }>(
      await client.post('/auth/login', { email, password }),
    );
    const headers = { Authorization: `Bearer ${accessToken}` };
    const selection = { gymId, ...API_SESSION_DEVICE };
    getReplyBody(await client.post('/auth/select-gym', selection, { headers }));
    return headers.Authorization;
  }

  return async (method, url, data) => {
    async function sendOnce(): Promise<AxiosResponse> {
      authorization ??= createAuthorization();
      const headers = { Authorization: await authorization };
      return client.request({ method, url, data, headers });
    }
    const response = await sendOnce();
    if (response.status !== 401) {
      return getReplyBody(response);
    }
    authorization = undefined;
    return getReplyBody(await sendOnce());
  };
}
