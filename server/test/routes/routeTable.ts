import { randomUUID } from 'node:crypto';
import { SAMPLE_PROFILE } from '../fixtures/users.ts';
import type { CallerName, RouteScenario } from './routeScenario.ts';

interface RouteInput {
  /** By default, a path parameter takes the scenario's id of the same name. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** A caller that is left out gets 401 if it is `nobody`, and 403 otherwise. */
type Statuses = Partial<Record<CallerName, number>>;

type RouteRow = [
  route: string,
  statuses: Statuses,
  getInput?: (scenario: RouteScenario) => RouteInput,
];

const allowSeekers = (status = 200) => ({ seeker: status, otherSeeker: status });
const allowRecruiters = (status = 200) => ({ recruiter: status, otherRecruiter: status });
const allowStaff = (status = 200) => ({ staff: status });
const allowSignedIn = (status = 200) => ({
  ...allowSeekers(status),
  ...allowRecruiters(status),
  ...allowStaff(status),
});
const allowAnyone = (status = 200) => ({ ...allowSignedIn(status), nobody: status });
const allowOwnSeeker = (status = 200, otherSeeker = 404) => ({ seeker: status, otherSeeker });
const allowOwnRecruiter = (status = 200) => ({ recruiter: status, otherRecruiter: 404 });
const allowParticipants = (status = 200) => ({
  ...allowOwnSeeker(status),
  ...allowOwnRecruiter(status),
});

const provideBody = (body: unknown) => () => ({ body });

const UNSIGNED_PASSKEY_BODY = {
  challenge: 'AAAA',
  credential: {
    id: 'AAAA',
    response: {
      clientDataJSON: 'AAAA',
      attestationObject: 'AAAA',
      authenticatorData: 'AAAA',
      signature: 'AAAA',
    },
  },
};

/**
 * Every route, with a well-formed input and the status that each caller must get. The rows can also
 * run in this order on one scenario.
 */
// prettier-ignore
export const ROUTE_TABLE: RouteRow[] = [
  ['GET /health', allowAnyone()],
  ['GET /organizer', allowAnyone()],
  ['GET /.well-known/apple-app-site-association', allowAnyone(404)],
  ['GET /.well-known/assetlinks.json', allowAnyone(404)],
  ['POST /auth/code/request', allowAnyone(), () => ({ body: { email: `${randomUUID()}@example.test`, language: 'en' } })],
  ['POST /auth/code/verify', allowAnyone(400), provideBody({ email: 'unknown@example.test', code: '123456' })],
  ['POST /auth/passkey/register/options', allowSignedIn()],
  ['POST /auth/passkey/register/verify', allowSignedIn(400), provideBody(UNSIGNED_PASSKEY_BODY)],
  ['POST /auth/passkey/assert/options', allowAnyone()],
  ['POST /auth/passkey/assert/verify', allowAnyone(400), provideBody(UNSIGNED_PASSKEY_BODY)],
  ['GET /me/passkeys', allowSignedIn()],
  ['DELETE /me/passkeys/{passkeyId}', { ...allowSignedIn(404), seeker: 204 }],

  ['GET /me', allowSignedIn()],
  ['PUT /me/language', allowSignedIn(204), provideBody({ language: 'ja' })],
  ['PUT /me/profile', allowSeekers(), provideBody(SAMPLE_PROFILE)],
  ['GET /me/notifications', allowSeekers()],
  ['POST /me/notifications/read', allowSeekers(204), ({ ids }) => ({ body: { lastId: ids.notificationId } })],
  ['GET /me/notification-preferences', allowSignedIn()],
  ['PATCH /me/notification-preferences', allowSignedIn(), provideBody({ points: false })],
  ['PUT /me/push-token', allowSignedIn(204), provideBody({ pushToken: 'token', platform: 'ios' })],

  ['GET /fairs', allowSignedIn()],
  ['GET /me/past-fairs', allowSeekers()],
  ['DELETE /fairs/{fairId}/reservation', allowOwnSeeker(204, 409), ({ ids }) => ({ params: { fairId: ids.laterFairId } })],
  ['PUT /fairs/{fairId}/reservation', allowSeekers(), ({ ids }) => ({ params: { fairId: ids.laterFairId }, body: { note: 'Question' } })],
  ['GET /fairs/{fairId}/exhibits', allowSeekers()],
  ['GET /companies/{companyId}', allowSeekers()],
  ['GET /me/saved-companies', allowSeekers()],
  ['PUT /me/saved-companies/{companyId}', allowSeekers(204), provideBody({ note: 'Note' })],
  ['DELETE /me/saved-companies/{companyId}', allowSeekers(204)],

  ['GET /fairs/{fairId}/check-in-token', allowOwnSeeker(200, 409)],
  ['POST /fairs/{fairId}/check-ins', allowStaff(), ({ tokens }) => ({ body: { token: tokens.checkIn, scanId: randomUUID() } })],
  ['GET /fairs/{fairId}/attendee-counts', allowStaff()],
  ['POST /fairs/{fairId}/attendees/search', allowStaff(), provideBody({ term: 'みずの', filter: 'all' })],
  ['GET /fairs/{fairId}/attendees/{reservationId}', allowStaff()],
  ['DELETE /fairs/{fairId}/attendees/{reservationId}/check-in', allowStaff(204)],
  ['POST /fairs/{fairId}/manual-check-ins', allowStaff(), ({ ids }) => ({ body: { reservationId: ids.reservationId, scanId: randomUUID() } })],

  ['GET /fairs/{fairId}/booth-token', allowOwnRecruiter()],
  ['POST /interviews/preview', allowSeekers(), ({ tokens }) => ({ body: { token: tokens.booth } })],
  ['POST /interviews', allowSeekers(), ({ tokens }) => ({ body: { token: tokens.booth } })],
  ['GET /me/interviews', allowSeekers()],
  ['GET /me/exhibits', allowRecruiters()],
  ['GET /fairs/{fairId}/candidates', allowRecruiters(), () => ({ query: { search: 'audits' } })],
  ['GET /candidates/{interviewId}', allowOwnRecruiter()],
  ['PUT /candidates/{interviewId}/status', allowOwnRecruiter(), provideBody({ status: 'shortlisted' })],
  ['PUT /candidates/{interviewId}/note', allowOwnRecruiter(), provideBody({ note: 'Note', previousNote: '' })],

  ['GET /conversations', { ...allowSeekers(), ...allowRecruiters() }],
  ['POST /conversations', allowSeekers(), ({ ids }) => ({ body: { companyId: ids.companyId } })],
  ['GET /me/conversation-counts', { ...allowSeekers(), ...allowRecruiters() }],
  ['GET /conversations/{conversationId}', allowParticipants()],
  ['GET /conversations/{conversationId}/messages', allowParticipants()],
  ['POST /conversations/{conversationId}/read', allowParticipants(204), provideBody({ sequence: 1 })],
  ['POST /conversations/{conversationId}/reports', allowParticipants(204), provideBody({ reason: 'Reason' })],
  ['PUT /conversations/{conversationId}/block', allowOwnSeeker(204)],
  ['GET /me/blocked-companies', allowSeekers()],
  ['DELETE /conversations/{conversationId}/block', allowOwnSeeker(204)],

  ['GET /fairs/{fairId}/points', allowSeekers()],
  ['GET /fairs/{fairId}/exit', allowSeekers()],
  ['POST /fairs/{fairId}/exit', allowSeekers()],
  ['PUT /fairs/{fairId}/exit-request', allowOwnSeeker(200, 409), provideBody({ brands: [] })],
  ['GET /exit-requests/{exitRequestId}/token', allowOwnSeeker()],
  ['POST /exits/preview', allowStaff(), ({ tokens }) => ({ body: { token: tokens.exit } })],
  ['POST /exits', allowStaff(), ({ tokens }) => ({ body: { token: tokens.exit, idempotencyKey: randomUUID() } })],
  ['GET /reservations/{reservationId}/exit-preview', allowStaff()],
  ['POST /reservations/{reservationId}/exits', allowStaff(), () => ({ body: { brands: [], idempotencyKey: randomUUID() } })],
  ['GET /redemptions/pending', allowStaff()],
  ['POST /redemptions/{redemptionId}/retry', allowStaff()],
  ['GET /me/redemptions', allowSeekers()],
  ['GET /fairs/{fairId}/gift-totals', allowStaff()],

  ['GET /me/deletion-summary', allowSeekers()],
  ['DELETE /auth/session', allowSignedIn(204)],
  ['DELETE /me', allowSeekers(204)],
];

/** Returns the method and the URL path of `route`, with its parameters filled in. */
export function buildRequestTarget(route: string, scenario: RouteScenario, input: RouteInput = {}) {
  const [method = '', template = ''] = route.split(' ');
  const params: Record<string, string> = { ...scenario.ids, ...input.params };
  const path = template.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return { method, path: input.query ? `${path}?${new URLSearchParams(input.query)}` : path };
}
