import { requestTokenRefresh } from '../auth/auth-requests';
import type { Tokens, TokenStore } from '../auth/token-store';
import {
  hasFailureCode,
  isPermanentRefusal,
  isSessionEnded,
  type RefusedFailure,
} from './api-failure';
import type { ApiReply, ApiRequest, HttpClient } from './http-client';

const REFRESH_REFUSED_FAILURE: RefusedFailure = {
  kind: 'refused',
  status: 401,
  code: 'invalid_refresh_token',
};

export interface AuthorizedClient {
  /**
   * Sends a request with the session's token, and repeats it once after a token refresh.
   * `createRequest` is called for each attempt, so a timestamp in the body stays current.
   */
  send<Body>(createRequest: () => ApiRequest<Body>): Promise<ApiReply<Body>>;
}

export interface AuthorizedClientOptions {
  httpClient: HttpClient;
  tokenStore: TokenStore;
  onSessionEnded(): void;
}

export function createAuthorizedClient({
  httpClient,
  tokenStore,
  onSessionEnded,
}: AuthorizedClientOptions): AuthorizedClient {
  let activeRefresh: Promise<void> | null = null;

  async function rotateTokens(expiredTokens: Tokens): Promise<void> {
    try {
      const tokens = await requestTokenRefresh(
        httpClient,
        expiredTokens.refreshToken,
      );
      if (tokenStore.isCurrent(expiredTokens)) {
        await tokenStore.save(tokens);
      }
    } catch (error) {
      // The refusal concerns the session, so the caller must not attribute it to its own request.
      throw isPermanentRefusal(error) ? REFRESH_REFUSED_FAILURE : error;
    } finally {
      activeRefresh = null;
    }
  }

  /** Concurrent callers share one refresh, and tokens that were already replaced need none. */
  async function refreshTokens(expiredTokens: Tokens): Promise<void> {
    if (tokenStore.isCurrent(expiredTokens)) {
      activeRefresh ??= rotateTokens(expiredTokens);
      await activeRefresh;
    }
  }

  async function runWithTokens<Result>(
    run: (tokens: Tokens) => Promise<Result>,
  ): Promise<Result> {
    const tokens = await tokenStore.load();
    try {
      if (!tokens) {
        throw REFRESH_REFUSED_FAILURE;
      }
      return await run(tokens);
    } catch (error) {
      if (isSessionEnded(error) && tokenStore.isCurrent(tokens)) {
        onSessionEnded();
      }
      throw error;
    }
  }

  return {
    async send(createRequest) {
      const reply = await runWithTokens(async tokens => {
        try {
          return await httpClient.send(createRequest(), tokens.accessToken);
        } catch (error) {
          if (!hasFailureCode(error, 'invalid_token')) {
            throw error;
          }
          await refreshTokens(tokens);
          return null;
        }
      });
      return (
        reply ??
        runWithTokens(tokens =>
          httpClient.send(createRequest(), tokens.accessToken),
        )
      );
    },
  };
}
