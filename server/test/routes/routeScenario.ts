import { randomUUID } from 'node:crypto';
import { deliverNotifications } from '../../src/features/notifications/inbox.ts';
import { addDays } from '../../src/time/japanTime.ts';
import { issueQrToken } from '../../src/tokens/qrToken.ts';
import { createCompany, createExhibit } from '../fixtures/companies.ts';
import { createMessage } from '../fixtures/conversations.ts';
import { createCheckedInReservation, createFair, createReservation } from '../fixtures/fairs.ts';
import {
  createGiftBrand,
  createPendingRedemption,
  meetCompany,
  requestExitToken,
} from '../fixtures/gifts.ts';
import { insertRow } from '../fixtures/insertRow.ts';
import { createInterview } from '../fixtures/interviews.ts';
import { createRecruiter, createSeeker, createStaff } from '../fixtures/users.ts';
import { TODAY } from '../testClock.ts';
import type { TestServer } from '../testServer.ts';

/** Part of every text that belongs to the scenario's seeker, so that a leak is searchable. */
export const PRIVATE_MARKER = 'Private';

/** Creates what several scenarios can share: two fairs, two exhibits and a gift brand. */
export async function createVenue(server: TestServer) {
  const fair = await createFair(server);
  return {
    fair,
    laterFair: await createFair(server, { date: addDays(TODAY, 7) }),
    brand: await createGiftBrand(server),
    exhibit: await createExhibit(server, await createCompany(server), fair),
    unmetExhibit: await createExhibit(server, await createCompany(server), fair),
  };
}
export type Venue = Awaited<ReturnType<typeof createVenue>>;

function createPasskey(server: TestServer, user: { id: string }) {
  return insertRow(server.pool, 'passkeys', {
    userId: user.id,
    credentialId: randomUUID(),
    publicKey: Buffer.alloc(77),
    signCount: 0,
    aaguid: randomUUID(),
    createdAt: server.clock.now(),
  });
}

/** Creates a seeker who has used every feature, the other callers, and an id for each route. */
export async function createRouteScenario(server: TestServer, venue: Venue) {
  const { fair, laterFair, brand, exhibit, unmetExhibit } = venue;
  const seeker = await createSeeker(server, { name: `${PRIVATE_MARKER} Name` });
  const staff = await createStaff(server);
  const reservation = await createCheckedInReservation(server, seeker, fair, {
    note: `${PRIVATE_MARKER} question`,
  });
  await createReservation(server, seeker, laterFair);

  const interview = await createInterview(server, seeker, exhibit);
  await meetCompany(server, seeker, fair);
  await createMessage(server, seeker, interview.conversationId, `${PRIVATE_MARKER} message`);
  await seeker.api.put(`/me/saved-companies/${exhibit.companyId}`, {
    note: `${PRIVATE_MARKER} note`,
  });
  await deliverNotifications(server, 'fair_today', [
    { userId: seeker.id, fairId: fair.id, deduplicationKey: fair.id },
  ]);

  const exitScenario = { fair, brand, staff, seeker, reservation };
  const redemptionId = await createPendingRedemption(server, exitScenario);
  const exitToken = await requestExitToken(exitScenario);
  const arrivedReservation = await createCheckedInReservation(
    server,
    await createSeeker(server),
    fair,
  );
  const expectedReservation = await createReservation(server, await createSeeker(server), fair);

  return {
    callers: {
      nobody: { api: server.api },
      seeker,
      staff,
      recruiter: await createRecruiter(server, { id: exhibit.companyId }),
      otherSeeker: await createSeeker(server),
      otherRecruiter: await createRecruiter(server, await createCompany(server)),
    },
    ids: {
      fairId: fair.id,
      laterFairId: laterFair.id,
      companyId: exhibit.companyId,
      interviewId: interview.id,
      conversationId: interview.conversationId,
      reservationId: arrivedReservation.id,
      redemptionId,
      exitRequestId: String((await seeker.api.get(`/fairs/${fair.id}/exit`)).body.request.id),
      notificationId: String((await seeker.api.get('/me/notifications')).body.items[0].id),
      passkeyId: (await createPasskey(server, seeker)).id,
    },
    tokens: {
      checkIn: issueQrToken(server, 'check_in', expectedReservation.id).token,
      booth: issueQrToken(server, 'booth', unmetExhibit.id).token,
      exit: exitToken,
    },
  };
}
export type RouteScenario = Awaited<ReturnType<typeof createRouteScenario>>;
export type CallerName = keyof RouteScenario['callers'];
