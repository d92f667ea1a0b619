import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createInterviewChat } from '../fixtures/conversations.ts';
import { openSocket } from '../socketClient.ts';
import { test } from '../test.ts';
import { listMutations, MALFORMED_BODIES, ODD_STRINGS } from './oddValues.ts';
import { OPERATIONS } from './openApiOperations.ts';
import { createRouteScenario, createVenue } from './routeScenario.ts';
import { buildRequestTarget, ROUTE_TABLE } from './routeTable.ts';

function listOddRequests(route, scenario, input = {}) {
  const body = JSON.stringify(input.body);
  const target = buildRequestTarget(route, scenario, input);

  const parameterRequests = (OPERATIONS.get(route).parameters ?? []).flatMap((parameter) => {
    const group = parameter.in === 'path' ? 'params' : 'query';
    return ODD_STRINGS.map((text) => {
      const oddGroup = { ...input[group], [parameter.name]: text.toWellFormed() };
      return { ...buildRequestTarget(route, scenario, { ...input, [group]: oddGroup }), body };
    });
  });
  const oddBodies = [
    ...listMutations(input.body).map((value) => JSON.stringify(value)),
    ...MALFORMED_BODIES,
  ];
  const bodyRequests =
    target.method === 'GET' ? [] : oddBodies.map((body) => ({ ...target, body }));
  const undecodableRequest = { ...target, path: `${target.path}?cursor=%E0%A4%A&%=%00`, body };
  return [...parameterRequests, ...bodyRequests, undecodableRequest];
}

test.for(ROUTE_TABLE)(
  '%s answers odd input without a 5xx',
  async ([route, statuses, getInput], { server }) => {
    const scenario = await createRouteScenario(server, await createVenue(server));
    const callerName = ['seeker', 'staff', 'recruiter'].find((name) => name in statuses);
    const headers = {
      Authorization: `Bearer ${scenario.callers[callerName].token}`,
      'Content-Type': 'application/json',
    };
    const failures = [];

    for (const { method, path, body } of listOddRequests(route, scenario, getInput?.(scenario))) {
      const response = await fetch(`${server.url}${path}`, { method, headers, body });
      await response.arrayBuffer();
      if (response.status >= 500) failures.push({ path, body: String(body).slice(0, 200) });
    }

    expect(failures).toEqual([]);
  },
);

/** Sends `frame` on a new socket and returns the answer, or the close code if there is none. */
async function sendFrame(server, user, frame) {
  const { socket, closeCode } = await openSocket(server, user);
  const answer = new Promise((resolve) =>
    socket.on('message', (data) => {
      const event = JSON.parse(data.toString());
      if (event.type !== 'message.new') resolve(event.code ?? event.type);
    }),
  );
  socket.send(frame);
  const outcome = await Promise.race([answer, closeCode]);
  socket.close();
  return outcome;
}

test('the socket answers odd frames without an internal error', async ({ server }) => {
  const { seeker, conversationId } = await createInterviewChat(server);
  const event = { type: 'message.send', conversationId, clientId: randomUUID(), body: 'Hello' };
  const frames = listMutations(event).map((value) =>
    JSON.stringify(value).replace(event.clientId, randomUUID()),
  );
  const outcomes = new Set();

  for (const frame of [...frames, ...MALFORMED_BODIES]) {
    outcomes.add(await sendFrame(server, seeker, frame));
  }

  const frameTooLargeCloseCode = 1009;
  expect(outcomes).toEqual(
    new Set(['message.ack', 'validation_failed', 'not_found', frameTooLargeCloseCode]),
  );
});
