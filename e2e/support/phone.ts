import { expect, type Browser, type CDPSession, type Locator, type Page } from '@playwright/test';
import jsQr from 'jsqr';
import { PNG } from 'pngjs';

declare const devControls: {
  isOffline: { setValue(value: boolean): void };
  device: { camera: { detectCode(text: string): void; activePreview: { getValue(): unknown } } };
};

export interface PhoneOptions {
  /** Starts signed in with this user's session. */
  user?: { token: string };
  language?: 'en' | 'ja';
  colorScheme?: 'light' | 'dark';
  size?: 'regular' | 'small';
  cameraPermission?: 'undetermined' | 'granted' | 'denied' | 'blocked';
  /** Lets the one-time passkey and notification offers appear. */
  showsOffers?: boolean;
  /** Runs before the app loads, for example to intercept its first requests. */
  beforeLoad?(phone: Phone): Promise<void>;
}

/** The text size setting of every phone. FONT_SCALE=2 is 200%. */
export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

const SCREENS = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

function buildInitialStorage({ user, showsOffers }: PhoneOptions): Record<string, string> {
  return {
    ...(user && { sessionToken: user.token, hasSession: 'true' }),
    ...(!showsOffers && { hasOfferedPasskey: 'true', hasOfferedNotifications: 'true' }),
  };
}

/** The dev entry in a Chromium page of a phone's size, with that phone's safe areas. */
export class Phone {
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    /** A second session would reset this one's safe-area override. */
    readonly devTools: CDPSession,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async open(browser: Browser, apiUrl: string, options: PhoneOptions): Promise<Phone> {
    const {
      language = 'en',
      colorScheme,
      size = 'regular',
      cameraPermission = 'granted',
    } = options;
    const context = await browser.newContext({
      viewport: SCREENS[size].viewport,
      deviceScaleFactor: 2,
      // The dev entry's font scale emulation requires it.
      isMobile: FONT_SCALE !== 1,
      locale: language === 'ja' ? 'ja-JP' : 'en-US',
      // A zone far from Japan exposes any use of the phone's own zone.
      timezoneId: 'America/Los_Angeles',
      colorScheme,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await context.addInitScript((values) => {
      if (sessionStorage.length === 0) Object.assign(sessionStorage, values);
    }, buildInitialStorage(options));

    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    const phone = new Phone(page, devTools);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SCREENS[size].insets });
    await options.beforeLoad?.(phone);
    const query = new URLSearchParams({
      apiUrl,
      menu: 'hidden',
      camera: cameraPermission,
      fontScale: String(FONT_SCALE),
    });
    await phone.page.goto(`/?${query}`);
    return phone;
  }

  /** Locates visible text. Covered screens and inactive tabs stay in the DOM. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(exposedElements)
      .filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** `name` may be a prefix, because a tab's label ends with its badge count. */
  async openTab(name: string | RegExp): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Decodes the QR code from the pixels of a screenshot. */
  async readQrCode(): Promise<{ text: string; version: number }> {
    const image = this.page.getByRole('img', { name: /^QR/ });
    let code: ReturnType<typeof jsQr.default> | undefined;
    await expect(async () => {
      const { data, width, height } = PNG.sync.read(await image.screenshot());
      code = jsQr.default(new Uint8ClampedArray(data), width, height);
      expect(code, 'The screenshot must contain a readable QR code').not.toBeNull();
    }).toPass({ timeout: 20_000 });
    return { text: code?.data ?? '', version: code?.version ?? 0 };
  }

  /** Shows `text` to the camera stand-in of the open scanner. */
  async scanCode(text: string): Promise<void> {
    await this.page.waitForFunction(() => devControls.device.camera.activePreview.getValue());
    await this.page.evaluate((code) => devControls.device.camera.detectCode(code), text);
  }

  /** The setting outlasts `restartApp`. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.waitForFunction(() => 'devControls' in globalThis);
    await this.page.evaluate((value) => devControls.isOffline.setValue(value), isOffline);
  }

  /** Reloads the app with its storage, once the stored query cache contains `cachedText`. */
  async restartApp(cachedText = ''): Promise<void> {
    await this.page.waitForFunction(
      (text) => sessionStorage.getItem('queryCache')?.includes(text),
      cachedText,
    );
    await this.page.reload();
  }
}
