import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/launchOptions';

test.use({ viewport: WIDE_VIEWPORT });

test('a loaded sample and a moved date survive a reload', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButtons('Sample at day 12', '+1 day');
  await page.reload();

  await expect(app.getHeading('Day 13 of 30')).toBeVisible();
});

test('the voice shortcut opens Today and keeps a draft', async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.openTab('Journal');
  await app.pressButtons('Write');
  await app.fillField('Your entry', 'Half a thought');
  await app.pressButtons('Run the voice shortcut');

  await expect(app.getText('Journal | draft kept')).toBeVisible();
});

test('the voice shortcut asks before it closes an unsaved form', async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.pressButtons('Log activity');
  await app.fillField('Minutes', '20');
  await app.pressButtons('Run the voice shortcut', 'Discard');

  await expect(app.getHeading('Day 12 of 30')).toBeVisible();
});
