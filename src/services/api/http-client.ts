import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import {
  FILE_REQUEST_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
} from '../../constants/sync';
import {
  type ApiFailure,
  parseErrorReply,
  UNREACHABLE_FAILURE,
} from './api-failure';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  /** An `ArrayBuffer` is sent as `application/octet-stream`, and any other value as JSON. */
  body?: unknown;
}

export interface ApiReply {
  status: number;
  /** An `ArrayBuffer` when the request's `url` ends in `.csv`, else parsed JSON. */
  body: unknown;
  etag: string | null;
}

export interface HttpClient {
  /** Rejects with an `ApiFailure` only. */
  send(request: ApiRequest, accessToken?: string): Promise<ApiReply>;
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

function findFailure(
  request: ApiRequest,
  response: AxiosResponse,
): ApiFailure | null {
  const { status, data } = response;
  const expectsCsv = isCsvRequest(request);
  if (status >= 400) {
    return parseErrorReply(
      status,
      expectsCsv ? parseErrorBytes(response) : data,
    );
  }
  if (status === 204 || status === 304) {
    return null;
  }
  const hasExpectedBody = expectsCsv
    ? hasContentType(response, 'text/csv')
    : typeof data === 'object' && data !== null;
  return status < 300 && hasExpectedBody ? null : UNREACHABLE_FAILURE;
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
      timeout:
        sendsBytes || expectsCsv ? FILE_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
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
