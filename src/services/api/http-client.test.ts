import {
  buildErrorReply,
  createInMemoryServer,
  type ServerReply,
  type ServerRequest,
} from '../../../test/server';
import { type ApiRequest, createHttpClient } from './http-client';

function sendRequest(
  request: ApiRequest,
  handleRequest: (request: ServerRequest) => ServerReply,
) {
  const server = createInMemoryServer();
  server.switches.interceptRequest = handleRequest;
  return createHttpClient({
    baseUrl: 'https://api.test',
    adapter: server.createHttpAdapter(),
    onServerReached() {},
    onServerUnreachable() {},
  }).send(request);
}

it('sends bytes unchanged as application/octet-stream', async () => {
  const body = Uint8Array.of(0xff, 0xfe, 0x4a, 0x00).buffer;

  const reply = await sendRequest(
    { method: 'POST', url: '/upload', body },
    request => ({
      status: 200,
      body: {
        contentType: request.headers['content-type'],
        bytes: [...new Uint8Array(request.body)],
      },
    }),
  );

  expect(reply.body).toEqual({
    contentType: 'application/octet-stream',
    bytes: [0xff, 0xfe, 0x4a, 0x00],
  });
});

describe('a CSV download', () => {
  const request = { url: '/students.csv' };

  it('keeps its bytes, byte order mark included', async () => {
    const csv = '\ufeffName\r\nJosé\r\n';

    const reply = await sendRequest(request, () => ({
      status: 200,
      headers: { 'content-type': 'text/csv; charset=utf-8' },
      body: csv,
    }));

    expect(Buffer.from(reply.body as ArrayBuffer)).toEqual(Buffer.from(csv));
  });

  it("rejects with the API's code when it is refused", async () => {
    await expect(
      sendRequest(request, () => buildErrorReply(400, 'invalid_input')),
    ).rejects.toMatchObject({
      kind: 'refused',
      code: 'invalid_input',
    });
  });

  it("does not return a captive portal's page as the file", async () => {
    await expect(
      sendRequest(request, () => ({
        status: 200,
        headers: { 'content-type': 'text/html' },
        body: '<html>',
      })),
    ).rejects.toEqual({ kind: 'unreachable' });
  });
});
