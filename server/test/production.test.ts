import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { Mailbox } from '../dev/mailbox.ts';
import { startSmtpCatcher } from '../dev/smtpCatcher.ts';
import { writeWorkbookFile } from '../src/admin/workbook/files.ts';
import { getJapanDate } from '../src/time/japanTime.ts';
import { createApiClient } from './apiClient.ts';
import { createTemporaryDatabase } from './database.ts';
import { startDatabaseProxy } from './databaseProxy.ts';
import { SAMPLE_PROFILE } from './fixtures/users.ts';
import * as rows from './fixtures/workbook.ts';
import { createProductionBuild, runScript, startProductionServer } from './productionBuild.ts';

const BUILD_TIMEOUT_MS = 300_000;
const POLL_OPTIONS = { timeout: 30_000, interval: 100 };
const RECRUITER_EMAILS = ['kato@kisogawa.test', 'mori@nagara.test'] as const;

let buildDirectory: string;

beforeAll(async () => {
  buildDirectory = await createProductionBuild();
}, BUILD_TIMEOUT_MS);

afterAll(() => rm(buildDirectory, { recursive: true }));

/** Creates an empty database and an SMTP server, and returns the variables that name them. */
async function createEnvironment(mailbox = new Mailbox()) {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const smtpCatcher = await startSmtpCatcher(mailbox);
  onTestFinished(smtpCatcher.close);
  return {
    DATABASE_URL: database.url,
    SMTP_URL: smtpCatcher.url,
    HOST: '127.0.0.1',
    PORT: '0',
    HMAC_SECRET: randomUUID(),
    MAIL_FROM: 'no-reply@fair.test',
    REGION_PREFECTURES: 'aichi',
    ORGANIZER_NAME: 'Fair Office',
    ORGANIZER_EMAIL: 'office@fair.test',
    TERMS_URL: 'https://fair.test/terms',
    PRIVACY_URL: 'https://fair.test/privacy',
    PASSKEY_ORIGIN: 'https://api.fair.test',
  };
}

async function migrateAndStart(environment: Record<string, string>, mailbox = new Mailbox()) {
  await runScript(buildDirectory, ['migrate'], environment);
  const server = await startProductionServer(buildDirectory, environment);
  onTestFinished(async () => void (await server.stop()));
  const api = createApiClient(server.url);

  async function signIn(email: string) {
    await api.post('/auth/code/request', { email });
    const code = mailbox.listMails(email)[0]?.text.match(/\d{6}/)?.[0];
    const { token, user } = (await api.post('/auth/code/verify', { email, code })).body;
    return { ...createApiClient(server.url, token), user };
  }
  return { ...server, api, signIn };
}

async function importTodaysFair(environment: Record<string, string>) {
  const today = getJapanDate(new Date());
  const workbook = rows.createWorkbook({
    ...rows.SAMPLE_ROWS,
    Fairs: [{ ...rows.FAIR_ROW, Date: today, 'Opens at': '0:00', 'Closes at': '23:59' }],
    Companies: [rows.COMPANY_ROW, { ...rows.COMPANY_ROW, 'Company key': 'C2' }],
    Exhibits: [rows.EXHIBIT_ROW, { ...rows.EXHIBIT_ROW, 'Company key': 'C2', Booth: 'A-05' }],
    Accounts: [
      { ...rows.RECRUITER_ROW, 'E-mail': RECRUITER_EMAILS[0] },
      { ...rows.RECRUITER_ROW, 'E-mail': RECRUITER_EMAILS[1], 'Company key': 'C2' },
      { 'E-mail': 'suzuki@fair.test', Role: 'staff', 'Display name': 'Suzuki' },
    ],
  });
  // Any directory other than the package's shows that the relative path follows the user.
  const userDirectory = join(buildDirectory, 'dist');
  await writeWorkbookFile(join(userDirectory, 'fair.xlsx'), workbook);
  const args = ['admin', '--', 'import-workbook', 'fair.xlsx'];
  await runScript(buildDirectory, args, environment, userDirectory);
}

