import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { SERVER_TIME } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, RECRUITER } from '../../../test/samples';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';

const EXHIBIT: Schemas['CompanyExhibit'] = {
  fair: FAIR,
  boothNo: 'A-04',
  isVisible: true,
  candidateCount: 0,
  latestInterview: null,
};
const ENGINEER_EXHIBIT: Schemas['CompanyExhibit'] = {
  ...EXHIBIT,
  fair: { ...FAIR, id: 'fair-2', format: 'engineer' },
  boothNo: 'C-02',
};
const TOKEN = { token: 'TOKEN', issuedAt: SERVER_TIME, expiresAt: '2027-01-23T02:10:00.000Z' };

function renderBoothCode(exhibits: Schemas['CompanyExhibit'][]) {
  return renderApp({
    user: RECRUITER,
    routes: {
      'GET /me/exhibits': { items: exhibits },
      'GET /fairs/fair-1/booth-token': TOKEN,
      'GET /fairs/fair-2/booth-token': TOKEN,
    },
  });
}

test('shows the company and the booth number under the code', async () => {
  await renderBoothCode([EXHIBIT]);

  expect(await screen.findByText('Booth A-04')).toBeOnTheScreen();
  expect(screen.getByText('Kisogawa Precision')).toBeOnTheScreen();
});

test('counts down from 5 minutes', async () => {
  await renderBoothCode([EXHIBIT]);

  expect(await screen.findByRole('timer')).toHaveTextContent(/^(5:00|4:\d\d)$/);
});

test('plays a haptic when a scan arrives', async () => {
  const { device, network, services } = await renderBoothCode([EXHIBIT]);
  await screen.findByText('No profiles yet today');
  const latestInterview = { id: 'interview-1', createdAt: SERVER_TIME };
  network.routes['GET /me/exhibits'] = {
    items: [{ ...EXHIBIT, candidateCount: 1, latestInterview }],
  };

  await act(() => invalidateByEvents(services.queryClient, ['candidates.changed']));

  await screen.findByText('New profile just received');
  expect(device.haptics.playedFeedback).toEqual(['success']);
});

test.each([
  ['No fair today', { fair: { ...FAIR, date: '2027-01-24' } }],
  ["Your booth isn't published yet", { isVisible: false }],
  ['This fair has ended', { fair: { ...FAIR, status: 'closed' } }],
  ['This fair was cancelled', { fair: { ...FAIR, status: 'cancelled' } }],
] as const)('shows "%s" instead of a code', async (title, values) => {
  await renderBoothCode([{ ...EXHIBIT, ...values }]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code')).toBeNull();
});

test("switches to the day's other fair", async () => {
  await renderBoothCode([EXHIBIT, ENGINEER_EXHIBIT]);

  await pressButton(/^Switch fair/);
  fireEvent.press(await screen.findByRole('radio', { name: /Engineer fair/ }));

  expect(await screen.findByText('Booth C-02')).toBeOnTheScreen();
});

test("opens on the day's fair that is still running", async () => {
  await renderBoothCode([{ ...EXHIBIT, fair: { ...FAIR, status: 'closed' } }, ENGINEER_EXHIBIT]);

  expect(await screen.findByText('Booth C-02')).toBeOnTheScreen();
});

test('does not report an expired cached code while the next one loads', async () => {
  const { network, services } = await renderBoothCode([EXHIBIT]);
  await screen.findByLabelText('QR code');
  fireEvent.press(screen.getByRole('tab', { name: 'Candidates' }));
  await screen.findByText('No candidates yet');
  services.serverClock.synchronize('2027-01-23T02:20:00.000Z');
  network.routes['GET /fairs/fair-1/booth-token'] = () => new Promise(() => {});

  await pressButton('Show booth code');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(/This code expired/)).toBeNull();
});
