import supertest from 'supertest';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method returns a supertest request, so `.set()` and `.expect()` can follow. */
export function createApiClient(url: string, accessToken?: string) {
  function sendRequest(method: Method, path: string, body?: object | string) {
    const request = supertest(url)[method](path);
    if (accessToken) {
      request.auth(accessToken, { type: 'bearer' });
    }
    return request.send(body);
  }
  return {
    sendRequest,
    get: (path: string) => sendRequest('get', path),
    post: (path: string, body?: object | string) =>
      sendRequest('post', path, body),
    put: (path: string, body?: object) => sendRequest('put', path, body),
    patch: (path: string, body?: object) => sendRequest('patch', path, body),
    delete: (path: string) => sendRequest('delete', path),
  };
}
