import { expect } from 'vitest';
import { test } from '../../../test/test.ts';

test("serves the organizer's contact and links without a session", async ({ server }) => {
  expect((await server.api.get('/organizer')).body).toEqual({
    name: server.config.ORGANIZER_NAME,
    email: server.config.ORGANIZER_EMAIL,
    termsUrl: server.config.TERMS_URL,
    privacyUrl: server.config.PRIVACY_URL,
  });
});
