import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/launchOptions';

test.use({ viewport: WIDE_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.pressButtons('Settings');
});

test('the chosen appearance overrides the system after a reload', async ({ app, page }) => {
  await app.selectRadios('Dark');
  await page.reload();

  await expect(app.getHeading('Day 12 of 30')).toHaveCSS('color', 'rgb(210, 203, 255)');
});

test('the reminder is scheduled at the chosen time', async ({ app }) => {
  await app.toggleReminder();
  await app.fillField('Reminder time', '07:30');

  await expect(app.getText('Scheduled reminder: 07:30')).toBeVisible();
});

test('a withdrawn permission turns the reminder off and shows the link', async ({ app }) => {
  await app.toggleReminder();
  await expect(app.getText('Scheduled reminder: 21:00')).toBeVisible();

  await app.selectRadios('Denied');

  await expect(app.getControl('switch', 'Daily reminder')).not.toBeChecked();
  await expect(app.getControl('button', 'Open system settings')).toBeVisible();
});

test('a renamed and then removed value stays on its records as a past value', async ({ app }) => {
  await app.pressButtons('Edit values', 'Continue');
  await app.fillField('Value 1', 'Home');
  await app.pressButtons('Save', 'Edit values');
  await app.toggleCheckboxes('Home');
  await app.pressButtons('Continue', 'Save', 'Back', 'My rules');

  await expect(app.getControl('button', /^WhatsApp/)).toContainText('Home (past value)');
  await app.pressButtons('Back');
  await app.openTab('Insights');
  await expect(app.getBars().last()).toHaveText('Home (past value)1 h 45');
});

test('a reset ends the program and keeps the journal', async ({ app }) => {
  await app.pressButtons('Reset program', 'Reset', 'Back');

  await expect(app.getControl('button', 'Begin the reset')).toBeVisible();
  await app.openTab('Journal');
  await expect(app.getText('10 entries')).toBeVisible();
});

test('Delete all data clears the reminder and the widget', async ({ app }) => {
  await app.toggleReminder();
  await app.pressButtons('Delete all data', 'Delete everything');

  await expect(app.getText('Widget | empty')).toBeVisible();
  await expect(app.getText('Scheduled reminder: none')).toBeVisible();
});
