import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import {
  FILE_REQUEST_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
} from '../../constants/sync';
import {
  type ApiFailure,
  parseErrorReply,
  UNREACHABLE_FAILURE,
} from './api-failure';

export interface ApiRequest<Body = unknown> {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  /** An `ArrayBuffer` is sent as `application/octet-stream`, and any other value as JSON. */
  body?: unknown;
  /** A successful reply whose body does not match did not come from the API. */
  replySchema?: z.ZodType<Body>;
}

export interface ApiReply<Body = unknown> {
  status: number;
  /** An `ArrayBuffer` when the request's `url` ends in `.csv`, else parsed JSON. Empty for a 204 or a 304. */
  body: Body;
  etag: string | null;
}

export interface HttpClient {
  /** Rejects with an `ApiFailure` only. */
  send<Body>(
    request: ApiRequest<Body>,
    accessToken?: string,
  ): Promise<ApiReply<Body>>;
}

export interface HttpClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  /** `serverTimeMs` is the reply's `Date` header. */
  onServerReached(serverTimeMs: number | null): void;
  onServerUnreachable(): void;
}

function isCsvRequest(request: ApiRequest): boolean {
  return request.url.endsWith('.csv');
}

/** An import uploads a file, and then its confirmed rows as JSON of a similar size. */
function getTimeoutMs(request: ApiRequest): number {
  return isCsvRequest(request) || request.url.includes('/student-imports')
    ? FILE_REQUEST_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
}

function getHeader(response: AxiosResponse, name: string): string | null {
  const value: unknown = response.headers[name];
  return typeof value === 'string' ? value : null;
}

function hasContentType(response: AxiosResponse, mediaType: string): boolean {
  return getHeader(response, 'content-type')?.startsWith(mediaType) ?? false;
}

/** Hermes has no `TextDecoder`. One character a byte keeps the ASCII `code` of an error intact. */
function parseErrorBytes(response: AxiosResponse<ArrayBuffer>): unknown {
  return hasContentType(response, 'application/json')
    ? JSON.parse(String.fromCharCode(...new Uint8Array(response.data)))
    : null;
}

function isExpectedReply(
  request: ApiRequest,
  response: AxiosResponse,
): boolean {
  const { status, data } = response;
  if (status >= 300) {
    return status === 304 && request.headers?.['If-None-Match'] !== undefined;
  }
  if (request.replySchema) {
    return request.replySchema.safeParse(data).success;
  }
  if (isCsvRequest(request)) {
    return hasContentType(response, 'text/csv');
  }
  return status === 204 || (typeof data === 'object' && data !== null);
}

function findFailure(
  request: ApiRequest,
  response: AxiosResponse,
): ApiFailure | null {
  if (response.status < 400) {
    return isExpectedReply(request, response) ? null : UNREACHABLE_FAILURE;
  }
  const body = isCsvRequest(request)
    ? parseErrorBytes(response)
    : response.data;
  return parseErrorReply(response.status, body);
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const client = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    validateStatus: null,
  });

  function sendRequest(
    request: ApiRequest,
    accessToken?: string,
  ): Promise<AxiosResponse> {
    const sendsBytes = request.body instanceof ArrayBuffer;
    const expectsCsv = isCsvRequest(request);
    return client.request({
      url: request.url,
      method: request.method,
      params: request.params,
      data: request.body,
      responseType: expectsCsv ? 'arraybuffer' : undefined,
      timeout: getTimeoutMs(request),
      headers: {
        ...request.headers,
        ...(sendsBytes && { 'Content-Type': 'application/octet-stream' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });
  }

  return {
    async send(request, accessToken) {
      // An axios error holds the token and the request body, so it is never passed on.
      const result = await sendRequest(request, accessToken)
        .then(response => ({
          response,
          failure: findFailure(request, response),
        }))
        .catch(() => null);
      if (!result || result.failure?.kind === 'unreachable') {
        options.onServerUnreachable();
        throw UNREACHABLE_FAILURE;
      }

      const { response, failure } = result;
      const serverTimeMs = Date.parse(getHeader(response, 'date') ?? '');
      options.onServerReached(Number.isNaN(serverTimeMs) ? null : serverTimeMs);
      if (failure) {
        throw failure;
      }
      return {
        status: response.status,
        body: response.data,
        etag: getHeader(response, 'etag'),
      };
    },
  };
}
