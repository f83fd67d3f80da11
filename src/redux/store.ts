import { configureStore } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import type { Adapters, Unsubscribe } from '../adapters/types';
import { baseApi } from '../services/api/base-api';
import { reportError } from '../services/report-error';
import { createRootReducer } from './root-reducer';
import { createRuntimeContext } from './runtime-context';
import { restoreSession } from './thunks/auth-thunks';
import { handleLinkChange } from './thunks/sync-thunks';
import type { RuntimeStore } from './types';

export interface Runtime {
  store: RuntimeStore;
  persistor: Persistor;
  /** Starts the sync loop and its triggers, and returns the function that stops them. */
  start(): Unsubscribe;
}

/** Restores the cache, the queue and the session from the device. Nothing is sent before `start`. */
export function createRuntime(adapters: Adapters): Runtime {
  const context = createRuntimeContext({
    adapters,
    getStore: () => store,
    flushPersistedState: () => persistor.flush(),
  });
  const store: RuntimeStore = configureStore({
    reducer: createRootReducer(adapters.storage),
    // Staff mutations carry passwords in their arguments.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse the whole roster on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });

  function requestSync(): void {
    void context.syncLoop.sync();
  }

  const persistor: Persistor = persistStore(store, null, () => {
    store.dispatch(restoreSession());
    requestSync();
  });

  function start(): Unsubscribe {
    const { connectivity, appLifecycle, pushGateway } = adapters;
    context.syncLoop.start();
    const subscriptions = [
      connectivity.subscribe(isConnected =>
        store.dispatch(handleLinkChange(isConnected)),
      ),
      appLifecycle.subscribeToForeground(requestSync),
      pushGateway?.onMessage(requestSync),
    ];
    pushGateway
      ?.register()
      .catch(error => reportError('Registering for push failed', error));
    requestSync();

    return () => {
      context.syncLoop.stop();
      subscriptions.forEach(unsubscribe => unsubscribe?.());
    };
  }

  return { store, persistor, start };
}
