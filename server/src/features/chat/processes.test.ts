import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { createInterviewChat } from '../../../test/fixtures/conversations.ts';
import { startServerProcess } from '../../../test/serverProcess.ts';
import { openSocket } from '../../../test/socketClient.ts';
import { test } from '../../../test/test.ts';

test('a seeker and a recruiter on different processes chat live', async ({ server }) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);
  const otherProcess = await startServerProcess(server);
  onTestFinished(otherProcess.kill);
  const seekerClient = await openSocket(server, seeker);
  const recruiterClient = await openSocket(otherProcess, recruiter);

  await seekerClient.sendMessage(conversationId, 'Hello');
  await recruiterClient.sendMessage(conversationId, 'Welcome');

  for (const client of [seekerClient, recruiterClient]) {
    const events = await client.waitForEvents('message.new', 2);
    expect(events.map(({ message }) => message.body)).toEqual(['Hello', 'Welcome']);
  }
});

test("killing the sender's process during a burst loses and repeats nothing", async ({
  server,
}) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);
  const otherProcess = await startServerProcess(server);
  const receiver = await openSocket(server, recruiter);
  const sender = await openSocket(otherProcess, seeker);
  const outbox = Array.from({ length: 40 }, (_value, index) => ({
    clientId: randomUUID(),
    body: String(index),
  }));

  for (const message of outbox)
    sender.sendEvent({ type: 'message.send', conversationId, ...message });
  await sender.waitForEvents('message.ack', 5);
  await otherProcess.kill();
  await sender.closeCode;
  const reconnectedSender = await openSocket(server, seeker);
  for (const { clientId, body } of outbox.slice(sender.getEvents('message.ack').length)) {
    await reconnectedSender.sendMessage(conversationId, body, clientId);
  }

  const page = await recruiter.api.get(`/conversations/${conversationId}/messages`);
  expect(page.body.items).toMatchObject(outbox);
  await expect
    .poll(() => new Set(receiver.getEvents('message.new').map(({ message }) => message.id)).size, {
      timeout: 20_000,
    })
    .toBe(outbox.length);
});

test('a receiver whose process was killed fetches what it missed', async ({ server }) => {
  const { seeker, recruiter, conversationId } = await createInterviewChat(server);
  const otherProcess = await startServerProcess(server);
  const receiver = await openSocket(otherProcess, recruiter);
  const sender = await openSocket(server, seeker);
  await sender.sendMessage(conversationId, 'Received');
  const { message } = await receiver.waitForEvent('message.new');

  await otherProcess.kill();
  await sender.sendMessage(conversationId, 'Missed');

  const path = `/conversations/${conversationId}/messages?after=${message.sequence}`;
  expect((await recruiter.api.get(path)).body.items).toMatchObject([{ body: 'Missed' }]);
});
