import { test as baseTest, expect } from '@playwright/test';
import { createDevApp } from '../../server/dev/devApp.ts';
import { startTestServer, type TestServer } from '../../server/test/testServer.ts';
import { Phone, type PhoneOptions } from './phone.ts';

interface Fixtures {
  /** The real server on an empty database. Build data with the fixtures in server/test. */
  server: TestServer;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  async server({ baseURL }, provide) {
    const server = await startTestServer({
      createHttpApp: createDevApp,
      environment: { PASSKEY_ORIGIN: String(baseURL) },
    });
    await provide(server);
    await server.close();
  },

  async openPhone({ browser, server }, provide) {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await Phone.open(browser, server.url, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(
      phones.flatMap(({ pageErrors }) => pageErrors),
      'Uncaught errors',
    ).toEqual([]);
  },
});

export { expect };
