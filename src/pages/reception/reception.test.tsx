import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from '../../../test/actions';
import { CHECKED_IN_ATTENDEE, OK_OUTCOME, RESERVED_ATTENDEE } from '../../../test/attendeeSamples';
import { failRequest, type FakeRoutes, type RecordedRequest } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, STAFF } from '../../../test/samples';
import type { CameraPermission } from '../../device/camera';

const SCAN_ROUTE = 'POST /fairs/fair-1/check-ins';

async function renderReception(routes: FakeRoutes = {}, permission: CameraPermission = 'granted') {
  const { device, network } = await renderApp({
    user: STAFF,
    routes: {
      'GET /fairs': { items: [FAIR] },
      'GET /fairs/fair-1/attendee-counts': { reserved: 630, checkedIn: 412, exited: 0 },
      [SCAN_ROUTE]: OK_OUTCOME,
      ...routes,
    },
    configureDevice: ({ camera }) => camera.permission.setValue(permission),
  });
  await screen.findByText(/412 of 630/);
  const getPreview = device.camera.activePreview.getValue;

  return {
    device,
    network,
    getPreview,
    getScanIds: () =>
      network.getRequests(SCAN_ROUTE).map(({ body }) => (body as { scanId: string }).scanId),
    async showCode(text = 'TOKEN') {
      await waitFor(() => expect(getPreview()).not.toBeNull());
      act(() => device.camera.detectCode(text));
    },
  };
}

function findResult(name: string) {
  return screen.findByRole('heading', { name });
}

