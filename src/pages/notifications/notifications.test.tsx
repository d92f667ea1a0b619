import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createErrorResponse, failRequest, SERVER_TIME } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, RECRUITER, RESERVATION, SEEKER } from '../../../test/samples';

const PREFERENCES = {
  announcements: true,
  publishing: true,
  reminders: true,
  messages: true,
  points: true,
};
const NOTIFICATION = {
  id: 'notification-1',
  kind: 'fair_announced',
  fair: FAIR,
  createdAt: SERVER_TIME,
  isUnread: true,
};
const ROUTES = {
  'GET /fairs': { items: [{ ...FAIR, reservation: RESERVATION }] },
  'GET /me/notifications': { items: [NOTIFICATION], nextCursor: null, unreadCount: 1 },
  'GET /me/notification-preferences': PREFERENCES,
  'PUT /me/push-token': null,
};
const MESSAGE_PUSH = { kind: 'message_received', conversationId: 'conversation-1' };

async function openSettings() {
  await pressButton('Account');
  await pressButton(/Notification/);
}

test('marks the list as read when the user leaves it', async () => {
  const { network } = await renderApp({ user: SEEKER, routes: ROUTES });
  await pressButton('Notifications, 1 unread');
  await screen.findByText('A fair date is set');

  await pressButton('Back');

  await waitFor(() =>
    expect(network.getRequests('POST /me/notifications/read')).toMatchObject([
      { body: { lastId: NOTIFICATION.id } },
    ]),
  );
});

test('rolls a switch back with a message when saving fails', async () => {
  const failure = createErrorResponse(500, 'internal_error');
  await renderApp({
    user: SEEKER,
    routes: { ...ROUTES, 'PATCH /me/notification-preferences': failure },
  });
  await openSettings();

  fireEvent.press(await screen.findByRole('switch', { name: 'New messages' }));

  await screen.findByText(/That switch wasn't saved/);
  await waitFor(() => expect(screen.getByRole('switch', { name: 'New messages' })).toBeChecked());
});

test('shows a switch as saved when only the response is lost', async () => {
  const { network } = await renderApp({
    user: SEEKER,
    routes: { ...ROUTES, 'PATCH /me/notification-preferences': failRequest },
  });
  await openSettings();
  const messagesSwitch = await screen.findByRole('switch', { name: 'New messages' });
  network.routes['GET /me/notification-preferences'] = { ...PREFERENCES, messages: false };

  fireEvent.press(messagesSwitch);

  await screen.findByText(/That switch wasn't saved/);
  await waitFor(() => expect(messagesSwitch).not.toBeChecked());
});

test('shows a recruiter only the switches that apply', async () => {
  await renderApp({ user: RECRUITER, routes: ROUTES });

  await openSettings();

  await screen.findByText('New messages');
  expect(screen.getAllByRole('switch')).toHaveLength(2);
});

test('links to the system settings when the permission is blocked', async () => {
  await renderApp({
    user: SEEKER,
    routes: ROUTES,
    configureDevice: ({ notifications }) => notifications.permission.setValue('blocked'),
  });

  await openSettings();

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('registers the push token after the user accepts the offer', async () => {
  const { network, services } = await renderApp({ user: SEEKER, routes: ROUTES });
  act(() => services.preferences.hasOfferedNotifications.setValue(false));

  await pressButton('Turn on');

  await waitFor(() => expect(network.getRequests('PUT /me/push-token')).toHaveLength(1));
});

test('opens the screen of the notification that launched the app', async () => {
  await renderApp({
    user: SEEKER,
    routes: ROUTES,
    configureDevice: ({ notifications }) =>
      notifications.tapNotification({ kind: 'fair_today', fairId: FAIR.id }),
  });

  expect(await screen.findByRole('heading', { name: 'Check-in code' })).toBeOnTheScreen();
});

test('requests the check-in code of a tapped reminder before the fairs have loaded', async () => {
  const { network } = await renderApp({
    user: SEEKER,
    routes: { ...ROUTES, 'GET /fairs': () => new Promise(() => {}) },
    configureDevice: ({ notifications }) =>
      notifications.tapNotification({ kind: 'fair_today', fairId: FAIR.id }),
  });

  await screen.findByRole('heading', { name: 'Check-in code' });

  expect(network.getRequests(`GET /fairs/${FAIR.id}/check-in-token`)).toHaveLength(1);
});

test('displays a message push for every chat but the open one', async () => {
  const { device } = await renderApp({ user: SEEKER, routes: ROUTES });
  await screen.findByRole('tab', { name: 'Home' });

  await act(async () => device.notifications.tapNotification(MESSAGE_PUSH));

  const otherPush = { ...MESSAGE_PUSH, conversationId: 'conversation-2' };
  expect([MESSAGE_PUSH, otherPush].map(device.notifications.wouldDisplay)).toEqual([false, true]);
});
