import { describe, expect } from 'vitest';
import { recordEvents } from '../../../test/eventRecorder.ts';
import { createExhibit } from '../../../test/fixtures/companies.ts';
import { createCheckedInReservation, createFair } from '../../../test/fixtures/fairs.ts';
import { insertRow } from '../../../test/fixtures/insertRow.ts';
import {
  createBooth,
  createCandidate,
  createCheckedInSeeker,
} from '../../../test/fixtures/interviews.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { issueQrToken } from '../../tokens/qrToken.ts';
import { upsertProfile } from '../profiles/queries.ts';

async function prepareScan(server: TestServer) {
  const booth = await createBooth(server);
  const seeker = await createCheckedInSeeker(server, booth.fair);
  const body = { token: booth.token };
  return {
    ...booth,
    seeker,
    previewScan: async () => (await seeker.api.post('/interviews/preview', body)).body,
    confirmScan: async () => (await seeker.api.post('/interviews', body)).body,
    createInterestConversation: (values: { lastSequence?: number; blockedAt?: Date }) =>
      insertRow(server.pool, 'conversations', {
        userId: seeker.id,
        companyId: booth.company.id,
        origin: 'interest',
        alias: 'K7M2',
        createdAt: server.clock.now(),
        lastMessageAt: server.clock.now(),
        ...values,
      }),
  };
}

describe('preview', () => {
  test('returns the booth and the values that would be sent', async ({ server }) => {
    const { seeker, previewScan } = await prepareScan(server);

    expect(await previewScan()).toMatchObject({
      result: 'ok',
      booth: { companyName: 'Kisogawa Precision', boothNo: 'A-04' },
      profile: seeker.profile,
      revealsEarlierMessages: false,
      unblocksCompany: false,
    });
  });

  test('stores and publishes nothing', async ({ server }) => {
    const { previewScan } = await prepareScan(server);

    const events = await recordEvents(server, previewScan);

    const { rowCount } = await server.pool.query(
      `SELECT FROM interviews UNION ALL SELECT FROM conversations
       UNION ALL SELECT FROM point_entries WHERE reason = 'interview'`,
    );
    expect({ events, rowCount }).toEqual({ events: [], rowCount: 0 });
  });

  test('warns that messages sent under an alias will show the name', async ({ server }) => {
    const { previewScan, createInterestConversation } = await prepareScan(server);
    await createInterestConversation({ lastSequence: 1 });

    expect((await previewScan()).revealsEarlierMessages).toBe(true);
  });

  test('does not warn of a conversation without messages', async ({ server }) => {
    const { previewScan, createInterestConversation } = await prepareScan(server);
    await createInterestConversation({ lastSequence: 0 });

    expect((await previewScan()).revealsEarlierMessages).toBe(false);
  });

  test('warns that a blocked company will be unblocked', async ({ server }) => {
    const { previewScan, createInterestConversation } = await prepareScan(server);
    await createInterestConversation({ blockedAt: server.clock.now() });

    expect((await previewScan()).unblocksCompany).toBe(true);
  });
});

describe('confirmation', () => {
  test('stores a snapshot of exactly the profile fields', async ({ server }) => {
    const { seeker, confirmScan } = await prepareScan(server);

    await confirmScan();

    const { rows } = await server.pool.query('SELECT profile_snapshot FROM interviews');
    expect(rows).toEqual([{ profile_snapshot: seeker.profile }]);
  });

  test('adds 100 points', async ({ server }) => {
    const { confirmScan } = await prepareScan(server);

    expect(await confirmScan()).toMatchObject({ result: 'ok', balance: 400 });
  });

  test('records the points as an interview with the company', async ({ server }) => {
    const { seeker, fair, company, confirmScan } = await prepareScan(server);

    await confirmScan();

    const { entries } = (await seeker.api.get(`/fairs/${fair.id}/points`)).body;
    expect(entries[0]).toMatchObject({ reason: 'interview', company: { id: company.id } });
  });

  test('upgrades and unblocks the existing conversation', async ({ server }) => {
    const { confirmScan, createInterestConversation } = await prepareScan(server);
    const { id } = await createInterestConversation({ blockedAt: server.clock.now() });

    await confirmScan();

    const { rows } = await server.pool.query('SELECT id, origin, blocked_at FROM conversations');
    expect(rows).toEqual([{ id, origin: 'interview', blocked_at: null }]);
  });

  test('leaves a company blocked on a repeat scan, which shows no consent', async ({ server }) => {
    const { confirmScan } = await prepareScan(server);
    await confirmScan();
    await server.pool.query('UPDATE conversations SET blocked_at = created_at');

    await confirmScan();

    const { rows } = await server.pool.query('SELECT blocked_at FROM conversations');
    expect(rows).toEqual([{ blocked_at: server.clock.now() }]);
  });

  test('notifies the seeker and the company', async ({ server }) => {
    const { seeker, company, confirmScan } = await prepareScan(server);

    const events = await recordEvents(server, confirmScan);

    expect(events.map(({ event, audiences }) => [event.type, ...audiences])).toEqual([
      ['conversation.unlocked', `user:${seeker.id}`, `company:${company.id}`],
      ['points.changed', `user:${seeker.id}`],
      ['candidates.changed', `company:${company.id}`],
    ]);
  });

  test('sends the seeker one points push', async ({ server }) => {
    const { seeker, confirmScan } = await prepareScan(server);

    await confirmScan();
    await server.runJobs();

    expect(server.pushSender.sent).toMatchObject([{ userId: seeker.id, category: 'points' }]);
  });

  test('publishes nothing for a repeat scan', async ({ server }) => {
    const { confirmScan } = await prepareScan(server);
    await confirmScan();

    expect(await recordEvents(server, confirmScan)).toEqual([]);
  });

  test('counts the same company again at another fair, in the same chat', async ({ server }) => {
    const { seeker, company, confirmScan } = await prepareScan(server);
    const { conversationId } = await confirmScan();
    const otherFair = await createFair(server, { format: 'engineer' });
    const otherExhibit = await createExhibit(server, company, otherFair);
    await createCheckedInReservation(server, seeker, otherFair);

    const { token } = issueQrToken(server, 'booth', otherExhibit.id);
    const { body } = await seeker.api.post('/interviews', { token });

    expect(body).toMatchObject({ result: 'ok', conversationId, balance: 400 });
  });
});

describe("the seeker's interview list", () => {
  test('keeps the snapshot as sent after the profile changes', async ({ server }) => {
    const { seeker, confirmScan } = await prepareScan(server);
    await confirmScan();
    const editedProfile = { ...seeker.profile, skills: 'Welding' };
    await upsertProfile(server.pool, seeker.id, editedProfile, server.clock.now());

    const { body } = await seeker.api.get('/me/interviews');

    expect(body.items[0].profileSnapshot).toEqual(seeker.profile);
  });

  test("omits other seekers' interviews", async ({ server }) => {
    const { seeker, exhibit } = await prepareScan(server);
    await createCandidate(server, exhibit);

    expect((await seeker.api.get('/me/interviews')).body.items).toEqual([]);
  });

  test("omits the company's status and note", async ({ server }) => {
    const { seeker, confirmScan } = await prepareScan(server);
    await confirmScan();
    await server.pool.query(
      "UPDATE interviews SET candidate_status = 'declined', recruiter_note = 'Too junior'",
    );

    const { body } = await seeker.api.get('/me/interviews');

    expect(body.items).toHaveLength(1);
    expect(JSON.stringify(body)).not.toMatch(/declined|Too junior/);
  });
});
