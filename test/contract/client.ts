import { randomUUID } from 'node:crypto';
import axios from 'axios';
import openApi from '../../server/openapi.json';
import type { Snapshot } from '../../src/types/api';
import { TEST_NOW_MS } from '../builders';
import type { Backend } from './backends';

/** A timestamp that is `offsetMs` after `TEST_NOW_MS`. */
export function getTimestamp(offsetMs: number) {
  return new Date(TEST_NOW_MS + offsetMs).toISOString();
}

export function createHttp(backend: Backend, accessToken?: string) {
  return axios.create({
    baseURL: backend.url,
    validateStatus: null,
    proxy: false,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
}

/** Creates a gym and signs in, without selecting the gym. */
export async function logIn(backend: Backend) {
  const gym = await backend.createGym();
  const { data: login } = await createHttp(backend).post(
    '/auth/login',
    gym.credentials,
  );
  const http = createHttp(backend, login.accessToken);
  const { gymId, sessionId, studentId } = gym;

  return {
    ...gym,
    login,
    http,
    selectGym: (overrides = {}) =>
      http.post('/auth/select-gym', {
        gymId,
        deviceId: 'door',
        deviceName: 'Door',
        ...overrides,
      }),
    refresh: (refreshToken: string) =>
      createHttp(backend).post('/auth/refresh', { refreshToken }),
    getSnapshot: (headers = {}) =>
      http.get<Snapshot>(`/gyms/${gymId}/snapshot`, { headers }),
    checkIn: (overrides = {}) =>
      http.post('/checkins', {
        id: randomUUID(),
        gymId,
        sessionId,
        studentId,
        deviceId: 'door',
        createdAt: getTimestamp(-60_000),
        ...overrides,
      }),
    undo: (id: string, undoneAt = getTimestamp(-55_000)) =>
      http.post(`/checkins/${id}/undo`, { undoneAt }),
  };
}

export async function openGym(backend: Backend) {
  const client = await logIn(backend);
  await client.selectGym();
  return client;
}

export function buildRefusal(status: number, code: string) {
  return { status, data: { code, message: expect.any(String) } };
}

/** `value` has every required field of the OpenAPI schema, and no undeclared one. */
export function expectFields(
  value: object | undefined,
  schemaName: keyof typeof openApi.components.schemas,
) {
  const schema = openApi.components.schemas[schemaName] as {
    required: string[];
    properties: object;
  };
  const fields = Object.keys(value ?? {});
  expect(fields).toEqual(expect.arrayContaining(schema.required));
  expect(Object.keys(schema.properties)).toEqual(
    expect.arrayContaining(fields),
  );
}
