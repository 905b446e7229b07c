import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ day: 14 });
  await app.pressButtons('Review');
});

test('a review shows the totals, values and slips of its week', async ({ app }) => {
  await expect(app.getControl('group', '5 entries')).toBeVisible();
  await expect(app.getControl('group', '2 h 08 solitude')).toBeVisible();
  await expect(app.getBars()).toHaveText(['Family1 h 45', 'Rest1 h 45', 'Craft30 min']);
  await expect(app.getText('YouTube: 1 slip, set off by tiredness.')).toBeVisible();
});

test('the change promised in one review opens the next', async ({ app }) => {
  await app.answerReview('No phone at lunch.');
  await app.pressButtons('Done');
  await app.advanceToDate('2027-03-21');
  await app.pressButtons('Review');

  await expect(app.getText('Last week you meant to changeNo phone at lunch.')).toBeVisible();
});

test('a saved review leads to the rules', async ({ app }) => {
  await app.answerReview('No phone at lunch.');
  await app.pressButtons('Edit a rule');

  await expect(app.getHeading('My rules')).toBeVisible();
});

test('a review draft survives a killed app', async ({ app, page }) => {
  await app.fillField('What helped this week?', 'Early nights');
  await page.reload();
  await app.pressButtons('Review');

  await expect(app.getControl('textbox', 'What helped this week?')).toHaveValue('Early nights');
});

test('a past review can be reread from Program', async ({ app }) => {
  await app.pressButtons('Back');
  await app.openTab('Program');
  await app.pressButtons(/^Week 1 review/);

  await expect(app.getText('The sketchbook on the sofa.')).toBeVisible();
});
