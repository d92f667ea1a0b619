import { createExhibitor } from '../../server/test/fixtures/conversations.ts';
import { createSeeker } from '../../server/test/fixtures/users.ts';
import { getBubbles, sendMessage } from '../support/chat.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 10: Pre-fair chat', async ({ server, openPhone }) => {
  const { company, recruiter } = await createExhibitor(server, 7);
  const recruiterPhone = await openPhone({ user: recruiter });
  await recruiterPhone.openTab('Messages');
  await expect(recruiterPhone.getText('No conversations yet.')).toBeVisible();
  const seekerPhone = await openPhone({ user: await createSeeker(server) });

  await seekerPhone.openTab('Exhibitors');
  await seekerPhone.getText(company.name).click();
  await seekerPhone.pressButton('Want to hear more');
  await expect(seekerPhone.getText("The company won't see your profile")).toBeVisible();
  await sendMessage(seekerPhone, 'Hello');

  await recruiterPhone.pressButton(/^Candidate .*1 unread.*Hello/);
  await expect(getBubbles(recruiterPhone)).toContainText(['Hello']);
  await expect(seekerPhone.getText('Read · 11:00')).toBeVisible();
  await sendMessage(recruiterPhone, 'Welcome');
  await expect(getBubbles(seekerPhone)).toContainText(['Welcome', 'Hello']);
});
