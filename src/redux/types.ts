import type {
  EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Adapters } from '../adapters/types';
import type { AuthorizedClient } from '../services/api/authorized-client';
import type { HttpClient } from '../services/api/http-client';
import type { TokenStore } from '../services/auth/token-store';
import type { SyncLoop } from '../services/sync/sync-loop';
import type { LoginReply } from '../types/api';
import type { StoreState } from './root-reducer';

export type { StoreState };

/** The services of one runtime. Thunks receive it as their extra argument. */
export interface RuntimeContext {
  adapters: Adapters;
  httpClient: HttpClient;
  authorizedClient: AuthorizedClient;
  tokenStore: TokenStore;
  syncLoop: SyncLoop;
  /** The login between `signIn` and `signInToGym`. It holds tokens, so it stays out of the store. */
  pendingLogin: LoginReply | null;
  /** Writes the persisted slices now. */
  flushPersistedState(): Promise<unknown>;
}

export type StoreDispatch = ThunkDispatch<
  StoreState,
  RuntimeContext,
  UnknownAction
>;

export type StoreThunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  RuntimeContext,
  UnknownAction
>;

export type RuntimeStore = EnhancedStore<StoreState> & {
  dispatch: StoreDispatch;
};
