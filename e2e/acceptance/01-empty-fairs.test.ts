import { createSeeker } from '../../server/test/fixtures/users.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 1: Empty fairs', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createSeeker(server) });

  await expect(phone.getText('No fairs are scheduled yet.')).toBeVisible();
});
