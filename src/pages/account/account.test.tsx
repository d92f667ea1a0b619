import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from '../../../test/actions';
import { createErrorResponse } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { RECRUITER, SEEKER, STAFF } from '../../../test/samples';

const WELCOME_HEADLINE = 'Meet the employers rooted in your region';
const ORGANIZER = {
  name: 'Tokai Career Fair Office',
  email: 'office@example.com',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

async function openAccount(user, routes) {
  const app = await renderApp({ user, routes: { 'GET /organizer': ORGANIZER, ...routes } });
  await pressButton('Account');
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

describe('Account', () => {
  test('shows who is signed in', async () => {
    await openAccount(RECRUITER);

    expect(await screen.findByText(RECRUITER.email)).toBeOnTheScreen();
    expect(screen.getByText('Recruiter')).toBeOnTheScreen();
  });

  test("hides the seekers' rows from staff", async () => {
    await openAccount(STAFF);
    await screen.findByText('Terms of use');

    expect(screen.queryByText(/Edit profile|Blocked companies|Delete account/)).toBeNull();
  });

  test('offers a seeker without a profile the deletion but no profile rows', async () => {
    await openAccount({ ...SEEKER, profile: null });

    expect(await screen.findByText('Delete account')).toBeOnTheScreen();
    expect(screen.queryByText(/Edit profile|Blocked companies|have my profile/)).toBeNull();
  });

  test.each([
    [/^Contact the organizer/, 'mailto:office@example.com'],
    ['Terms of use', ORGANIZER.termsUrl],
    ['Privacy policy', ORGANIZER.privacyUrl],
  ])('opens the link of %s', async (name, url) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openAccount(STAFF);

    await pressButton(name);

    expect(openUrl).toHaveBeenLastCalledWith(url);
  });

  test('returns to Welcome when the server answers 401', async () => {
    await openAccount(STAFF, { 'GET /organizer': createErrorResponse(401, 'unauthenticated') });

    expect(await screen.findByText(WELCOME_HEADLINE)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const { network } = await openAccount(STAFF, { 'DELETE /auth/session': null });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText(WELCOME_HEADLINE);

    await waitFor(() => expect(network.getRequests('DELETE /auth/session')).toHaveLength(1));
  });

  test('completes while the server fails', async () => {
    await openAccount(STAFF, {
      'DELETE /auth/session': createErrorResponse(500, 'internal_error'),
    });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByText(WELCOME_HEADLINE)).toBeOnTheScreen();
  });

  test('warns of unsent messages', async () => {
    const { services } = await openAccount(SEEKER);
    jest.spyOn(services.chat, 'countUnsentMessages').mockResolvedValue(2);

    await pressButton('Sign out');

    expect(await screen.findByText('2 messages have not been sent')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test("shows the seeker's points and gifts", async () => {
    const summary = { pointBalance: 1100, giftCodeCount: 2, pendingGiftCount: 1 };
    await openAccount(SEEKER, { 'GET /me/deletion-summary': summary });

    await pressButton('Delete account');

    expect(await screen.findByText('1,100')).toBeOnTheScreen();
  });

  test('clears the unsent messages and drafts', async () => {
    const { services } = await openAccount(SEEKER, { 'DELETE /me': null });
    const deleteLocalData = jest.spyOn(services.chat, 'deleteLocalData');

    await confirmDeletion();
    await screen.findByText(WELCOME_HEADLINE);

    expect(deleteLocalData).toHaveBeenCalledWith(SEEKER.id);
  });

  test('keeps the session and says so when it fails', async () => {
    const failure = createErrorResponse(503, 'service_unavailable');
    const { services } = await openAccount(SEEKER, { 'DELETE /me': failure });

    await confirmDeletion();

    expect(await screen.findByText(/The service is busy/)).toBeOnTheScreen();
    expect(services.session.token.getValue()).not.toBeNull();
  });
});
