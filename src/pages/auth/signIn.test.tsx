import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/actions';
import { createErrorResponse } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { STAFF } from '../../../test/samples';

const CODE_REQUEST_ROUTE = { 'POST /auth/code/request': { email: STAFF.email } };

async function submitEmail(email) {
  await enterText('E-mail address', email);
  await pressButton('Send me a sign-in code');
}

test('shows an error beside a malformed address', async () => {
  await renderApp();

  await submitEmail('suzuki@example');

  expect(await screen.findByText("That doesn't look like an e-mail address.")).toBeOnTheScreen();
});

test('sends a full-width address in its normalized form', async () => {
  const { network } = await renderApp({ routes: CODE_REQUEST_ROUTE });

  await submitEmail(' Ｓｕｚｕｋｉ＠example.com ');
  await screen.findByText('Check your e-mail');

  expect(network.getRequests('POST /auth/code/request')[0].body.email).toBe(STAFF.email);
});

test('says that a refused code is invalid or expired', async () => {
  const refusal = createErrorResponse(400, 'invalid_or_expired_code');
  await renderApp({ routes: { ...CODE_REQUEST_ROUTE, 'POST /auth/code/verify': refusal } });
  await submitEmail(STAFF.email);

  await enterText('Sign-in code', '123456');

  expect(await screen.findByText(/invalid or expired/)).toBeOnTheScreen();
});

test("opens the role's tabs after the sixth digit of a valid code", async () => {
  const signIn = { token: 'session-token', user: STAFF };
  await renderApp({ routes: { ...CODE_REQUEST_ROUTE, 'POST /auth/code/verify': signIn } });
  await submitEmail(STAFF.email);

  await enterText('Sign-in code', '123 456');

  expect(await screen.findByRole('tab', { name: 'Reception' })).toBeOnTheScreen();
});

test("ignores the keyboard's send key while a code request is pending", async () => {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  const { network } = await renderApp({ routes: { 'POST /auth/code/request': () => response } });
  await submitEmail(STAFF.email);
  await screen.findByRole('button', { name: 'Send me a sign-in code', busy: true });

  await act(async () => fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing'));
  await act(async () => respond({ email: STAFF.email }));

  await screen.findByText('Check your e-mail');
  expect(network.getRequests('POST /auth/code/request')).toHaveLength(1);
});

test('clears the previous failure while the code is sent again', async () => {
  const failure = createErrorResponse(503, 'service_unavailable');
  const { network } = await renderApp({
    routes: { ...CODE_REQUEST_ROUTE, 'POST /auth/code/verify': failure },
  });
  await submitEmail(STAFF.email);
  await enterText('Sign-in code', '123456');
  await screen.findByText(/The service is busy/);
  let respond;
  network.routes['POST /auth/code/verify'] = () => new Promise((resolve) => (respond = resolve));

  await pressButton('Sign in');
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  expect(screen.queryByText(/The service is busy/)).toBeNull();
  await act(async () => respond(failure));
});
