import type { Adapters } from '../adapters/types';
import { createAuthorizedClient } from '../services/api/authorized-client';
import { createHttpClient } from '../services/api/http-client';
import { createTokenStore } from '../services/auth/token-store';
import { createSyncLoop } from '../services/sync/sync-loop';
import { sessionEnded } from './slices/auth-slice';
import {
  needsFrequentRefresh,
  refreshSnapshot,
} from './thunks/snapshot-thunks';
import {
  recordReachability,
  recordServerTime,
  sendNextOperation,
} from './thunks/sync-thunks';
import type { RuntimeContext, RuntimeStore } from './types';

export interface RuntimeContextOptions {
  adapters: Adapters;
  /** The store is created after its context, so the services look it up on use. */
  getStore(): RuntimeStore;
  flushPersistedState(): Promise<unknown>;
}

export function createRuntimeContext({
  adapters,
  getStore,
  flushPersistedState,
}: RuntimeContextOptions): RuntimeContext {
  const tokenStore = createTokenStore(adapters.secureStore);
  const httpClient = createHttpClient({
    baseUrl: adapters.apiBaseUrl,
    adapter: adapters.httpAdapter,
    onServerReached(serverTimeMs) {
      getStore().dispatch(recordReachability(true));
      if (serverTimeMs !== null) {
        getStore().dispatch(recordServerTime(serverTimeMs));
      }
    },
    onServerUnreachable: () => getStore().dispatch(recordReachability(false)),
  });
  const authorizedClient = createAuthorizedClient({
    httpClient,
    tokenStore,
    onSessionEnded: () => getStore().dispatch(sessionEnded()),
  });
  const syncLoop = createSyncLoop({
    sendNextOperation: () => getStore().dispatch(sendNextOperation()),
    refreshSnapshot: () => getStore().dispatch(refreshSnapshot()),
    needsFrequentRefresh: () =>
      needsFrequentRefresh(getStore().getState(), Date.now()),
  });
  return {
    adapters,
    httpClient,
    authorizedClient,
    tokenStore,
    syncLoop,
    pendingLogin: null,
    flushPersistedState,
  };
}
