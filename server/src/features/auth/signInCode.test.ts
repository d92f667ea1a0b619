import { expect, vi } from 'vitest';
import { createStaff } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';

const email = 'haruka@example.test';

async function requestCode(server, address = email) {
  await server.api.post('/auth/code/request', { email: address });
  return server.mailbox.listMails()[0].text.match(/\d{6}/)[0];
}

function verifyCode(server, code, address = email) {
  return server.api.post('/auth/code/verify', { email: address, code });
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('creates a seeker without a profile on the first sign-in', async ({ server }) => {
  const response = await verifyCode(server, await requestCode(server));

  expect(response.body.user).toMatchObject({ email, role: 'seeker', profile: null });
});

test('keeps the role of an account that the back office created', async ({ server }) => {
  await createStaff(server, { email });

  const response = await verifyCode(server, await requestCode(server));

  expect(response.body.user.role).toBe('staff');
});

test('normalizes case, width and surrounding spaces of the address', async ({ server }) => {
  const code = await requestCode(server, '\u3000Ｈａｒｕｋａ＠Example.TEST ');

  expect((await verifyCode(server, code)).body.user.email).toBe(email);
});

test('accepts a code with full-width digits and inner spaces', async ({ server }) => {
  const code = await requestCode(server);
  const typedCode = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');

  expect((await verifyCode(server, typedCode)).status).toBe(200);
});

test('rejects a code on its second use', async ({ server }) => {
  const code = await requestCode(server);
  await verifyCode(server, code);

  expect((await verifyCode(server, code)).body.code).toBe('invalid_or_expired_code');
});

test('accepts a code one second before 10 minutes', async ({ server }) => {
  const code = await requestCode(server);
  server.clock.advanceSeconds(599);

  expect((await verifyCode(server, code)).status).toBe(200);
});

test('rejects a code after 10 minutes', async ({ server }) => {
  const code = await requestCode(server);
  server.clock.advanceSeconds(600);

  expect((await verifyCode(server, code)).body.code).toBe('invalid_or_expired_code');
});

test.for([
  { failedAttemptCount: 4, expectedStatus: 200 },
  { failedAttemptCount: 5, expectedStatus: 400 },
])(
  'answers $expectedStatus to the correct code after $failedAttemptCount wrong attempts',
  async ({ failedAttemptCount, expectedStatus }, { server }) => {
    const code = await requestCode(server);
    for (let index = 0; index < failedAttemptCount; index++) {
      await verifyCode(server, createWrongCode(code));
    }

    expect((await verifyCode(server, code)).status).toBe(expectedStatus);
  },
);

test('does not store the code in plain text', async ({ server }) => {
  const code = await requestCode(server);

  const { rows } = await server.pool.query('SELECT code_hash FROM sign_in_codes');

  expect(rows[0].code_hash.includes(code)).toBe(false);
});

test("keys the code's hash with the server's secret", async ({ server }) => {
  const code = await requestCode(server);

  server.config.HMAC_SECRET = 'x'.repeat(32);

  expect((await verifyCode(server, code)).body.code).toBe('invalid_or_expired_code');
});

test('gives the same response whether or not the address has an account', async ({ server }) => {
  const withoutAccount = await server.api.post('/auth/code/request', { email });
  await createStaff(server, { email });

  expect(await server.api.post('/auth/code/request', { email })).toEqual(withoutAccount);
});

test('refuses the 11th code for one address within an hour', async ({ server }) => {
  for (let index = 0; index < 10; index++) await requestCode(server);

  expect((await server.api.post('/auth/code/request', { email })).body.code).toBe('rate_limited');
});

test('sends codes to 300 addresses that share one IP address', async ({ server }) => {
  for (let index = 0; index < 300; index++) await requestCode(server, `${index}@example.test`);

  expect(server.mailbox.listMails()).toHaveLength(300);
});

test('refuses an address that contains a line break', async ({ server }) => {
  const response = await server.api.post('/auth/code/request', {
    email: `${email}\r\nBcc: other@example.test`,
  });

  expect(response.body.fieldErrors[0].field).toBe('email');
});

test('reports a failure of the mailer', async ({ server }) => {
  vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('Connection refused'));

  const response = await server.api.post('/auth/code/request', { email });

  expect(response.body.code).toBe('mail_unavailable');
});

test('refuses a deactivated account', async ({ server }) => {
  await createStaff(server, { email });
  await server.pool.query('UPDATE users SET deactivated_at = now()');

  expect((await verifyCode(server, await requestCode(server))).body.code).toBe('forbidden');
});

test('refuses even a correct code after 1,000 wrong ones from one IP address', async ({
  server,
}) => {
  const code = await requestCode(server);
  await verifyCode(server, code, 'other@example.test');
  await server.pool.query("UPDATE rate_limits SET points = 1000 WHERE key LIKE 'wrong_code%'");

  expect((await verifyCode(server, code)).body.code).toBe('rate_limited');
});

test("does not count a correct code against the IP address's limit", async ({ server }) => {
  await verifyCode(server, '123456');
  await server.pool.query("UPDATE rate_limits SET points = 999 WHERE key LIKE 'wrong_code%'");
  await verifyCode(server, await requestCode(server));

  expect((await verifyCode(server, await requestCode(server))).status).toBe(200);
});