describe('the camera', () => {
  test('makes one request and one haptic for 30 callbacks of one code', async () => {
    const { device, showCode, getScanIds } = await renderReception();
    await waitFor(() => expect(device.camera.activePreview.getValue()).not.toBeNull());

    act(() => {
      for (let index = 0; index < 29; index += 1) device.camera.detectCode('TOKEN');
    });
    await showCode();
    await findResult('OK');

    expect(getScanIds()).toHaveLength(1);
    expect(device.haptics.playedFeedback).toEqual(['success']);
  });

  test('stops when the tab loses focus and scans again on return', async () => {
    const { showCode, getPreview } = await renderReception();
    await waitFor(() => expect(getPreview()).not.toBeNull());

    fireEvent.press(screen.getByRole('tab', { name: 'Attendees' }));
    await waitFor(() => expect(getPreview()).toBeNull());
    fireEvent.press(screen.getByRole('tab', { name: 'Reception' }));
    await showCode();

    expect(await findResult('OK')).toBeOnTheScreen();
  });

  test('keeps the screen awake only while the tab has focus', async () => {
    const { device } = await renderReception();
    await waitFor(() => expect(device.display.requestCounts.awake).toBe(1));

    fireEvent.press(screen.getByRole('tab', { name: 'Attendees' }));

    await waitFor(() => expect(device.display.requestCounts.awake).toBe(0));
  });

  test('switches the torch on', async () => {
    const { getPreview } = await renderReception();

    fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

    expect(getPreview()?.isTorchOn).toBe(true);
  });

  test.each(['undetermined', 'denied'] as const)('asks when %s', async (permission) => {
    const { getPreview } = await renderReception({}, permission);
    const allowButton = await screen.findByRole('button', { name: 'Allow camera' });
    expect(getPreview()).toBeNull();

    fireEvent.press(allowButton);

    await waitFor(() => expect(getPreview()).not.toBeNull());
  });

  test('links to the settings when it is denied for good', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderReception({}, 'blocked');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('a result', () => {
  test('shows the name, the kana and the question to staff', async () => {
    const { showCode } = await renderReception();

    await showCode();

    expect(await screen.findByText('Haruka Mizuno')).toBeOnTheScreen();
    expect(screen.getByText('ミズノ ハルカ')).toBeOnTheScreen();
    expect(screen.getByText(/Can I book a career consultation/)).toBeOnTheScreen();
  });

  test.each([
    { result: 'already_checked_in', text: 'First checked in at 11:00', haptic: 'warning' },
    { result: 'no_reservation', text: 'No reservation', haptic: 'error' },
    { result: 'code_expired', text: 'Code expired', haptic: 'impact' },
    { result: 'fair_not_active', text: 'Fair not running', haptic: 'error' },
    { result: 'fair_mismatch', text: /Reserved: General fair/, haptic: 'error' },
    { result: 'token_purpose_mismatch', text: 'This is a booth code', haptic: 'error' },
  ])('has its words and its haptic for $result', async ({ result, text, haptic }) => {
    const { device, showCode } = await renderReception({
      [SCAN_ROUTE]: { ...OK_OUTCOME, result, otherFair: FAIR, tokenPurpose: 'booth' },
    });

    await showCode();

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(device.haptics.playedFeedback).toEqual([haptic]);
  });

  test('of a foreign code moves to the recent scans when a valid code follows', async () => {
    const { network, showCode } = await renderReception({
      [SCAN_ROUTE]: { result: 'invalid_code', attendee: null },
    });
    await showCode('https://example.com');
    await findResult('Not a Meguri code');

    network.routes[SCAN_ROUTE] = OK_OUTCOME;
    await showCode();

    expect(await findResult('OK')).toBeOnTheScreen();
    expect(screen.getByText('Not a Meguri code')).toBeOnTheScreen();
  });

  test('is not OK for a repeated ok whose check-in was undone', async () => {
    const { showCode } = await renderReception({
      [SCAN_ROUTE]: { result: 'ok', attendee: RESERVED_ATTENDEE },
    });

    await showCode();

    expect(await findResult('Check-in undone')).toBeOnTheScreen();
  });

  test('of an expired code offers a manual check-in', async () => {
    const { showCode } = await renderReception({
      [SCAN_ROUTE]: { result: 'code_expired', attendee: RESERVED_ATTENDEE },
      'POST /fairs/fair-1/manual-check-ins': OK_OUTCOME,
    });
    await showCode();

    await pressButton('Check in manually');

    expect(await findResult('OK')).toBeOnTheScreen();
  });
});

describe('a bad connection', () => {
  test('retries a lost response with the same scanId', async () => {
    const respond = jest.fn(() => OK_OUTCOME).mockImplementationOnce(failRequest);
    const { showCode, getScanIds } = await renderReception({ [SCAN_ROUTE]: respond });

    await showCode();
    await findResult('OK');

    const [firstScanId] = getScanIds();
    expect(getScanIds()).toEqual([expect.any(String), firstScanId]);
  });

  test('says that there is no connection and shows no OK', async () => {
    const { device, showCode } = await renderReception({ [SCAN_ROUTE]: failRequest });

    await showCode();
    await findResult('No connection');

    expect(screen.queryByText('OK')).toBeNull();
    expect(device.haptics.playedFeedback).toEqual(['error']);
  });

  test('keeps the scanId when staff press Retry', async () => {
    const { network, showCode, getScanIds } = await renderReception({ [SCAN_ROUTE]: failRequest });
    await showCode();
    await findResult('No connection');

    network.routes[SCAN_ROUTE] = OK_OUTCOME;
    await pressButton('Retry');
    await findResult('OK');

    expect(new Set(getScanIds()).size).toBe(1);
  });

  test("does not let a slow scan block or replace the next attendee's result", async () => {
    let resolveSlowScan: (outcome: object) => void = () => {};
    const slowOutcome = new Promise((resolve) => (resolveSlowScan = resolve));
    const { device, showCode } = await renderReception({
      [SCAN_ROUTE]: ({ body }: RecordedRequest) =>
        (body as { token: string }).token === 'SLOW'
          ? slowOutcome
          : { result: 'no_reservation', attendee: null },
    });
    await showCode('SLOW');
    await showCode('NEXT');
    await findResult('No reservation');

    resolveSlowScan(OK_OUTCOME);
    await screen.findByText(CHECKED_IN_ATTENDEE.name);

    expect(screen.getByRole('heading', { name: 'No reservation' })).toBeOnTheScreen();
    expect(device.haptics.playedFeedback).toEqual(['error']);
  });
});

describe('the fair', () => {
  test('shows its live count in the header', async () => {
    await renderReception();

    expect(await screen.findByText('General fair · 412 of 630 checked in')).toBeOnTheScreen();
  });

  test('receives the scans once it is selected', async () => {
    const engineerFair = { ...FAIR, id: 'fair-2', format: 'engineer', isCurrent: false };
    const { network, showCode } = await renderReception({
      'GET /fairs': { items: [FAIR, engineerFair] },
      'POST /fairs/fair-2/check-ins': OK_OUTCOME,
    });

    await pressButton(/^Switch fair/);
    fireEvent.press(screen.getByText(/^Engineer fair/));
    await showCode();
    await findResult('OK');

    expect(network.getRequests('POST /fairs/fair-2/check-ins')).toHaveLength(1);
  });

  test('causes a warning when it is on another date', async () => {
    await renderReception({ 'GET /fairs': { items: [{ ...FAIR, date: '2027-02-06' }] } });

    expect(await screen.findByText(/set to the fair on Sat, Feb 6/)).toBeOnTheScreen();
  });
});
