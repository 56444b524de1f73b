import { seedOnce } from '../../dev/seed/seedOnce';
import { expect, test } from '../support/browserTest';

test('on a wide window, the dev panel signs in as each of the seven roles', async ({ phoneOf }) => {
  await seedOnce();
  const { page } = await phoneOf(null, { viewport: { width: 1280, height: 900 } });
  const app = page.frameLocator('iframe');
  for (const [role, onHome] of [
    ['Party seeker', 'Public Events'],
    ['Professional planner', 'For Eastside Makers'],
    ['Performer', 'Music during dinner'],
    ['Vendor', 'Native flowers for twenty tables'],
    ['Venue provider', 'Seated dinner for 180'],
    ['Influencer', 'Help us sell the last tables'],
    ['Event owner', 'Housewarming'],
  ]) {
    await page.getByRole('button', { name: role }).click();
    await expect(app.getByText(onHome).first()).toBeVisible();
  }
  await page.getByRole('button', { name: 'Run the schedule' }).click();
  await expect(page.getByRole('status')).toHaveText('The schedule has run.');
  await expect(page.getByText(/^Receipt for/).first()).toBeVisible();
  if (process.env.SCREENSHOTS) await page.screenshot({ path: 'screenshots/dev-panel.png' });
});
