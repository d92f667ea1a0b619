import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { createCompany, createExhibit } from '../../../test/fixtures/companies.ts';
import { createFair, createReservation } from '../../../test/fixtures/fairs.ts';
import {
  addGiftCodes,
  createGiftBrand,
  getExitState,
  getRedemptions,
  issueGifts,
  requestExitToken,
  retryRedemption,
  type ExitScenario,
} from '../../../test/fixtures/gifts.ts';
import { createSeeker, createStaff } from '../../../test/fixtures/users.ts';
import { test } from '../../../test/test.ts';
import type { TestServer } from '../../../test/testServer.ts';
import { queryRows } from '../../db/query.ts';
import { issueQrToken } from '../../tokens/qrToken.ts';
import { changeFairStatus } from '../fairs/lifecycle.ts';
import { createInventoryGiftProvider } from './inventoryGiftProvider.ts';
import { markRedemptionFailed } from './redemptionFailure.ts';

const SEED = 20270123;
const RUN_COUNT = 30;
const TIMEOUT_MS = 300_000;

type Visit = ExitScenario & { exitToken?: string };

async function findPendingRedemptionId(visit: Visit): Promise<string | undefined> {
  const redemptions: { id: string; status: string }[] = await getRedemptions(visit);
  return redemptions.find(({ status }) => status === 'pending')?.id;
}

const ACTIONS = {
  async checkIn(server: TestServer, { staff, fair, reservation }: Visit) {
    const { token } = issueQrToken(server, 'check_in', reservation.id);
    await staff.api.post(`/fairs/${fair.id}/check-ins`, { token, scanId: randomUUID() });
  },
  async undo(_server: TestServer, { staff, fair, reservation }: Visit) {
    await staff.api.delete(`/fairs/${fair.id}/attendees/${reservation.id}/check-in`);
  },
  async interview(server: TestServer, { seeker, fair }: Visit) {
    const exhibit = await createExhibit(server, await createCompany(server), fair);
    await seeker.api.post('/interviews', {
      token: issueQrToken(server, 'booth', exhibit.id).token,
    });
  },
  async choose(_server: TestServer, visit: Visit) {
    if ((await getExitState(visit)).isCheckedIn) visit.exitToken = await requestExitToken(visit);
  },
  async issue(_server: TestServer, visit: Visit) {
    if (visit.exitToken) await issueGifts(visit, visit.exitToken);
  },
  async exit(server: TestServer, visit: Visit) {
    await ACTIONS.choose(server, visit);
    await ACTIONS.issue(server, visit);
  },
  async retry(_server: TestServer, visit: Visit) {
    const redemptionId = await findPendingRedemptionId(visit);
    if (redemptionId) await retryRedemption(visit, redemptionId);
  },
  async markFailed(server: TestServer, visit: Visit) {
    const redemptionId = await findPendingRedemptionId(visit);
    if (!redemptionId) return;
    await markRedemptionFailed(server, redemptionId).catch((error) =>
      expect(error.message).toContain('holds codes'),
    );
  },
  restock: (server: TestServer, { brand }: Visit) => addGiftCodes(server, brand, [randomUUID()]),
  close: (server: TestServer, { fair }: Visit) => changeFairStatus(server, fair.id, 'closed'),
};

const ACTION_WEIGHTS: [keyof typeof ACTIONS, number][] = [
  ['checkIn', 8],
  ['undo', 4],
  ['interview', 24],
  ['choose', 3],
  ['issue', 3],
  ['exit', 7],
  ['retry', 4],
  ['markFailed', 2],
  ['restock', 2],
  ['close', 1],
];

const PROVIDER_FAULTS = ['none', 'unavailable', 'lost_response'] as const;

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...ACTION_WEIGHTS.map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  isFirstVisit: fc.boolean(),
  providerFault: fc.constantFrom(...PROVIDER_FAULTS),
});

