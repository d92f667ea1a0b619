import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/actions';
import { buildExhibit } from '../../../test/exhibitSamples';
import { createErrorResponse } from '../../../test/fakeNetwork';
import { renderApp } from '../../../test/renderApp';
import { FAIR, SEEKER } from '../../../test/samples';
import { invalidateByEvents } from '../../api/queryClient';

const KISOGAWA = buildExhibit('A-10', {
  company: {
    hqCity: 'Ichinomiya',
    foundedYear: 1952,
    localEmployeePercent: 94,
    hasNoRelocation: true,
    hasReturnSupport: true,
  },
  jobPostings: [
    { title: 'Inspector', jobType: 'quality_control', salaryMin: 3_800_000, salaryMax: null },
    { title: 'Clerk', jobType: 'accounting', salaryMin: null, salaryMax: 4_000_000 },
    { title: 'Driver', jobType: 'logistics', salaryMin: null, salaryMax: null },
    {},
  ],
});
const NAGARA = buildExhibit('A-2', {
  company: { name: 'Nagara Systems', nameKana: 'ナガラシステムズ', industry: 'it_services' },
  publishedAt: '2027-01-22T00:00:00Z',
  isMet: true,
});

const LIST_ROUTE = 'GET /fairs/fair-1/exhibits';
const SAVE_ROUTE = 'PUT /me/saved-companies/company-A-10';
const REMOVE_ROUTE = 'DELETE /me/saved-companies/company-A-10';
const SAVED_WITH_NOTE = [{ companyId: 'company-A-10', note: 'Ask about shifts' }];

