import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createFair, createReservation } from '../../../test/fixtures/fairs.ts';
import {
  createBooth,
  createCandidate,
  createCheckedInSeeker,
} from '../../../test/fixtures/interviews.ts';
import { createSeeker, type TestUser } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import { issueQrToken } from '../../tokens/qrToken.ts';

describe.each(['/interviews/preview', '/interviews'])('POST %s', (path) => {
  async function scanToken(seeker: TestUser, token: string) {
    return (await seeker.api.post(path, { token })).body;
  }

  test('refuses text that is not a token', async ({ server }) => {
    const seeker = await createSeeker(server);

    expect(await scanToken(seeker, 'https://example.test/\0')).toEqual({ result: 'invalid_code' });
  });

  test('refuses the token of an exhibit that does not exist', async ({ server }) => {
    const { token } = issueQrToken(server, 'booth', randomUUID());

    expect(await scanToken(await createSeeker(server), token)).toEqual({ result: 'invalid_code' });
  });

  test('names the purpose of another kind of token', async ({ server }) => {
    const { token } = issueQrToken(server, 'exit', randomUUID());

    const outcome = await scanToken(await createSeeker(server), token);

    expect(outcome).toEqual({ result: 'token_purpose_mismatch', purpose: 'exit' });
  });

  test('accepts a token that is exactly 10 minutes old', async ({ server }) => {
    const { fair, token } = await createBooth(server);
    const seeker = await createCheckedInSeeker(server, fair);
    server.clock.advanceSeconds(600);

    expect((await scanToken(seeker, token)).result).toBe('ok');
  });

  test('refuses a token that is older than 10 minutes', async ({ server }) => {
    const { fair, token } = await createBooth(server);
    const seeker = await createCheckedInSeeker(server, fair);
    server.clock.advanceSeconds(601);

    expect(await scanToken(seeker, token)).toEqual({ result: 'code_expired' });
  });

  test('refuses an exhibit that is not visible, without naming it', async ({ server }) => {
    const { fair, token } = await createBooth(server);
    const seeker = await createCheckedInSeeker(server, fair);
    await server.pool.query('UPDATE exhibits SET published_at = NULL');

    expect(await scanToken(seeker, token)).toEqual({ result: 'exhibit_not_visible' });
  });

  test('accepts an open fair', async ({ server }) => {
    const { fair, token } = await createBooth(server);
    const seeker = await createCheckedInSeeker(server, fair);
    await server.pool.query("UPDATE fairs SET status = 'open'");

    expect((await scanToken(seeker, token)).result).toBe('ok');
  });

  test('refuses a closed fair', async ({ server }) => {
    const { fair, token } = await createBooth(server);
    const seeker = await createCheckedInSeeker(server, fair);
    await server.pool.query("UPDATE fairs SET status = 'closed'");

    expect(await scanToken(seeker, token)).toEqual({ result: 'fair_not_active' });
  });

  test('refuses an unexpired token after the fair date ends in Japan', async ({ server }) => {
    server.clock.setJapanTime('2027-01-23', '23:59');
    const { fair, token } = await createBooth(server);
    const seeker = await createCheckedInSeeker(server, fair);
    server.clock.advanceSeconds(60);

    expect(await scanToken(seeker, token)).toEqual({ result: 'fair_not_active' });
  });

  test('refuses a seeker who has reserved but not checked in', async ({ server }) => {
    const { fair, token } = await createBooth(server);
    const seeker = await createSeeker(server);
    await createReservation(server, seeker, fair);

    expect(await scanToken(seeker, token)).toMatchObject({
      result: 'not_checked_in',
      booth: { fair: { id: fair.id } },
      hasReservation: true,
    });
  });

  test('treats a cancelled reservation as no reservation', async ({ server }) => {
    const { fair, token } = await createBooth(server);
    const seeker = await createSeeker(server);
    await createReservation(server, seeker, fair, { status: 'cancelled' });

    const outcome = await scanToken(seeker, token);

    expect(outcome).toMatchObject({ result: 'not_checked_in', hasReservation: false });
  });

  test("refuses a seeker who is checked in at the day's other fair", async ({ server }) => {
    const { token } = await createBooth(server);
    const otherFair = await createFair(server, { format: 'engineer' });
    const seeker = await createCheckedInSeeker(server, otherFair);

    expect((await scanToken(seeker, token)).result).toBe('fair_mismatch');
  });

  test('does not count a check-in at an earlier fair', async ({ server }) => {
    const { token } = await createBooth(server);
    const pastFair = await createFair(server, { date: '2026-11-14' });
    const seeker = await createCheckedInSeeker(server, pastFair);

    expect((await scanToken(seeker, token)).result).toBe('not_checked_in');
  });

  test('returns the conversation of a repeat scan, even with an expired token', async ({
    server,
  }) => {
    const { exhibit, token } = await createBooth(server);
    const { seeker, conversationId } = await createCandidate(server, exhibit);
    server.clock.advanceSeconds(601);

    const outcome = await scanToken(seeker, token);

    expect(outcome).toMatchObject({ result: 'already_interviewed', conversationId, balance: 400 });
  });
});
