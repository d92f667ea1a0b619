import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { buildExhibit } from '../../../test/exhibitSamples';
import { failRequest, type FakeRoutes } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, PROFILE, SEEKER } from '../../../test/samples';

const BOOTH = {
  companyId: 'company-1',
  companyName: 'Kisogawa Precision',
  boothNo: 'A-04',
  fair: FAIR,
};
const CONSENT = {
  result: 'ok',
  booth: BOOTH,
  profile: PROFILE,
  revealsEarlierMessages: false,
  unblocksCompany: false,
};
const RECEIPT = { result: 'ok', booth: BOOTH, conversationId: 'conversation-1', balance: 400 };
const CONFIRM_LABEL = 'Send profile and earn 100 points';

async function scanCode(routes: FakeRoutes = {}) {
  const app = await renderApp({
    user: SEEKER,
    routes: { 'POST /interviews/preview': CONSENT, 'POST /interviews': RECEIPT, ...routes },
  });
  await pressButton('Scan a booth');
  await waitFor(() => expect(app.device.camera.activePreview.getValue()).not.toBeNull());
  await act(async () => app.device.camera.detectCode('BOOTH-TOKEN'));
  return app;
}

test('shows the values that would be sent', async () => {
  await scanCode();

  expect(await screen.findByText(PROFILE.skills)).toBeOnTheScreen();
});

test('sends nothing when the seeker declines', async () => {
  const { network } = await scanCode();

  await pressButton('Not now');

  await screen.findByText(/Point the camera/);
  expect(network.getRequests('POST /interviews')).toEqual([]);
});

test('ignores another code while the consent sheet is open', async () => {
  const { device, network } = await scanCode();
  await screen.findByText(CONFIRM_LABEL);

  await act(async () => device.camera.detectCode('OTHER-TOKEN'));
  await pressButton(CONFIRM_LABEL);

  await screen.findByText('Chat unlocked');
  expect(network.getRequests('POST /interviews')[0]?.body).toEqual({ token: 'BOOTH-TOKEN' });
});

test.each([
  ['revealsEarlierMessages', /earlier messages .* show your name/],
  ['unblocksCompany', /Sending your profile unblocks it/],
])('warns on the consent sheet when %s is true', async (flag, warning) => {
  await scanCode({ 'POST /interviews/preview': { ...CONSENT, [flag]: true } });

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('ticks the visit list without downloading the exhibitors again', async () => {
  const exhibit = buildExhibit('A-04', { company: { id: BOOTH.companyId } });
  const { network } = await scanCode({
    'GET /fairs': { items: [FAIR] },
    'GET /fairs/fair-1/exhibits': { items: [exhibit] },
    'GET /me/saved-companies': { items: [{ companyId: BOOTH.companyId, note: null }] },
  });

  await pressButton(CONFIRM_LABEL);
  await pressButton('Done');

  expect(await screen.findByText('1 of 1 met')).toBeOnTheScreen();
  expect(network.getRequests('GET /fairs/fair-1/exhibits')).toHaveLength(1);
});

test('plays the success haptic when the chat is unlocked', async () => {
  const { device } = await scanCode();

  await pressButton(CONFIRM_LABEL);

  await screen.findByText('Chat unlocked');
  expect(device.haptics.playedFeedback).toEqual(['success']);
});

test.each([
  [400, 'One more company earns a gift'],
  [500, 'You just earned a gift'],
  [600, '4 more companies earn a gift'],
])('describes the gift progress at a balance of %i', async (balance, text) => {
  await scanCode({ 'POST /interviews': { ...RECEIPT, balance } });

  await pressButton(CONFIRM_LABEL);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('replaces the consent sheet with the refusal when the code expires meanwhile', async () => {
  await scanCode({ 'POST /interviews': { result: 'code_expired' } });

  await pressButton(CONFIRM_LABEL);

  expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
  expect(screen.queryByText(CONFIRM_LABEL)).toBeNull();
});

test.each([
  ["That isn't a booth code", 'Scan again', { result: 'invalid_code' }],
  ['This is an exit code', 'Scan again', { result: 'token_purpose_mismatch', purpose: 'exit' }],
  ['Check in first', 'View the fair', { result: 'not_checked_in', booth: BOOTH }],
  [
    'This booth is at another fair',
    'My check-in code',
    { result: 'fair_mismatch', booth: BOOTH, hasReservation: true },
  ],
])('shows the refusal "%s" with the action "%s"', async (title, action, refusal) => {
  await scanCode({ 'POST /interviews/preview': refusal });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('checks the same code again on Retry after a connection failure', async () => {
  const { network } = await scanCode({ 'POST /interviews/preview': failRequest });
  await screen.findByText('No connection');
  network.routes['POST /interviews/preview'] = CONSENT;

  await pressButton('Retry');

  expect(await screen.findByText(CONFIRM_LABEL)).toBeOnTheScreen();
});

test('shows the snapshot that a company received', async () => {
  const interview = {
    id: 'interview-1',
    booth: BOOTH,
    profileSnapshot: { ...PROFILE, skills: 'Earlier skills' },
    conversationId: 'conversation-1',
    createdAt: '2027-01-23T05:20:00.000Z',
  };
  const routes = { 'GET /me/interviews': { items: [interview], nextCursor: null } };
  await renderApp({ user: SEEKER, routes });
  await pressButton('Account');
  await pressButton(/Companies that have my profile/);

  await pressButton(/Sent Jan 23, 2027 · 14:20/);

  expect(await screen.findByText('Earlier skills')).toBeOnTheScreen();
});