/** Each statement selects the rows that violate one invariant. */
const VIOLATION_QUERIES = {
  'negative balance': `
    SELECT FROM (SELECT sum(amount) OVER (PARTITION BY user_id, fair_id ORDER BY id) AS balance
                 FROM point_entries) AS balances WHERE balance < 0`,
  'code issued twice': `
    SELECT FROM gift_redemptions, unnest(codes) AS code GROUP BY code HAVING count(*) > 1`,
  'units differ from the debits': `
    SELECT FROM reservations
    WHERE (SELECT coalesce(-sum(amount), 0) FROM point_entries
           WHERE user_id = reservations.user_id
             AND (reason = 'redemption' OR (reason = 'reversal' AND amount > 0)))
       <> (SELECT coalesce(sum(units), 0) * 500 FROM gift_redemptions
           WHERE user_id = reservations.user_id AND status <> 'failed')`,
  'codes differ from the allocation': `
    SELECT FROM gift_redemptions
    WHERE status <> 'pending' AND (
      cardinality(codes) <> CASE status WHEN 'issued' THEN units ELSE 0 END OR
      codes <> ARRAY(SELECT code FROM gift_codes WHERE redemption_id = gift_redemptions.id
                     ORDER BY unit_index))`,
  'remainder at a closed fair': `
    SELECT FROM point_entries JOIN fairs ON fairs.id = fair_id WHERE status = 'closed'
    GROUP BY user_id, fair_id HAVING sum(amount) % 500 <> 0`,
};

/** Creates two reserved seekers who share a fair and an inventory of two codes. */
async function createVisits(server: TestServer): Promise<[Visit, Visit]> {
  const fair = await createFair(server);
  const brand = await createGiftBrand(server);
  const staff = await createStaff(server);
  await addGiftCodes(server, brand, [randomUUID(), randomUUID()]);

  async function createVisit(): Promise<Visit> {
    const seeker = await createSeeker(server);
    return {
      fair,
      brand,
      staff,
      seeker,
      reservation: await createReservation(server, seeker, fair),
    };
  }
  return [await createVisit(), await createVisit()];
}

/** Routes the server's provider calls to the production inventory, with `fault` injected. */
function injectProviderFault(server: TestServer, fault: (typeof PROVIDER_FAULTS)[number]): void {
  const inventory = createInventoryGiftProvider(server.pool);
  vi.spyOn(server.giftProvider, 'cancel').mockImplementation(inventory.cancel);
  vi.spyOn(server.giftProvider, 'issue').mockImplementation(async (...parameters) => {
    if (fault === 'unavailable') throw new Error('The provider is unavailable');
    const codes = await inventory.issue(...parameters);
    if (fault === 'lost_response') throw new Error('The response was lost');
    return codes;
  });
}

test(
  'keeps the ledger and the codes consistent over random sequences of actions',
  { timeout: TIMEOUT_MS },
  async ({ server }) => {
    const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 100, size: 'max' });

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (steps) => {
        const [firstVisit, secondVisit] = await createVisits(server);
        for (const { action, isFirstVisit, providerFault } of steps) {
          injectProviderFault(server, providerFault);
          await ACTIONS[action](server, isFirstVisit ? firstVisit : secondVisit);
        }
        for (const [violation, sql] of Object.entries(VIOLATION_QUERIES)) {
          expect(await queryRows(server.pool, sql), violation).toEqual([]);
        }
        expect(server.logLines.filter((line) => line.includes('"status":500'))).toEqual([]);
      }),
      // Runs share the database, so a violation would also fail every shrunk sequence.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );

    const reachedStates = await queryRows<{ state: string }>(
      server.pool,
      `SELECT status AS state FROM gift_redemptions UNION SELECT reason FROM point_entries
       UNION SELECT action FROM check_in_actions`,
    );
    expect(reachedStates.map(({ state }) => state)).toEqual(
      expect.arrayContaining(['pending', 'issued', 'failed', 'undo', 'expiration']),
    );
  },
);
