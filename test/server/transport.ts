import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { serializeReply } from './router';
import type { ServerReply, ServerRequest } from './types';

const CAPTIVE_PORTAL_REPLY: ServerReply = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<html><body>Accept the terms to continue</body></html>',
};

/** Tests change these at any time. */
export interface NetworkSwitches {
  /** Delays the reply, after the server has handled the request. At the request's timeout, the reply is lost. */
  latencyMs: number;
  /** Requests fail at once and never reach the server. */
  isOffline: boolean;
  /** Requests get an HTML page with status 200 and never reach the server. */
  hasCaptivePortal: boolean;
  /** The server handles a matching request, but its reply never arrives. */
  losesReply: ((request: ServerRequest) => boolean) | null;
  /** A returned reply replaces the server's handling of the request. */
  interceptRequest:
    ((request: ServerRequest) => ServerReply | undefined) | null;
}

export function createNetworkSwitches(): NetworkSwitches {
  return {
    latencyMs: 0,
    isOffline: false,
    hasCaptivePortal: false,
    losesReply: null,
    interceptRequest: null,
  };
}

function convertToServerRequest(
  config: InternalAxiosRequestConfig,
): ServerRequest {
  const headers = Object.entries(config.headers.toJSON(true)).map(
    ([name, value]) => [name.toLowerCase(), String(value)],
  );
  const query = Object.entries(config.params ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    query: Object.fromEntries(query),
    headers: Object.fromEntries(headers),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function waitForDuration(durationMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, durationMs));
}

/** An axios adapter that calls `handleRequest` in this process. With no latency it needs no timers. */
export function createTransport(
  handleRequest: (request: ServerRequest) => ServerReply,
  switches: NetworkSwitches,
): AxiosAdapter {
  return async config => {
    const createNetworkError = () =>
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (switches.isOffline) {
      throw createNetworkError();
    }
    const request = convertToServerRequest(config);
    const { status, headers, text } = serializeReply(
      switches.hasCaptivePortal
        ? CAPTIVE_PORTAL_REPLY
        : (switches.interceptRequest?.(request) ?? handleRequest(request)),
    );
    const isReplyLost = switches.losesReply?.(request) ?? false;

    const { latencyMs } = switches;
    const timeoutMs = config.timeout || Infinity;
    if (latencyMs > 0) {
      await waitForDuration(Math.min(latencyMs, timeoutMs));
    }
    if (isReplyLost || latencyMs >= timeoutMs) {
      throw createNetworkError();
    }
    const data =
      config.responseType === 'arraybuffer'
        ? Uint8Array.from(Buffer.from(text)).buffer
        : text;
    return { status, statusText: '', headers, data, config };
  };
}
