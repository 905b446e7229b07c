import { expect, test } from './support/fixtures';

test.describe('quick listing', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ day: 1 });
    await app.tap('Open day 1', 'List technology');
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
    await app.fill(/^Type a name/, ' whatsapp ');
    await app.tap('Add');

    await expect(app.getAlerts()).toContainText('WhatsApp is already on your list.');
    await expect(app.getControl('textbox', /^Type a name/)).toHaveValue(' whatsapp ');
  });
});

test.describe('with a sorted inventory', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ day: 12 });
    await app.tap('My rules');
  });

  test('the essentials filter shows only the items to keep', async ({ app, page }) => {
    await app.tap('Inventory');
    await app.choose('Essentials');

    await expect(page.getByRole('group').getByRole('button')).toHaveText([/^Maps/]);
  });

  test('a restriction needs a rule', async ({ app }) => {
    await app.tap(/^Maps/);
    await app.choose('Restrict');
    await app.tap('Save');

    await expect(app.getAlerts()).toContainText('Write a rule');
  });

  test('Back asks before it discards an edit', async ({ app }) => {
    await app.tap(/^Slack/);
    await app.fill('Your rule', 'Mornings only');
    await app.tap('Back', 'Keep editing');

    await expect(app.getControl('textbox', 'Your rule')).toHaveValue('Mornings only');
  });

  test('slips keep the name of a deleted item', async ({ app }) => {
    await app.tap(/^YouTube/, 'Delete item', 'Delete', 'Past slips');

    await expect(app.getControl('button', 'YouTube | Tiredness, Thu 11 Mar')).toBeVisible();
  });

  test('a slip can be corrected', async ({ app }) => {
    await app.tap('Past slips', /Thu 11 Mar$/);
    await app.choose('News', 'Boredom');
    await app.tap('Save');

    await expect(app.getControl('button', 'News | Boredom, Thu 11 Mar')).toBeVisible();
  });
});

test('an item left for later stays open after day 30, with its answer', async ({ app }) => {
  await app.launch({ day: 28 });
  await app.tap('Open day 28', 'Reintroduce');
  await app.choose('A little');
  await app.tap('Later', 'Back', 'Back');
  await app.advanceToDate('2027-04-05');
  await app.tap('Decide');

  await expect(app.getHeading('YouTube')).toBeVisible();
  await expect(app.getControl('radio', 'A little')).toBeChecked();
});

test('a second program sorts the old inventory again', async ({ app }) => {
  await app.launch({ day: 31 });
  await app.tap('Begin again', 'Start today');
  await app.openTab('Program');
  await app.tap('Inventory', 'Sort 7 items');

  await expect(app.getText('Last time, you chose to restrict it.')).toBeVisible();
});
