import { request as createRequest } from 'node:http';
import { expect, vi } from 'vitest';
import { createStaff } from '../../test/fixtures/users.ts';
import { test } from '../../test/test.ts';
import type { TestServer } from '../../test/testServer.ts';

const PATH = '/auth/code/request';
const JSON_HEADERS = { 'Content-Type': 'application/json' };
const LARGE_BODY = JSON.stringify({ email: 'a'.repeat(70_000) });

async function postBody(server: TestServer, body: RequestInit['body']) {
  const init = { method: 'POST', headers: JSON_HEADERS, body, duplex: 'half' } as const;
  const response = await fetch(server.url + PATH, init);
  return { status: response.status, body: await response.json() };
}

function findRequestLog(server: TestServer) {
  return server.logLines.map((line) => JSON.parse(line)).findLast((entry) => entry.route);
}

test.for([
  { kind: 'malformed JSON', body: '{"email":' },
  { kind: 'an empty body', body: '' },
  { kind: 'invalid UTF-8', body: Buffer.from('{"email":"\xff\xfe@example.test"}', 'latin1') },
])('refuses $kind', async ({ body }, { server }) => {
  expect(await postBody(server, body)).toMatchObject({
    status: 400,
    body: { code: 'validation_failed' },
  });
});

test.for([
  { kind: 'declared', body: LARGE_BODY },
  { kind: 'chunked', body: new Blob([LARGE_BODY]).stream() },
])('refuses a $kind body over the size limit', async ({ body }, { server }) => {
  expect(await postBody(server, body)).toMatchObject({
    status: 413,
    body: { code: 'payload_too_large' },
  });
});

test.for([{ 'Content-Length': '100' }, { 'Transfer-Encoding': 'chunked' }])(
  'treats an aborted body with %o as a client error',
  async (headers, { server }) => {
    const request = createRequest(server.url + PATH, {
      method: 'POST',
      headers: { ...JSON_HEADERS, ...headers, Expect: '100-continue' },
    });
    await new Promise((resolve) => {
      request.on('continue', () => request.write('{"email"', () => request.destroy()));
      request.on('error', resolve);
    });

    expect((await vi.waitUntil(() => findRequestLog(server), 10_000)).status).toBe(400);
  },
);

test("an error's request id is the one in the log", async ({ server }) => {
  const { body } = await server.api.get('/missing');

  expect(findRequestLog(server)).toMatchObject({ requestId: body.requestId, status: 404 });
});

test('logs the route without its query or the session token', async ({ server }) => {
  const staff = await createStaff(server);

  await staff.api.get('/fairs?query=Mizuno');

  expect(findRequestLog(server).route).toBe('/fairs');
  expect(server.logLines.join()).not.toMatch(new RegExp(`Mizuno|${staff.token}`));
});

test('an unexpected error reveals nothing of its cause', async ({ server }) => {
  await server.pool.query('DROP TABLE sign_in_codes');

  expect(await server.api.post(PATH, { email: 'mizuno@example.test' })).toEqual({
    status: 500,
    body: {
      code: 'internal_error',
      message: 'Internal server error',
      requestId: expect.any(String),
    },
  });
});
