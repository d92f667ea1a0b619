import { expect, type Locator } from '@playwright/test';
import { TestClock } from '../../server/test/testClock.ts';
import type { Phone, PhoneOptions } from './phone.ts';

/** The second rendering of every screen: dark, Japanese and as small as a phone gets. */
export const SMALL_DARK_JAPANESE = {
  language: 'ja',
  colorScheme: 'dark',
  size: 'small',
} as const satisfies PhoneOptions;

/** Saves screenshots/`name`.png once `landmark`, which identifies the state, is visible. */
export async function captureScreen(phone: Phone, name: string, landmark: Locator): Promise<void> {
  await expect(landmark.first()).toBeVisible();
  await phone.page.evaluate(() => {
    // The page's language selects Japanese glyph shapes over Chinese ones.
    document.documentElement.lang = navigator.language;
    return new Promise((resolve) => setTimeout(resolve, 400));
  });
  await phone.page.screenshot({ path: `screenshots/${name}.png` });
}

/** Leaves requests whose path matches `pathPattern` unanswered, for a loading state. */
export async function stallRequests(phone: Phone, pathPattern: RegExp): Promise<void> {
  await phone.page.route(
    ({ pathname }) => pathPattern.test(pathname),
    () => {},
  );
}

/** Answers requests whose path matches `pathPattern` with the server's 500, for an error state. */
export async function failRequests(phone: Phone, pathPattern: RegExp): Promise<void> {
  await phone.page.route(
    ({ pathname }) => pathPattern.test(pathname),
    (route) =>
      route.fulfill({
        status: 500,
        headers: {
          'Access-Control-Allow-Origin': '*',
          'Access-Control-Expose-Headers': 'X-Server-Time',
          'X-Server-Time': new TestClock().now().toISOString(),
        },
        json: { code: 'internal_error', message: 'Internal server error', requestId: '' },
      }),
  );
}

/**
 * Ends `failRequests` and presses Retry until `landmark` is visible. The button may be gone by then,
 * because the app also refetches by itself when its socket opens.
 */
export async function restoreRequests(phone: Phone, landmark: Locator): Promise<void> {
  await phone.page.unrouteAll();
  await expect(async () => {
    await phone
      .getButton('Retry')
      .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
    await expect(landmark).toBeVisible({ timeout: 2000 });
  }).toPass();
}
