import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/actions';
import { createErrorResponse, type FakeRoutes } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { PROFILE, SEEKER } from '../../../test/samples';

const SAVE_ROUTE = 'PUT /me/profile';

async function openProfileEdit(routes: FakeRoutes = {}) {
  const app = await renderApp({ user: SEEKER, routes: { 'GET /fairs': { items: [] }, ...routes } });
  await pressButton('Account');
  await pressButton(/Edit profile/);
  return app;
}

test('counts the missing required fields on submit', async () => {
  await renderApp({ user: { ...SEEKER, profile: null } });

  await pressButton('Save and continue');

  expect(await screen.findByText('9 fields need your attention.')).toBeOnTheScreen();
});

test('sends no request while a field is invalid', async () => {
  const { network } = await openProfileEdit();
  await enterText('Name in kana', '水野');

  await pressButton('Save');

  expect(await screen.findByText('Use only kana, or only Latin letters.')).toBeOnTheScreen();
  expect(network.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('sends the desired areas that were toggled', async () => {
  const { network } = await openProfileEdit({ [SAVE_ROUTE]: SEEKER });
  await pressButton('Desired work areas: Aichi, Gifu');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Gifu' })));
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Mie' })));
  await pressButton('Done');

  await pressButton('Save');
  await screen.findByText('Profile saved');

  expect(network.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { desiredAreas: ['aichi', 'mie'] } },
  ]);
});

test('goes back with the saved name', async () => {
  const profile = { ...PROFILE, name: 'Haruka Ito' };
  await openProfileEdit({ [SAVE_ROUTE]: { ...SEEKER, profile } });
  await enterText('Name', profile.name);

  await pressButton('Save');

  expect(await screen.findByText(profile.name)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name in kana')).toBeNull();
});

test('keeps the typed text when saving fails', async () => {
  await openProfileEdit({ [SAVE_ROUTE]: createErrorResponse(500, 'internal_error') });
  await enterText('Skills', 'Welding');

  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Skills')).toHaveDisplayValue('Welding');
});

test('asks before discarding an edit', async () => {
  await openProfileEdit();
  await enterText('Skills', 'Welding');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
