import { expect, type Locator } from '@playwright/test';
import { TestClock } from '../../server/test/testClock.ts';
import { FONT_SCALE, type Phone, type PhoneOptions } from './phone.ts';

const OUTPUT_DIRECTORY = FONT_SCALE === 1 ? 'screenshots' : `screenshots/font-scale-${FONT_SCALE}`;
const MAX_PAGE_COUNT = 5;

/** The second rendering of every screen: dark, Japanese and as small as a phone gets. */
export const SMALL_DARK_JAPANESE = {
  language: 'ja',
  colorScheme: 'dark',
  size: 'small',
} as const satisfies PhoneOptions;

/** Returns the innermost vertically scrollable element in the lower middle of the screen. */
function findScrollView(): Element | null {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.65);
  while (element) {
    const canScroll = /auto|scroll/.test(getComputedStyle(element).overflowY);
    if (canScroll && element.scrollHeight > element.clientHeight) break;
    element = element.parentElement;
  }
  return element;
}

/** Saves the content below the first screenful as `name`.2.png and so on, and scrolls back. */
async function captureRemainingPages({ page }: Phone, name: string): Promise<void> {
  const scrollView = (await page.evaluateHandle(findScrollView)).asElement();
  if (!scrollView) return;
  const initialOffset = await scrollView.evaluate(({ scrollTop }) => scrollTop);
  for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    const hasScrolled = await scrollView.evaluate((element) => {
      const { scrollTop, clientHeight } = element;
      element.scrollTop += clientHeight * 0.85;
      return element.scrollTop > scrollTop;
    });
    if (!hasScrolled) break;
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${pageNumber}.png` });
  }
  await scrollView.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
}

/** Saves `name`.png in `OUTPUT_DIRECTORY` once `landmark`, which identifies the state, is visible. */
export async function captureScreen(phone: Phone, name: string, landmark: Locator): Promise<void> {
  await expect(landmark.first()).toBeVisible();
  await phone.page.evaluate(() => {
    // The page's language selects Japanese glyph shapes over Chinese ones.
    document.documentElement.lang = navigator.language;
    return new Promise((resolve) => setTimeout(resolve, 400));
  });
  await phone.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  if (FONT_SCALE > 1) await captureRemainingPages(phone, name);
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
