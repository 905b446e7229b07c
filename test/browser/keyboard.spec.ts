import { expect, test } from './support/fixtures';

const MAX_TAB_PRESS_COUNT = 60;

/** Reaches each named control with the Tab key alone, and presses Enter on it. */
async function activateByKeyboard(page, ...names) {
  for (const name of names) {
    await focusByKeyboard(page, name);
    await page.keyboard.press('Enter');
  }
}

async function focusByKeyboard(page, name) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    await page.keyboard.press('Tab');
    if ((await page.evaluate(() => document.activeElement.ariaLabel)) === name) return;
  }
  throw new Error(`No control named "${name}" within ${MAX_TAB_PRESS_COUNT} Tab presses`);
}

test('onboarding and day 1 work by keyboard', async ({ app, page }) => {
  await app.launchApp();
  await activateByKeyboard(
    page,
    'Continue',
    'Continue',
    'Continue',
    'Rest',
    'Continue',
    'Continue',
  );
  await activateByKeyboard(page, 'Begin the reset', 'Start today', 'Open day 1');
  await activateByKeyboard(page, 'List technology', 'Reddit', 'Done', 'Mark done');

  await expect(app.getText('Today’s task | done')).toBeVisible();
});

test('sorting works by keyboard', async ({ app, page }) => {
  await app.launchApp({ day: 2 });
  await activateByKeyboard(page, 'Program', 'Day 2, available', 'Sort your list');
  await activateByKeyboard(page, 'Craft', 'Restrict', 'Laptop only', 'Save and next');

  await expect(app.getText('2 of 7')).toBeVisible();
});

test('writing and logging work by keyboard', async ({ app, page }) => {
  await app.launchApp({ day: 12 });
  await activateByKeyboard(page, 'Write');
  await page.keyboard.type('No pointer needed.');
  await activateByKeyboard(page, 'Mood 4 of 5, good', 'Save', 'Timer');
  await focusByKeyboard(page, 'Minutes');
  await page.keyboard.type('15');
  await activateByKeyboard(page, 'Save');

  await expect(app.getText('Journal | done')).toBeVisible();
  await expect(app.getText('15 min')).toBeVisible();
});

test('the purchase and Delete all data work by keyboard', async ({ app, page }) => {
  await app.launchApp({ day: 8, isUnlocked: false });
  await activateByKeyboard(
    page,
    'Unlock',
    'Buy',
    'Settings',
    'Delete all data',
    'Delete everything',
  );

  await expect(app.getHeading('A field, rested on purpose')).toBeVisible();
});

test('Escape closes a sheet', async ({ app, page }) => {
  await app.launchApp({ day: 12 });
  await app.pressButtons('Settings', 'Reset program');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});