test(
  'runs a fair from an empty database to a gift from the imported inventory',
  async () => {
    const mailbox = new Mailbox();
    const environment = await createEnvironment(mailbox);
    const server = await migrateAndStart(environment, mailbox);
    await importTodaysFair(environment);

    const seeker = await server.signIn('haruka@seeker.test');
    await seeker.put('/me/profile', SAMPLE_PROFILE);
    const fairPath = `/fairs/${(await seeker.get('/fairs')).body.items[0].id}`;
    await seeker.put(`${fairPath}/reservation`, {});

    const staff = await server.signIn('suzuki@fair.test');
    const checkInToken = (await seeker.get(`${fairPath}/check-in-token`)).body.token;
    await staff.post(`${fairPath}/check-ins`, { token: checkInToken, scanId: randomUUID() });

    for (const email of RECRUITER_EMAILS) {
      const recruiter = await server.signIn(email);
      const { token } = (await recruiter.get(`${fairPath}/booth-token`)).body;
      await seeker.post('/interviews', { token });
    }
    expect((await seeker.get(`${fairPath}/points`)).body.balance).toBe(500);

    const brands = [(await seeker.get(`${fairPath}/exit`)).body.activeBrands[0].id];
    const { request } = (await seeker.put(`${fairPath}/exit-request`, { brands })).body;
    const exitToken = (await seeker.get(`/exit-requests/${request.id}/token`)).body.token;
    await staff.post('/exits', { token: exitToken, idempotencyKey: randomUUID() });

    expect((await seeker.get('/me/redemptions')).body.items).toMatchObject([
      { status: 'issued', codes: [rows.GIFT_CODE_ROW.Code] },
    ]);
    expect(server.logLines.join()).not.toMatch(/haruka|mizuno|suzuki|0012-AbCd/i);
  },
  BUILD_TIMEOUT_MS,
);

test('has no /dev routes', async () => {
  const { api } = await migrateAndStart(await createEnvironment());

  expect((await api.get('/dev/mailbox?email=staff@example.test')).status).toBe(404);
});

test('has no test logins: each of their addresses gets a new seeker account', async () => {
  const mailbox = new Mailbox();
  const server = await migrateAndStart(await createEnvironment(mailbox), mailbox);

  for (const role of ['seeker', 'staff', 'recruiter']) {
    const { user } = await server.signIn(`${role}@example.test`);
    expect(user).toMatchObject({ role: 'seeker', profile: null });
  }
});

test('refuses to start with a short secret', async () => {
  const environment = { ...(await createEnvironment()), HMAC_SECRET: 'short' };

  await expect(runScript(buildDirectory, ['start'], environment)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('HMAC_SECRET: Must have at least 32 characters'),
  });
});

test('refuses to start with pending migrations', async () => {
  const environment = await createEnvironment();

  await expect(runScript(buildDirectory, ['start'], environment)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Migrations are pending: 0001_companies'),
  });
});

test('finishes a request in flight before it exits on SIGTERM', async () => {
  const mailbox = new Mailbox();
  const server = await migrateAndStart(await createEnvironment(mailbox));
  let exit: Promise<number> | undefined;
  vi.spyOn(mailbox, 'send').mockImplementation(async () => {
    exit = server.stop();
    await vi.waitUntil(() => server.logLines.join().includes('Shutting down'), POLL_OPTIONS);
  });

  const response = await server.api.post('/auth/code/request', { email: 'haruka@seeker.test' });

  expect(response.status).toBe(200);
  expect(await exit).toBe(0);
});

test('answers 503 during a database outage and recovers after it', async () => {
  const environment = await createEnvironment();
  const proxy = await startDatabaseProxy(environment.DATABASE_URL);
  onTestFinished(proxy.stop);
  const { api } = await migrateAndStart({ ...environment, DATABASE_URL: proxy.url });

  proxy.stop();
  expect((await api.get('/health')).body.code).toBe('service_unavailable');

  await proxy.restart();
  await expect.poll(async () => (await api.get('/health')).status, POLL_OPTIONS).toBe(200);
});
