import { expect, test } from './support/fixtures';

test.describe('quick listing', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ day: 1 });
    await app.pressButtons('Open day 1', 'List technology');
  });

  test('takes one name after another without leaving the field', async ({ app }) => {
    await app
      .getControl('textbox', /^Type a name/)
      .pressSequentially('Chess\nRadio\n', { delay: 20 });

    await expect(app.getControl('group', 'Your own').getByRole('checkbox')).toHaveText([
      /Chess$/,
      /Radio$/,
    ]);
  });

  test('refuses a duplicate in any case, and keeps what was typed', async ({ app }) => {
    await app.fillField(/^Type a name/, ' whatsapp ');
    await app.pressButtons('Add');

    await expect(app.getAlerts()).toContainText('WhatsApp is already on your list.');
    await expect(app.getControl('textbox', /^Type a name/)).toHaveValue(' whatsapp ');
  });
});

test.describe('with a sorted inventory', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ day: 12 });
    await app.pressButtons('My rules');
  });

  test('the essentials filter shows only the items to keep', async ({ app, page }) => {
    await app.pressButtons('Inventory');
    await app.selectRadios('Essentials');

    await expect(page.getByRole('group').getByRole('button')).toHaveText([/^Maps/]);
  });

  test('a restriction needs a rule', async ({ app }) => {
    await app.pressButtons(/^Maps/);
    await app.selectRadios('Restrict');
    await app.pressButtons('Save');

    await expect(app.getAlerts()).toContainText('Write a rule');
  });

  test('Back asks before it discards an edit', async ({ app }) => {
    await app.pressButtons(/^Slack/);
    await app.fillField('Your rule', 'Mornings only');
    await app.pressButtons('Back', 'Keep editing');

    await expect(app.getControl('textbox', 'Your rule')).toHaveValue('Mornings only');
  });

  test('slips keep the name of a deleted item', async ({ app }) => {
    await app.pressButtons(/^YouTube/, 'Delete item', 'Delete', 'Past slips');

    await expect(app.getControl('button', 'YouTube | Tiredness, Thu 11 Mar')).toBeVisible();
  });

  test('a slip can be corrected', async ({ app }) => {
    await app.pressButtons('Past slips', /Thu 11 Mar$/);
    await app.selectRadios('News', 'Boredom');
    await app.pressButtons('Save');

    await expect(app.getControl('button', 'News | Boredom, Thu 11 Mar')).toBeVisible();
  });
});

test('an item left for later stays open after day 30, with its answer', async ({ app }) => {
  await app.launchApp({ day: 28 });
  await app.pressButtons('Open day 28', 'Reintroduce');
  await app.selectRadios('A little');
  await app.pressButtons('Later', 'Back', 'Back');
  await app.advanceToDate('2027-04-05');
  await app.pressButtons('Decide');

  await expect(app.getHeading('YouTube')).toBeVisible();
  await expect(app.getControl('radio', 'A little')).toBeChecked();
});

test('a second program sorts the old inventory again', async ({ app }) => {
  await app.launchApp({ day: 31 });
  await app.pressButtons('Begin again', 'Start today');
  await app.openTab('Program');
  await app.pressButtons('Inventory', 'Sort 7 items');

  await expect(app.getText('Last time, you chose to restrict it.')).toBeVisible();
});

test('cancelling a scheduled second program brings back What you keep', async ({ app }) => {
  await app.launchApp({ day: 31 });
  await app.pressButtons('Begin again', 'Start on that day');

  await app.pressButtons('Settings', 'Reset program', 'Reset', 'Back');

  await expect(app.getControl('group', 'Under a rule')).toContainText('Drawing lessons');
});

test('a typed item can be sorted as a device', async ({ app }) => {
  await app.launchApp({ day: 4, records: { items: [] } });
  await app.pressButtons('Inventory', 'Add items');
  await app.fillField(/^Type a name/, 'E-reader');
  await app.pressButtons('Done', 'Sort 1 item');
  await app.selectRadios('Device', 'None of them', 'Remove');
  await app.pressButtons('Save and next', 'Done', 'Checklist');

  await expect(app.getControl('checkbox', 'Put away E-reader')).toBeVisible();
});
