import {
  createExitScenario,
  createGiftBrand,
  getRedemptions,
} from '../../server/test/fixtures/gifts.ts';
import { scanExitCode, selectBrands } from '../support/exit.ts';
import { expect, test } from '../support/test.ts';

test('Acceptance check 9: Exit with gifts', async ({ server, openPhone }) => {
  const scenario = await createExitScenario(server, 1100);
  await createGiftBrand(server, 'Nagara Card');
  const seekerPhone = await openPhone({ user: scenario.seeker });
  const staffPhone = await openPhone({ user: scenario.staff });

  await seekerPhone.openTab('Points');
  await expect(seekerPhone.getText('1,100 points').last()).toBeVisible();
  await seekerPhone.pressButton('Choose gifts and leave');
  await expect(seekerPhone.getText('2 gifts')).toBeVisible();
  await selectBrands(seekerPhone, ['Kiso Pay', 'Nagara Card']);
  await seekerPhone.pressButton('Show exit code');

  await scanExitCode(staffPhone, seekerPhone);
  await expect(staffPhone.getText('Haruka Mizuno')).toBeVisible();
  await expect(staffPhone.getText('2 gifts')).toBeVisible();
  await staffPhone.pressButton('Issue');
  await expect(staffPhone.getText('Gifts issued')).toBeVisible();

  const [{ codes }] = await getRedemptions(scenario);
  expect(codes).toHaveLength(2);
  for (const code of codes) await expect(seekerPhone.getText(code)).toBeVisible();
  await seekerPhone.pressButton('Done');
  await expect(seekerPhone.getText('100 points').last()).toBeVisible();
});
