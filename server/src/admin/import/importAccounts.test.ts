import { expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import { createSeeker, createStaff } from '../../../test/fixtures/users.ts';
import { importRows, RECRUITER_ROW, SAMPLE_ROWS } from '../../../test/fixtures/workbook.ts';
import { test } from '../../../test/test.ts';
import { deactivateAccount, SEEKER_ADDRESS_MESSAGE } from '../accounts.ts';

const email = RECRUITER_ROW['E-mail'];
const STAFF_ROW = { 'E-mail': email, Role: 'スタッフ', 'Display name': 'Sato' };

test("never turns a seeker's address into another role", async ({ server }) => {
  await createSeeker(server, {}, { email });

  const { faults } = await importRows(server, {
    Accounts: [{ ...STAFF_ROW, 'E-mail': email.toUpperCase() }],
  });

  expect(faults).toMatchObject([{ header: 'E-mail', message: SEEKER_ADDRESS_MESSAGE }]);
});

test('refuses a recruiter without a company', async ({ server }) => {
  const { faults } = await importRows(server, { Accounts: [{ ...STAFF_ROW, Role: 'recruiter' }] });

  expect(faults).toMatchObject([
    { header: 'Company key', message: 'A recruiter needs a company key' },
  ]);
});

test('a new display name keeps the account signed in', async ({ server }) => {
  const staff = await createStaff(server, { email });

  await importRows(server, { Accounts: [STAFF_ROW] });

  expect((await staff.api.get('/me')).body.displayName).toBe('Sato');
});

test('a new role signs the account out', async ({ server }) => {
  const staff = await createStaff(server, { email });

  await importRows(server, SAMPLE_ROWS);

  expect((await staff.api.get('/me')).status).toBe(401);
});

test("deactivation closes the account's sockets", async ({ server }) => {
  const staff = await createStaff(server, { email });

  const events = await recordEvents(server, () =>
    importRows(server, { Accounts: [{ ...STAFF_ROW, Deactivated: 'yes' }] }),
  );

  expect(events).toEqual([{ audiences: [`user:${staff.id}`], event: { type: 'session.revoked' } }]);
});

test('an older workbook does not reactivate an account', async ({ server }) => {
  const rows = { Accounts: [{ ...STAFF_ROW, Deactivated: 'no' }] };
  await importRows(server, rows);
  await deactivateAccount(server, email);

  expect((await importRows(server, rows)).changes).toEqual([]);
});
