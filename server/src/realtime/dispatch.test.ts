import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { recordEvents } from '../../test/eventRecorder.ts';
import { test } from '../../test/test.ts';
import { dispatchUpdates } from './dispatch.ts';
import type { AddressedEvent } from './events.ts';

function createEvent(fairId: string = randomUUID()): AddressedEvent {
  return { audiences: ['staff'], event: { type: 'checkIn.changed', fairId } };
}

test('publishes the events of concurrent calls in order, in one statement', async ({ server }) => {
  const events = Array.from({ length: 20 }, () => createEvent());
  const querySpy = vi.spyOn(server.pool, 'query');

  const publishedEvents = await recordEvents(server, () =>
    Promise.all(events.map((event) => dispatchUpdates(server, { events: [event] }))),
  );

  expect(publishedEvents).toEqual(events);
  expect(querySpy.mock.calls.filter((call) => /pg_notify/.test(JSON.stringify(call)))).toHaveLength(
    1,
  );
});

test('has published a call that arrives during a statement when it resolves', async ({
  server,
}) => {
  const events = [createEvent(), createEvent()];

  const publishedEvents = await recordEvents(server, async () => {
    void dispatchUpdates(server, { events: events.slice(0, 1) });
    await new Promise(setImmediate);
    await dispatchUpdates(server, { events: events.slice(1) });
  });

  expect(publishedEvents).toEqual(events);
});

test('enqueues one job of a single attempt per push', async ({ server }) => {
  const push = { kind: 'points_changed', userId: randomUUID(), fairId: randomUUID() } as const;

  await dispatchUpdates(server, { pushes: [push, push] });

  const { rows } = await server.pool.query(
    'SELECT task_identifier, max_attempts FROM graphile_worker.jobs',
  );
  expect(rows).toEqual(Array(2).fill({ task_identifier: 'send_push', max_attempts: 1 }));
});

test('logs a failed statement and publishes the next call', async ({ server }) => {
  await dispatchUpdates(server, { events: [createEvent('x'.repeat(8000))] });
  const events = [createEvent()];

  expect(await recordEvents(server, () => dispatchUpdates(server, { events }))).toEqual(events);
  expect(server.logLines.join()).toContain('Failed to dispatch');
});
