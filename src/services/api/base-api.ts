import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AuthorizedClient } from './authorized-client';
import { type ApiFailure, rethrowUnlessApiFailure } from './api-failure';
import type { ApiRequest } from './http-client';

/** Every staff query provides this tag, and every staff change invalidates it. */
export const STAFF_DATA_TAG = 'StaffData';

/** The part of the store's thunk argument that the staff endpoints use. */
export interface BaseQueryContext {
  authorizedClient: AuthorizedClient;
  syncLoop: { refreshSnapshot(): Promise<void> };
}

/** A route whose path ends in `/preview` takes a POST and saves nothing. */
function changesServerState({ method = 'GET', url }: ApiRequest): boolean {
  return method !== 'GET' && !url.endsWith('/preview');
}

function isBaseQueryContext(extra: unknown): extra is BaseQueryContext {
  return (
    typeof extra === 'object' && extra !== null && 'authorizedClient' in extra
  );
}

const sendStaffRequest: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (
  request,
  { extra },
) => {
  if (!isBaseQueryContext(extra)) {
    throw new TypeError('The thunk extraArgument has no authorizedClient');
  }
  try {
    const reply = await extra.authorizedClient.send(() => request);
    if (changesServerState(request)) {
      await extra.syncLoop.refreshSnapshot();
    }
    return { data: reply.body };
  } catch (error) {
    rethrowUnlessApiFailure(error);
    return { error };
  }
};

/** The generated staff endpoints are injected into this API. */
export const baseApi = createApi({
  baseQuery: sendStaffRequest,
  tagTypes: [STAFF_DATA_TAG],
  endpoints: () => ({}),
});
