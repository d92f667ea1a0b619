import type { Route } from '@playwright/test';
import { createExitScenario, requestExitToken } from '../../server/test/fixtures/gifts.ts';
import { createBooth, createInterview } from '../../server/test/fixtures/interviews.ts';
import { createCheckedInReservation } from '../../server/test/fixtures/fairs.ts';
import { createSeeker, createStaff } from '../../server/test/fixtures/users.ts';
import type { TestServer } from '../../server/test/testServer.ts';
import { selectBrands } from '../support/exit.ts';
import type { Phone, PhoneOptions } from '../support/phone.ts';
import { expect, test } from '../support/test.ts';

/** Adds each API request to `heldRoutes` unanswered, except /me, which selects the screens. */
async function holdRequests(phone: Phone, server: TestServer, heldRoutes: Route[]): Promise<void> {
  await phone.page.route(
    ({ origin, pathname }) => origin === server.url && pathname !== '/me',
    (route) => void heldRoutes.push(route),
  );
}

/** Answers the requests sent so far. A request that depends on one of them stays unanswered. */
async function releaseRequests(
  phone: Phone,
  server: TestServer,
  heldRoutes: Route[],
): Promise<void> {
  // Requests are intercepted in order, so this one marks the end of those sent so far.
  const markerUrl = `${server.url}/health?marker`;
  await phone.page.evaluate((url) => void fetch(url), markerUrl);
  await expect.poll(() => heldRoutes.map((route) => route.request().url())).toContain(markerUrl);
  await Promise.all(heldRoutes.map((route) => route.continue()));
}

/** Creates a seeker who has saved and met the recruiter's company at today's fair. */
async function createUsers(server: TestServer) {
  const { fair, company, exhibit, recruiter } = await createBooth(server);
  const seeker = await createSeeker(server);
  await createCheckedInReservation(server, seeker, fair);
  await createInterview(server, seeker, exhibit);
  await seeker.api.put(`/me/saved-companies/${company.id}`, {});
  return { seeker, recruiter, staff: await createStaff(server) };
}

// Each text needs the last response of its screen.
const TABS = [
  { role: 'seeker', tab: 'Home', text: '1 of 1 met' },
  { role: 'seeker', tab: 'Exhibitors', text: 'Kisogawa Precision' },
  { role: 'seeker', tab: 'Messages', text: 'Kisogawa Precision' },
  { role: 'seeker', tab: 'Points', text: '100 more for your next gift' },
  { role: 'staff', tab: 'Reception', text: /1 of 1 checked in/ },
  { role: 'staff', tab: 'Attendees', text: 'Haruka Mizuno' },
  { role: 'staff', tab: 'Gifts', text: 'Exits recorded' },
  { role: 'recruiter', tab: 'Candidates', text: 'Haruka Mizuno' },
  { role: 'recruiter', tab: 'Messages', text: 'Haruka Mizuno' },
] as const;

type OpenPhone = (options: PhoneOptions) => Promise<Phone>;

/** Starts the app with an empty cache, opens `tab` and answers only the requests sent by then. */
async function openUncachedTab(
  server: TestServer,
  openPhone: OpenPhone,
  user: { token: string },
  tab: string,
): Promise<Phone> {
  const heldRoutes: Route[] = [];
  const phone = await openPhone({
    user,
    beforeLoad: (newPhone) => holdRequests(newPhone, server, heldRoutes),
  });
  await phone.openTab(tab);
  await releaseRequests(phone, server, heldRoutes);
  return phone;
}

/** Presses `button` and answers only the requests that the press sends. */
async function pressWithOneRoundTrip(phone: Phone, server: TestServer, button: string) {
  const heldRoutes: Route[] = [];
  await phone.getButton(button).waitFor();
  await holdRequests(phone, server, heldRoutes);
  await phone.pressButton(button);
  await releaseRequests(phone, server, heldRoutes);
}

for (const { role, tab, text } of TABS) {
  test(`the ${role}'s ${tab} tab loads in one round trip`, async ({ server, openPhone }) => {
    const users = await createUsers(server);

    const phone = await openUncachedTab(server, openPhone, users[role], tab);

    await expect(phone.getText(text).first()).toBeVisible();
  });
}

test('the booth code loads in one round trip', async ({ server, openPhone }) => {
  const { recruiter } = await createBooth(server);

  const phone = await openUncachedTab(server, openPhone, recruiter, 'Booth code');

  expect((await phone.readQrCode()).version).toBe(3);
});

test('the exit code without a gift loads in one round trip', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: (await createExitScenario(server, 300)).seeker });
  await phone.openTab('Points');

  await pressWithOneRoundTrip(phone, server, 'Leave the fair');

  expect((await phone.readQrCode()).version).toBe(3);
});

test('the exit code of a new choice loads in one round trip', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: (await createExitScenario(server, 500)).seeker });
  await phone.openTab('Points');
  await phone.pressButton('Choose gifts and leave');
  await selectBrands(phone, ['Kiso Pay']);

  await pressWithOneRoundTrip(phone, server, 'Show exit code');

  expect((await phone.readQrCode()).version).toBe(3);
});

test('the exit code of an earlier choice loads in one round trip', async ({
  server,
  openPhone,
}) => {
  const scenario = await createExitScenario(server, 500);
  await requestExitToken(scenario);
  const phone = await openPhone({ user: scenario.seeker });
  await phone.openTab('Points');

  await pressWithOneRoundTrip(phone, server, 'Choose gifts and leave');

  expect((await phone.readQrCode()).version).toBe(3);
});
