import { expect, test } from './support/fixtures';
import { EMPTY_APP, NEARLY_FULL_DAY } from './support/launchOptions';

test.describe('the solitude timer', () => {
  test('survives a killed app', async ({ app, page }) => {
    await app.launch(EMPTY_APP);
    await app.tap('Timer', 'Start');
    await page.clock.fastForward('45:10');
    await page.reload();
    await app.tap('Timer', 'Stop');

    await expect(app.getText('45 min today')).toBeVisible();
  });

  test('saves nothing under a minute, and says so', async ({ app }) => {
    await app.launch(EMPTY_APP);
    await app.tap('Timer', 'Start', 'Stop');

    await expect(app.getText('under a minute, so nothing was saved')).toBeVisible();
  });

  test('offers 720 minutes for correction after 13 hours', async ({ app, page }) => {
    await app.launch({ ...EMPTY_APP, now: '2027-03-12T10:00:00Z' });
    await app.tap('Timer', 'Start');
    await page.clock.fastForward('13:00:00');
    await expect(app.getControl('textbox', 'Timer minutes')).toHaveValue('720');

    await app.fill('Timer minutes', '50');
    await app.tap('Save timer session');

    await expect(app.getText('50 min today')).toBeVisible();
  });

  test('offers the remainder when the day would pass 1,440 minutes', async ({ app, page }) => {
    await app.launch(NEARLY_FULL_DAY);
    await app.tap('Timer', 'Start');
    await page.clock.fastForward('01:00:00');
    await app.tap('Stop', 'Save timer session');

    await expect(app.getText('24 h today')).toBeVisible();
  });
});

test('a past session can be corrected', async ({ app }) => {
  await app.launch({ day: 12 });
  await app.tap('Timer', 'Past sessions', '27 min, Thu 11 Mar');
  await app.saveMinutes(' 030 ');

  await expect(app.getControl('button', '30 min, Thu 11 Mar')).toBeVisible();
});

test('a double tap on Save logs once', async ({ app, page }) => {
  await app.launch({ day: 1 });
  await app.tap('Log activity');
  await app.choose('Reading');
  await app.fill('Minutes', '20');
  await app.getControl('button', 'Save').evaluate((button) => {
    button.click();
    button.click();
  });

  await app.openTab('Offline Life');
  await app.tap('History');
  await expect(page.getByRole('button', { name: 'Reading' })).toHaveCount(1);
});

test('an activity log can be deleted', async ({ app }) => {
  await app.launch({ day: 2 });
  await app.openTab('Offline Life');
  await app.tap('History', /^Reading/, 'Delete log', 'Delete');

  await expect(app.getText('Nothing logged yet.')).toBeVisible();
});

test('an activity with logs is archived, and its logs keep its name', async ({ app }) => {
  await app.launch({ day: 12 });
  await app.openTab('Offline Life');
  await app.tap(/^Sketching/, 'Delete activity', 'Archive');

  await expect(app.getHeading('Offline Life')).toBeVisible();
  await expect(app.getControl('button', /^Sketching/)).toBeHidden();
  await app.tap('History');
  await expect(app.getControl('button', 'Sketching | 1 h, Sat 6 Mar')).toBeVisible();
});
