import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/actions';
import { createErrorResponse, SERVER_TIME, type FakeRoutes } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, PROFILE, RECRUITER } from '../../../test/samples';
import type { Schemas } from '../../api/types';

const LIST_ROUTE = 'GET /fairs/fair-1/candidates';
const DETAIL_ROUTE = 'GET /candidates/interview-1';
const NOTE_ROUTE = 'PUT /candidates/interview-1/note';

const CANDIDATE: Schemas['Candidate'] = {
  interviewId: 'interview-1',
  fair: { ...FAIR, date: '2026-11-14', status: 'closed' },
  profileSnapshot: PROFILE,
  status: 'new',
  note: '',
  conversationId: 'conversation-1',
  createdAt: SERVER_TIME,
};
const EXHIBIT = { fair: CANDIDATE.fair, boothNo: 'A-04', isVisible: true, candidateCount: 1 };
const STATUS_COUNTS = { new: 1, shortlisted: 0, contacted: 0, declined: 0 };

async function openCandidates(routes: FakeRoutes = {}) {
  const app = await renderApp({
    user: RECRUITER,
    routes: {
      'GET /me/exhibits': { items: [EXHIBIT] },
      [LIST_ROUTE]: { items: [CANDIDATE], nextCursor: null, statusCounts: STATUS_COUNTS },
      [DETAIL_ROUTE]: CANDIDATE,
      ...routes,
    },
  });
  await pressButton('View past candidates');
  return app;
}

async function openCandidate(routes?: FakeRoutes) {
  const app = await openCandidates(routes);
  await pressButton(/Haruka Mizuno/);
  return app;
}

test("lists a past fair's candidates", async () => {
  await openCandidates();

  expect(await screen.findByText('Quality control · 6 years · Aichi')).toBeOnTheScreen();
});

test('requests the candidates that match the search and the status', async () => {
  const { network } = await openCandidates();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'New 1' }));
  fireEvent.changeText(screen.getByLabelText('Search name or skills'), ' CAD ');

  await waitFor(() =>
    expect(network.getRequests(LIST_ROUTE).at(-1)?.query).toEqual({ search: 'CAD', status: 'new' }),
  );
});

test("shows a listed candidate's snapshot when the detail request fails", async () => {
  await openCandidate({ [DETAIL_ROUTE]: createErrorResponse(503, 'service_unavailable') });

  expect(await screen.findByText(PROFILE.skills)).toBeOnTheScreen();
});

test('removes the cached snapshot of a deleted account from the screen', async () => {
  await openCandidate({ [DETAIL_ROUTE]: createErrorResponse(404, 'not_found') });

  expect(await screen.findByText('This profile is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText(PROFILE.skills)).toBeNull();
});

test('returns to the stored status when saving fails', async () => {
  await openCandidate({
    'PUT /candidates/interview-1/status': createErrorResponse(503, 'service_unavailable'),
  });

  fireEvent.press(await screen.findByRole('radio', { name: 'Shortlisted' }));

  await screen.findByText(/The service is busy/);
  expect(await screen.findByRole('radio', { name: 'New', checked: true })).toBeOnTheScreen();
});

test('keeps the typed note when saving fails', async () => {
  await openCandidate({ [NOTE_ROUTE]: createErrorResponse(500, 'internal_error') });
  await enterText('Team note', 'Call on Monday');

  await pressButton('Save note');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Team note')).toHaveDisplayValue('Call on Monday');
});

test("shows a colleague's concurrent note beside the draft", async () => {
  const { network } = await openCandidate({ [NOTE_ROUTE]: createErrorResponse(409, 'conflict') });
  await enterText('Team note', 'Call on Monday');
  network.routes[DETAIL_ROUTE] = { ...CANDIDATE, note: 'Tour booked' };

  await pressButton('Save note');

  expect(await screen.findByText(/a colleague saved this note: Tour booked/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team note')).toHaveDisplayValue('Call on Monday');
});

test('does not save a note of more than 1,000 characters', async () => {
  await openCandidate();

  await enterText('Team note', 'a'.repeat(1001));

  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

test('asks before leaving with an unsaved note', async () => {
  await openCandidate();
  await enterText('Team note', 'Call on Monday');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
