import { getDateOfDay } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { EMPTY_APP, NEARLY_FULL_DAY, NO_PROGRAM, WIDE_VIEWPORT } from './support/launchOptions';

test('check 1: onboarding ends on Today, and its values appear in Settings', async ({ app }) => {
  await app.launchApp();
  await app.completeOnboarding('Family', 'Rest', 'Craft');

  await expect(app.getControl('button', 'Begin the reset')).toBeVisible();
  await app.pressButtons('Settings');
  await expect(app.getText(/^(Family|Rest|Craft)$/)).toHaveText(['Family', 'Rest', 'Craft']);
});

test('check 2: a sixth value is refused with a notice', async ({ app }) => {
  await app.launchApp();
  await app.skipIntro();
  await app.toggleCheckboxes('Family', 'Rest', 'Craft', 'Play', 'Focus', 'Nature');

  await expect(app.getAlerts()).toContainText('The limit is 5');
  await expect(app.getControl('checkbox', 'Nature')).not.toBeChecked();
});

test('check 3: a program started 4 days ago is on day 5, in Quiet', async ({ app }) => {
  await app.launchApp(NO_PROGRAM);
  await app.pressButtons('Begin the reset', 'Start today');
  await app.advanceToDate(getDateOfDay(5));

  await expect(app.getHeading('Day 5 of 30')).toBeVisible();
  await expect(app.getText('Quiet | Fri 5 Mar')).toBeVisible();
});

test('check 4: a 3-day pause on day 10 resumes on day 10', async ({ app }) => {
  await app.launchApp({ day: 10 });
  await app.pressButtons('Settings', 'Pause program');
  await app.advanceToDate(getDateOfDay(13));
  await app.pressButtons('Resume program', 'Back');

  await expect(app.getText('Quiet | Sat 13 Mar')).toBeVisible();
  await expect(app.getControl('button', 'Open day 10')).toBeVisible();
});

test('check 5: a saved entry is first in Journal, and done on Today', async ({ app, page }) => {
  await app.launchApp(EMPTY_APP);
  await app.writeEntry('A slow morning.');

  await expect(app.getText('Journal | done')).toBeVisible();
  await app.openTab('Journal');
  await expect(page.getByRole('button').first()).toHaveText(/Mood \| Good.*A slow morning\./);
});

test('check 6: 60 minutes on top of 1,400 are refused', async ({ app }) => {
  await app.launchApp(NEARLY_FULL_DAY);
  await app.logSolitude('60');

  await expect(app.getAlerts()).toContainText('at most 1,440 minutes');
  await expect(app.getText('23 h 20 today')).toBeVisible();
});

test('check 7: day 8 opens the Paywall before the unlock', async ({ app }) => {
  await app.launchApp({ day: 2 });
  await app.openTab('Program');
  await app.pressButtons('Day 8, locked');

  await expect(app.getText('$9.99')).toBeVisible();
  await expect(app.getControl('button', 'Buy')).toBeEnabled();
});

test('check 8: Restore opens days 8–30 and Insights', async ({ app, page }) => {
  await app.launchApp({ day: 30, isUnlocked: false, devSettings: { storeAccount: 'restorable' } });
  await app.pressButtons('Unlock', 'Restore');

  await app.openTab('Program');
  await expect(page.getByRole('button', { name: /^Day \d+, (missed|available)$/ })).toHaveCount(23);
  await app.openTab('Insights');
  await expect(app.getControl('radio', 'All time')).toBeVisible();
});

test('check 9: 30 minutes of the suggestion Sketching count under craft', async ({ app }) => {
  await app.launchApp(EMPTY_APP);
  await app.openTab('Offline Life');
  await app.selectRadios('Suggestions');
  await app.pressButtons('Add Sketching');
  await app.logActivity('Sketching', '30');
  await app.openTab('Insights');

  await expect(app.getBars().first()).toHaveText('Craft30 min');
});

test('check 10: the widget shows the quote of Today', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await app.launchApp({ day: 12 });

  const [quote] = (await app.getControl('figure', 'Daily quote').innerText()).split('\n');
  await expect(app.getControl('figure', 'Widget preview')).toHaveText(`${quote}Fallow | day 12`);
});

test('check 11: solitude, the journal and Insights work offline', async ({ app, context }) => {
  await app.launchApp(EMPTY_APP);
  await context.setOffline(true);

  await app.logSolitude('25');
  await app.writeEntry('No signal here.');
  await app.openTab('Insights');

  await expect(app.getControl('img', /^Solitude.*highest 25 min/)).toBeVisible();
  await expect(app.getControl('img', /^Mood.*highest 4 of 5/)).toBeVisible();
});

test('check 12: Delete all data returns to onboarding with empty lists', async ({ app, page }) => {
  await app.launchApp({ day: 12 });
  await app.pressButtons('Settings', 'Delete all data', 'Delete everything');

  await expect(app.getHeading('A field, rested on purpose')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['devSettings']);
  await app.completeOnboarding('Play');
  await app.openTab('Journal');
  await expect(app.getText('Nothing written yet.')).toBeVisible();
  await app.openTab('Offline Life');
  await expect(app.getText('No activities yet.')).toBeVisible();
});
