import { expect } from 'vitest';
import { openSocket } from '../socketClient.ts';
import { test } from '../test.ts';
import { OPERATIONS } from './openApiOperations.ts';
import { createRouteScenario, createVenue, PRIVATE_MARKER } from './routeScenario.ts';
import { buildRequestTarget, ROUTE_TABLE } from './routeTable.ts';

// The seeker goes last, because some of the seeker's calls remove what the others must not reach.
const CALLER_NAMES = ['nobody', 'otherSeeker', 'otherRecruiter', 'staff', 'recruiter', 'seeker'];

function listForbiddenTexts(callerName, { seeker }) {
  const identity = [seeker.id, seeker.email];
  if (callerName === 'seeker') return [];
  if (callerName === 'staff') return [...identity, `${PRIVATE_MARKER} message`];
  if (callerName === 'recruiter') {
    return [...identity, `${PRIVATE_MARKER} question`, `${PRIVATE_MARKER} note`];
  }
  return [...identity, PRIVATE_MARKER];
}

test('the table has a row for every route in openapi.json but the socket', () => {
  const routes = ROUTE_TABLE.map(([route]) => route);

  expect([...routes, 'GET /ws'].sort()).toEqual([...OPERATIONS.keys()].sort());
});

test('GET /ws accepts every caller but nobody', async ({ server }) => {
  const { callers } = await createRouteScenario(server, await createVenue(server));

  await expect(openSocket(server, { token: 'unknown' })).rejects.toThrow('401');
  for (const callerName of CALLER_NAMES.filter((name) => name !== 'nobody')) {
    const { socket } = await openSocket(server, callers[callerName]);
    expect(socket.readyState, callerName).toBe(socket.OPEN);
  }
});

test.for(ROUTE_TABLE)(
  "%s gives each caller its status and none of another's data",
  async ([route, statuses, getInput], { server }) => {
    const scenario = await createRouteScenario(server, await createVenue(server));
    const actual = {};
    const expected = {};

    for (const callerName of CALLER_NAMES) {
      const input = getInput?.(scenario);
      const { method, path } = buildRequestTarget(route, scenario, input);
      const { api } = scenario.callers[callerName];
      const { status, body } = await api.sendRequest(method, path, input?.body);

      const leaks = listForbiddenTexts(callerName, scenario.callers).filter((text) =>
        JSON.stringify(body).includes(text),
      );
      actual[callerName] = { status, leaks };
      const refusalStatus = callerName === 'nobody' ? 401 : 403;
      expected[callerName] = { status: statuses[callerName] ?? refusalStatus, leaks: [] };
    }

    expect(actual).toEqual(expected);
  },
);
