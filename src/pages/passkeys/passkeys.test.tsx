import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createErrorResponse, SERVER_TIME } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { SEEKER, STAFF } from '../../../test/samples';

const OFFER_TITLE = 'Sign in faster next time';
const PASSKEY = {
  id: 'passkey-1',
  providerName: 'iCloud Keychain',
  createdAt: SERVER_TIME,
  lastUsedAt: null,
};
const ROUTES = {
  'POST /auth/passkey/assert/options': { challenge: 'challenge' },
  'POST /auth/passkey/assert/verify': { token: 'session-token', user: STAFF },
  'POST /auth/passkey/register/options': { challenge: 'challenge' },
  'POST /auth/passkey/register/verify': null,
  'GET /me/passkeys': { items: [PASSKEY] },
};

/** Renders the app on a phone whose passkey prompts end with `status`, before any offer. */
async function renderWithPasskeys({ status = 'success', routes, user } = {}) {
  const showPrompt = async () => ({ status, credential: { id: 'credential-1' } });
  const app = await renderApp({
    user,
    routes: { ...ROUTES, ...routes },
    configureDevice(device) {
      device.passkeys = {
        isSupported: () => true,
        createCredential: showPrompt,
        getCredential: showPrompt,
      };
    },
  });
  act(() => app.services.preferences.hasOfferedPasskey.setValue(false));
  return app;
}

async function openPasskeys() {
  await pressButton('Account');
  await pressButton(/^Passkeys/);
}

describe('Welcome', () => {
  test('shows only the code route on a phone without support', async () => {
    await renderApp();

    await screen.findByRole('button', { name: 'Send me a sign-in code' });

    expect(screen.queryByText('Use a passkey')).toBeNull();
  });

  test('shows no error after a cancelled prompt', async () => {
    const { network } = await renderWithPasskeys({ status: 'cancelled' });

    await pressButton('Use a passkey');
    await waitFor(() =>
      expect(network.getRequests('POST /auth/passkey/assert/options')).toHaveLength(1),
    );
    await screen.findByRole('button', { name: 'Use a passkey', busy: false });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('points to the code route when the phone has no passkey', async () => {
    await renderWithPasskeys({ status: 'no_credential' });

    await pressButton('Use a passkey');

    expect(await screen.findByText(/has no passkey for Meguri/)).toBeOnTheScreen();
  });

  test('says that the server refused the passkey', async () => {
    const refusal = createErrorResponse(400, 'passkey_rejected');
    await renderWithPasskeys({ routes: { 'POST /auth/passkey/assert/verify': refusal } });

    await pressButton('Use a passkey');

    expect(await screen.findByText(/That passkey didn't work/)).toBeOnTheScreen();
  });
});

describe('the offer', () => {
  test('does not follow a sign-in by passkey', async () => {
    await renderWithPasskeys();

    await pressButton('Use a passkey');
    await screen.findByRole('tab', { name: 'Reception' });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('does not cover Profile setup', async () => {
    await renderWithPasskeys({ user: { ...SEEKER, profile: null } });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('is remembered once it is declined', async () => {
    const { device } = await renderWithPasskeys({ user: STAFF });

    await pressButton('Not now');

    expect(await device.storage.getItem('hasOfferedPasskey')).toBe('true');
  });

  test('appears again for the next user of the phone', async () => {
    const { session } = (await renderWithPasskeys({ user: STAFF })).services;
    await pressButton('Not now');

    await act(session.end);
    await act(() => session.start({ token: 'next-token', user: { ...STAFF, id: 'staff-2' } }));

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('closes once a passkey is registered', async () => {
    await renderWithPasskeys({ user: STAFF });

    await pressButton('Add a passkey');
    await screen.findByText('Passkey added');

    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
  });
});

describe('the list', () => {
  test('has no add button on a phone without support', async () => {
    await renderApp({ user: STAFF, routes: ROUTES });

    await openPasskeys();
    await screen.findByText('iCloud Keychain');

    expect(screen.queryByText('Add a passkey')).toBeNull();
  });

  test('drops a passkey that another phone has already removed', async () => {
    const { network } = await renderApp({ user: STAFF, routes: ROUTES });
    await openPasskeys();
    await pressButton('Remove iCloud Keychain');
    network.routes['GET /me/passkeys'] = { items: [] };
    network.routes['DELETE /me/passkeys/passkey-1'] = createErrorResponse(404, 'not_found');

    await pressButton('Remove passkey');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });
});
