import { describe, expect } from 'vitest';
import { test } from '../../test/adminCommand.ts';
import { recordEvents } from '../../test/eventRecorder.ts';
import { createCompany } from '../../test/fixtures/companies.ts';
import { createFair, createReservation } from '../../test/fixtures/fairs.ts';
import {
  addGiftCodes,
  createExitScenario,
  createGiftBrand,
  createPendingRedemption,
  getPoints,
} from '../../test/fixtures/gifts.ts';
import { insertRow } from '../../test/fixtures/insertRow.ts';
import { createSeeker, createStaff } from '../../test/fixtures/users.ts';
import { COMPANY_ROW, FAIR_ROW, importRows } from '../../test/fixtures/workbook.ts';
import type { TestServer } from '../../test/testServer.ts';
import { queryRow } from '../db/query.ts';
import { getFair } from './fairs.ts';

const email = 'kato@kisogawa.test';
const CREATE_STAFF = ['create-account', email, '--role', 'staff', '--name', 'Kato'];

function getAccount(server: TestServer) {
  return queryRow(server.pool, 'SELECT role, deactivated_at FROM users WHERE email = $1', [email]);
}

async function createChatReport(server: TestServer, reason: string) {
  const now = server.clock.now();
  const conversation = await insertRow(server.pool, 'conversations', {
    userId: (await createSeeker(server)).id,
    companyId: (await createCompany(server)).id,
    origin: 'interest',
    alias: 'K7M2',
    createdAt: now,
    lastMessageAt: now,
  });
  const report = {
    conversationId: conversation.id,
    reporterRole: 'seeker',
    reason,
    createdAt: now,
  };
  return insertRow(server.pool, 'chat_reports', report);
}

test('--help lists the commands', async ({ admin }) => {
  expect(await admin.run(['--help'])).toEqual({
    exitCode: 0,
    output: expect.stringContaining('import-workbook [options] <file>'),
  });
});

describe('fairs', () => {
  test('an unknown key fails with one line', async ({ admin }) => {
    expect(await admin.run(['open-fair', 'F9'])).toEqual({
      exitCode: 1,
      output: 'error: No fair has the key "f9". list-fairs shows the keys.\n',
    });
  });

  test.for([
    { command: 'open-fair', status: 'open' },
    { command: 'close-fair', status: 'closed' },
  ])("$command makes today's fair $status", async ({ command, status }, { server, admin }) => {
    await importRows(server, { Fairs: [FAIR_ROW] });

    await admin.run([command, 'F1']);

    expect((await admin.run(['list-fairs'])).output).toContain(`'${status}'`);
  });

  test('does not close a future fair without confirmation', async ({ server, admin }) => {
    const fair = await createFair(server, { date: '2027-02-20' });

    await admin.run(['close-fair', fair.id]);

    expect((await getFair(server.pool, fair.id)).status).toBe('scheduled');
  });

  test('cancel-fair shows how many reservations it affects', async ({ server, admin }) => {
    const fair = await createFair(server);
    await createReservation(server, await createSeeker(server), fair);

    expect((await admin.run(['cancel-fair', fair.id])).output).toContain('affects: 1\n');
  });

  test.for([
    { answer: 'yes\n', status: 'cancelled' },
    { answer: 'no\n', status: 'scheduled' },
    { answer: '', status: 'scheduled' },
  ])(
    'the answer $answer leaves the fair $status',
    async ({ answer, status }, { server, admin }) => {
      const fair = await createFair(server);

      await admin.run(['cancel-fair', fair.id], answer);

      expect((await getFair(server.pool, fair.id)).status).toBe(status);
    },
  );
});

describe('accounts', () => {
  test('creates a recruiter of an imported company', async ({ server, admin }) => {
    await importRows(server, { Companies: [COMPANY_ROW] });

    await admin.run(['create-account', email, '--role=recruiter', '--name=Kato', '--company=C1']);

    expect((await getAccount(server)).role).toBe('recruiter');
  });

  test("refuses a seeker's address", async ({ server, admin }) => {
    await createSeeker(server, {}, { email });

    const result = await admin.run(CREATE_STAFF);

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringContaining("a job seeker's account"),
    });
  });

  test('deactivation ends the sessions and sockets', async ({ server, admin }) => {
    const staff = await createStaff(server, { email });

    const events = await recordEvents(server, () => admin.run(['deactivate-account', email]));

    expect((await staff.api.get('/me')).status).toBe(401);
    expect(events).toMatchObject([{ event: { type: 'session.revoked' } }]);
  });

  test('create-account reactivates a deactivated account', async ({ server, admin }) => {
    await createStaff(server, { email });
    await admin.run(['deactivate-account', email]);

    await admin.run(CREATE_STAFF);

    expect((await getAccount(server)).deactivated_at).toBeNull();
  });
});

describe('gifts', () => {
  test('shows the stock as counts', async ({ server, admin }) => {
    await addGiftCodes(server, await createGiftBrand(server), ['SECRET-1', 'SECRET-2']);

    const { output } = await admin.run(['show-gift-stock']);

    expect(output).toMatch(/'Kiso Pay' +│ true +│ 2 +│ 0 +│ 0/);
    expect(output).not.toContain('SECRET');
  });

  test('lists a pending redemption by its id', async ({ server, admin }) => {
    const redemptionId = await createPendingRedemption(
      server,
      await createExitScenario(server, 500),
    );

    expect((await admin.run(['list-pending-redemptions'])).output).toContain(redemptionId);
  });

  test('failing a redemption returns its points', async ({ server, admin }) => {
    const scenario = await createExitScenario(server, 500);

    await admin.run(['fail-redemption', await createPendingRedemption(server, scenario)]);

    expect((await getPoints(scenario)).balance).toBe(500);
  });
});

describe('chat reports', () => {
  test("escapes terminal control codes in a report's text", async ({ server, admin }) => {
    await createChatReport(server, '迷惑です\x1b[2J');

    expect((await admin.run(['list-chat-reports'])).output).toContain("Reason: '迷惑です\\x1B[2J'");
  });

  test('a resolved report leaves the list', async ({ server, admin }) => {
    const report = await createChatReport(server, 'Spam');

    await admin.run(['resolve-chat-report', report.id]);

    expect((await admin.run(['list-chat-reports'])).output).toBe('No unresolved chat reports.\n');
  });
});
