import { expect, test } from './support/fixtures';
import { EMPTY_APP, NEARLY_FULL_DAY } from './support/launchOptions';

test.describe('the solitude timer', () => {
  test('survives a killed app', async ({ app, page }) => {
    await app.launchApp(EMPTY_APP);
    await app.pressButtons('Timer', 'Start');
    await page.clock.fastForward('45:10');
    await page.reload();
    await app.pressButtons('Timer', 'Stop');

    await expect(app.getText('45 min today')).toBeVisible();
  });

  test('saves nothing under a minute, and says so', async ({ app }) => {
    await app.launchApp(EMPTY_APP);
    await app.pressButtons('Timer', 'Start', 'Stop');

    await expect(app.getText('under a minute, so nothing was saved')).toBeVisible();
  });

  test('offers 720 minutes for correction after 13 hours', async ({ app, page }) => {
    await app.launchApp({ ...EMPTY_APP, now: '2027-03-12T10:00:00Z' });
    await app.pressButtons('Timer', 'Start');
    await page.clock.fastForward('13:00:00');
    await expect(app.getControl('textbox', 'Timer minutes')).toHaveValue('720');

    await app.fillField('Timer minutes', '50');
    await app.pressButtons('Save timer session');

    await expect(app.getText('50 min today')).toBeVisible();
  });

  test('offers the remainder when the day would pass 1,440 minutes', async ({ app, page }) => {
    await app.launchApp(NEARLY_FULL_DAY);
    await app.pressButtons('Timer', 'Start');
    await page.clock.fastForward('01:00:00');
    await app.pressButtons('Stop', 'Save timer session');

    await expect(app.getText('24 h today')).toBeVisible();
  });
});

test('a past session can be corrected', async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.pressButtons('Timer', 'Past sessions', '27 min, Thu 11 Mar');
  await app.saveMinutes(' 030 ');

  await expect(app.getControl('button', '30 min, Thu 11 Mar')).toBeVisible();
});

test('a double tap on Save logs once', async ({ app, page }) => {
  await app.launchApp({ day: 1 });
  await app.pressButtons('Log activity');
  await app.selectRadios('Reading');
  await app.fillField('Minutes', '20');
  await app.getControl('button', 'Save').evaluate((button) => {
    button.click();
    button.click();
  });

  await app.openTab('Offline Life');
  await app.pressButtons('History');
  await expect(page.getByRole('button', { name: 'Reading' })).toHaveCount(1);
});

test('an activity log can be deleted', async ({ app }) => {
  await app.launchApp({ day: 2 });
  await app.openTab('Offline Life');
  await app.pressButtons('History', /^Reading/, 'Delete log', 'Delete');

  await expect(app.getText('Nothing logged yet.')).toBeVisible();
});

test('an activity with logs is archived, and its logs keep its name', async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.openTab('Offline Life');
  await app.pressButtons(/^Sketching/, 'Delete activity', 'Archive');

  await expect(app.getHeading('Offline Life')).toBeVisible();
  await expect(app.getControl('button', /^Sketching/)).toBeHidden();
  await app.pressButtons('History');
  await expect(app.getControl('button', 'Sketching | 1 h, Sat 6 Mar')).toBeVisible();
});

test('logging an activity without a value offers to link one', async ({ app }) => {
  await app.launchApp(EMPTY_APP);
  await app.pressButtons('Log activity', 'Add an activity', 'Board games');
  await app.selectRadios('Family');
  await app.saveMinutes('40');
  await app.openTab('Insights');

  await expect(app.getBars().filter({ hasText: 'Family' })).toHaveText('Family40 min');
});

test('an untouched solitude form follows the date past midnight', async ({ app }) => {
  await app.launchApp(EMPTY_APP);
  await app.pressButtons('Timer');
  await app.advanceToDate('2027-03-13');

  await expect(app.getControl('textbox', 'Date')).toHaveValue('2027-03-13');
});