async function openExhibitors({ fair, exhibits = [KISOGAWA, NAGARA], saved = [], routes } = {}) {
  const app = await renderApp({
    user: SEEKER,
    routes: {
      'GET /fairs': { items: [{ ...FAIR, ...fair }] },
      [LIST_ROUTE]: { items: exhibits },
      'GET /me/saved-companies': { items: saved },
      ...routes,
    },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Exhibitors' }));
  return app;
}

async function openCompany(options) {
  const app = await openExhibitors(options);
  fireEvent.press(await screen.findByText('Manufacturing · 320 people'));
  await screen.findByText('Local roots');
  return app;
}

async function typeNote(text) {
  await pressButton(/Add a private note/);
  await enterText('Your private note', text);
}

function findHeart() {
  return screen.findByRole('switch', { name: 'Save Kisogawa Precision' });
}

test("shows a company's two strongest roots, its match and its salary range", async () => {
  await openExhibitors();

  const card = await screen.findByRole('button', { name: /Kisogawa Precision/ });

  expect(card).toHaveTextContent(/Aichi since 1952No relocationMatch4 jobs · ¥3.8M–6.2M/);
});

test('marks only the exhibit of the last three days as new', async () => {
  await openExhibitors();

  expect(await screen.findByRole('button', { name: /New/ })).toHaveTextContent(/Nagara Systems/);
});

test('tells that exhibitors appear later before the publishing window', async () => {
  await openExhibitors({ exhibits: [], fair: { exhibitorPublishFrom: '2027-01-24' } });

  const message = 'Exhibitors will appear about two weeks before the fair.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('tells that none is published yet from the first day of the window', async () => {
  await openExhibitors({ exhibits: [], fair: { exhibitorPublishFrom: '2027-01-23' } });

  expect(await screen.findByText('None published yet')).toBeOnTheScreen();
});

test('offers all companies when nothing matches the search', async () => {
  await openExhibitors();
  await enterText('Search by name', 'xyz');
  await screen.findByText('Nothing matches');

  await pressButton('Show all companies');

  expect(await screen.findByText('Nagara Systems')).toBeOnTheScreen();
});

test('counts the results of a facet value under the other filters', async () => {
  await openExhibitors();
  await screen.findByLabelText('Search by name');
  await pressButton('Filters');
  fireEvent.press(await screen.findByText('Hiring for your desired jobs and areas'));

  fireEvent.press(screen.getAllByRole('button', { name: 'Industry' }).at(-1));

  expect(await screen.findByRole('checkbox', { name: /IT services/ })).toHaveTextContent(/0$/);
  expect(screen.getByRole('checkbox', { name: /Manufacturing/ })).toHaveTextContent(/1$/);
});

test('shows the saved booths in booth order on the fair day, with the met ones ticked', async () => {
  await openExhibitors({ saved: [...SAVED_WITH_NOTE, { companyId: 'company-A-2', note: null }] });
  await screen.findByLabelText('Search by name');

  const visits = await screen.findAllByLabelText(/^Booth/);

  expect(visits.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Booth A-2, Nagara Systems, Met',
    'Booth A-10, Kisogawa Precision, Not met yet',
  ]);
});

test('fills the heart before the server answers, and reverts it on a failure', async () => {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  await openExhibitors({ routes: { [SAVE_ROUTE]: () => response } });

  fireEvent.press(await findHeart());
  await waitFor(async () => expect(await findHeart()).toBeChecked());
  await act(async () => respond(createErrorResponse(500, 'internal_error')));

  expect(await screen.findByText(/Your saved list wasn't changed/)).toBeOnTheScreen();
  await waitFor(async () => expect(await findHeart()).not.toBeChecked());
});

test('removes a company with a note only after a confirmation', async () => {
  const { network } = await openExhibitors({
    saved: SAVED_WITH_NOTE,
    routes: { [REMOVE_ROUTE]: null },
  });
  await screen.findByLabelText('Search by name');
  await screen.findByText('Ask about shifts');

  fireEvent.press(await findHeart());
  await screen.findByText('Remove from saved?');
  expect(network.getRequests(REMOVE_ROUTE)).toHaveLength(0);
  await pressButton('Remove');

  await waitFor(() => expect(network.getRequests(REMOVE_ROUTE)).toHaveLength(1));
});

test.each(['¥4.4M–6.2M a year', 'From ¥3.8M a year', 'Up to ¥4.0M a year', 'Salary on request'])(
  'words a salary as "%s"',
  async (salary) => {
    await openCompany();

    expect(screen.getByText(salary)).toBeOnTheScreen();
  },
);

test('says why a posting matches', async () => {
  await openCompany();

  expect(
    screen.getByText('Your profile asks for Mechanical engineering in Aichi.'),
  ).toBeOnTheScreen();
});

test('keeps a note whose save failed', async () => {
  await openCompany({ routes: { [SAVE_ROUTE]: createErrorResponse(503, 'service_unavailable') } });
  await typeNote('Ask about shifts');

  await pressButton('Save note');

  expect(await screen.findByText(/The service is busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your private note')).toHaveDisplayValue('Ask about shifts');
});

test('does not offer to save a note over the limit', async () => {
  await openCompany();

  await typeNote('あ'.repeat(501));

  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

test.each(['Back', 'Cancel'])('asks before %s discards a typed note', async (buttonName) => {
  await openCompany();
  await typeNote('Ask about shifts');

  await pressButton(buttonName);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('replaces the open detail of a company that is withdrawn', async () => {
  const { network, services } = await openCompany();
  network.routes[LIST_ROUTE] = { items: [NAGARA] };

  await act(() => invalidateByEvents(services.queryClient, ['exhibits.changed']));

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

describe('while the saved companies fail to load', () => {
  const routes = {
    'GET /me/saved-companies': createErrorResponse(500, 'internal_error'),
    [SAVE_ROUTE]: null,
  };

  test('shows the stored note after a retry', async () => {
    const { network } = await openCompany({ routes });
    await screen.findByText(/It didn't load/);
    network.routes['GET /me/saved-companies'] = { items: SAVED_WITH_NOTE };

    await pressButton(/It didn't load/);

    expect(await screen.findByRole('button', { name: /Ask about shifts/ })).toBeOnTheScreen();
  });

  test('offers no empty note editor, even after the company is saved', async () => {
    const { network, services } = await openCompany({ routes });

    fireEvent.press(await findHeart());
    await waitFor(() => expect(network.getRequests(SAVE_ROUTE)).toHaveLength(1));
    await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));

    expect(await screen.findByText(/It didn't load/)).toBeOnTheScreen();
    expect(screen.queryByText('Add a private note')).toBeNull();
  });
});

test('omits a cached fair whose date has passed', async () => {
  await openExhibitors({ fair: { date: '2027-01-22' } });

  expect(await screen.findByText('No upcoming fairs')).toBeOnTheScreen();
});

test('does not request a fresh list again on the way back from a company', async () => {
  const { network } = await openCompany();
  const requestCount = network.getRequests(LIST_ROUTE).length;

  await pressButton('Back');
  await screen.findByLabelText('Search by name');

  expect(network.getRequests(LIST_ROUTE)).toHaveLength(requestCount);
});
