import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createCompany } from '../../test/fixtures/companies.ts';
import { createRecruiter, createSeeker, createStaff } from '../../test/fixtures/users.ts';
import { openSocket } from '../../test/socketClient.ts';
import { test } from '../../test/test.ts';
import { startTestServer, type TestServer } from '../../test/testServer.ts';
import { createSession } from '../features/auth/sessions.ts';
import { CLOSE_CODES } from './contract.ts';
import { dispatchUpdates } from './dispatch.ts';
import { LISTENER_APPLICATION_NAME } from './eventListener.ts';
import type { Audience, BusEvent } from './events.ts';
import { FRAME_LIMIT } from './frameHandler.ts';
import { HEARTBEAT_INTERVAL_MS, MAX_FRAME_BYTES } from './socketServer.ts';

function publishEvent(server: TestServer, audiences: Audience[], event: BusEvent) {
  return dispatchUpdates(server, { events: [{ audiences, event }] });
}

async function terminateListener(server: TestServer): Promise<void> {
  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [LISTENER_APPLICATION_NAME],
  );
}

async function startServerWithManualHeartbeat(): Promise<TestServer> {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await startTestServer();
  onTestFinished(async () => {
    await server.close();
    vi.useRealTimers();
  });
  return server;
}

describe('handshake', () => {
  test('refuses an unknown session token with 401', async ({ server }) => {
    await expect(openSocket(server, { token: 'unknown' })).rejects.toThrow('401');
  });

  test('neither echoes nor logs the session token', async ({ server }) => {
    const seeker = await createSeeker(server);

    const client = await openSocket(server, seeker);

    expect(client.socket.protocol).toBe('meguri');
    expect(server.logLines.join()).not.toContain(seeker.token);
  });
});

describe('audiences', () => {
  test.for([
    ['user', ['seeker']],
    ['company', ['recruiter']],
    ['staff', ['staff']],
    ['everyone', ['seeker', 'otherSeeker', 'recruiter', 'otherRecruiter', 'staff']],
  ] as const)('an event for %s reaches only %j', async ([name, expectedNames], { server }) => {
    const company = await createCompany(server);
    const users = {
      seeker: await createSeeker(server),
      otherSeeker: await createSeeker(server),
      recruiter: await createRecruiter(server, company),
      otherRecruiter: await createRecruiter(server, await createCompany(server)),
      staff: await createStaff(server),
    };
    const audiences = {
      user: `user:${users.seeker.id}`,
      company: `company:${company.id}`,
      staff: 'staff',
      everyone: 'everyone',
    } as const;
    const clients = await Promise.all(Object.values(users).map((user) => openSocket(server, user)));

    await publishEvent(server, [audiences[name]], { type: 'fairs.changed' });
    await publishEvent(server, ['everyone'], { type: 'exhibits.changed' });
    await Promise.all(clients.map((client) => client.waitForEvent('exhibits.changed')));

    const recipientNames = Object.keys(users).filter(
      (_name, index) => clients[index]?.getEvents('fairs.changed').length,
    );
    expect(recipientNames).toEqual(expectedNames);
  });

  test('a socket in two audiences receives the event once', async ({ server }) => {
    const staff = await createStaff(server);
    const client = await openSocket(server, staff);

    await publishEvent(server, ['staff', `user:${staff.id}`], { type: 'fairs.changed' });
    await publishEvent(server, ['everyone'], { type: 'exhibits.changed' });
    await client.waitForEvent('exhibits.changed');

    expect(client.getEvents('fairs.changed')).toHaveLength(1);
  });
});

describe('sessions', () => {
  test("signing out closes that session's socket and no other", async ({ server }) => {
    const seeker = await createSeeker(server);
    const client = await openSocket(server, seeker);
    const otherClient = await openSocket(server, { token: await createSession(server, seeker.id) });

    await seeker.api.delete('/auth/session');

    expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
    otherClient.sendEvent({ type: 'ping' });
    await otherClient.waitForEvent('pong');
  });

  test('closes the socket of a deactivated recruiter', async ({ server }) => {
    const recruiter = await createRecruiter(server, await createCompany(server));
    const client = await openSocket(server, recruiter);

    await server.pool.query('UPDATE users SET deactivated_at = $1', [server.clock.now()]);
    await publishEvent(server, [`user:${recruiter.id}`], { type: 'session.revoked' });

    expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });

  test('closes the socket of an expired session at the next heartbeat', async () => {
    const server = await startServerWithManualHeartbeat();
    const client = await openSocket(server, await createSeeker(server));

    server.clock.advanceSeconds(91 * 24 * 60 * 60);
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });
});

describe('heartbeat', () => {
  test('terminates a socket that does not answer a ping frame', async () => {
    const server = await startServerWithManualHeartbeat();
    const client = await openSocket(server, await createSeeker(server), { autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  test('keeps a socket that answers ping frames', async () => {
    const server = await startServerWithManualHeartbeat();
    const client = await openSocket(server, await createSeeker(server));

    for (const pongCount of [1, 2, 3]) {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      await once(client.socket, 'ping');
      client.sendEvent({ type: 'ping' });
      await client.waitForEvents('pong', pongCount);
    }

    expect(client.socket.readyState).toBe(client.socket.OPEN);
  });

  test('tells clients that the server is going away when it stops', async () => {
    const server = await startTestServer();
    const client = await openSocket(server, await createSeeker(server));

    await server.close();

    expect(await client.closeCode).toBe(CLOSE_CODES.goingAway);
  });
});

describe('frames', () => {
  test.for(['not json', 'null', '{"type":"unknown"}'])(
    'refuses the frame %s',
    async (frame, { server }) => {
      const client = await openSocket(server, await createSeeker(server));

      client.socket.send(frame);

      expect((await client.waitForEvent('frame.refused')).code).toBe('validation_failed');
    },
  );

  test('closes the socket with 1009 for an oversized frame', async ({ server }) => {
    const client = await openSocket(server, await createSeeker(server));

    client.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));

    expect(await client.closeCode).toBe(1009);
  });

  test('refuses a message past the rate limit by its client id', async ({ server }) => {
    const client = await openSocket(server, await createSeeker(server));

    for (let count = 0; count < FRAME_LIMIT.maxCount; count++) client.sendEvent({ type: 'ping' });
    const answer = await client.sendMessage(randomUUID(), 'Hello');

    expect(answer).toMatchObject({ type: 'message.refused', code: 'rate_limited' });
  });

  test('closes a socket that keeps sending past the rate limit', async ({ server }) => {
    const client = await openSocket(server, await createSeeker(server));

    for (let count = 0; count <= FRAME_LIMIT.closeCount; count++)
      client.sendEvent({ type: 'ping' });

    expect(await client.closeCode).toBe(CLOSE_CODES.policyViolation);
  });
});

describe('a lost LISTEN connection', () => {
  test('makes clients catch up, and later events arrive again', async ({ server }) => {
    const client = await openSocket(server, await createSeeker(server));

    await terminateListener(server);
    await client.waitForEvent('events.missed');
    await publishEvent(server, ['everyone'], { type: 'fairs.changed' });

    expect(await client.waitForEvent('fairs.changed')).toEqual({ type: 'fairs.changed' });
  });

  test('does not hide a session that was revoked in the gap', async ({ server }) => {
    const client = await openSocket(server, await createSeeker(server));

    await server.pool.query('DELETE FROM sessions');
    await terminateListener(server);

    expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });
});
