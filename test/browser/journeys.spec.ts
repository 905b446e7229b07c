import { TASKS } from '@/content';

import { expect, test } from './support/fixtures';
import { NO_RECORDS } from './support/launchOptions';

test('a diligent participant lives a whole reset, and day 31 shows it', async ({ app, page }) => {
  test.slow();
  await app.launch();

  await test.step('onboarding with three values, one of them custom', async () => {
    await app.skipIntro();
    await app.check('Family', 'Craft');
    await app.tap('Custom value');
    await app.fill('Name', 'Stillness');
    await app.tap('Add', 'Continue');
    await app.fill('What Craft means to you', 'one drawing a week');
    await app.fill('Your intention', 'I want my evenings back.');
    await app.tap('Continue', 'Begin the reset', 'Start today');
  });

  await test.step('day 1: rate the values and list eight items', async () => {
    await app.tap('Open day 1', 'Rate your values');
    await app.choose(/^Family 2/, /^Craft 1/, /^Stillness 2/);
    await app.tap('Save', 'List technology');
    await app.check('YouTube', 'Instagram', 'WhatsApp', 'Maps', 'Email', 'Banking', 'Laptop');
    await app.fill('Type a name, or tap below', 'Bus times');
    await app.tap('Add');
    await expect(app.getText('8 listed')).toBeVisible();
    await app.tap('Done', 'Mark done');
  });

  await test.step('day 2: sort every item', async () => {
    await app.advanceToDate('2027-03-02');
    await app.tap('Open day 2', 'Sort your list');
    for (const name of ['YouTube', 'Instagram']) {
      await expect(app.getHeading(name)).toBeVisible();
      await app.choose('None of them', 'Remove');
      await app.tap('Save and next');
    }
    await app.choose('Family', 'Restrict');
    await app.fill('Your rule', 'Family group only');
    await app.tap('No alerts', 'Save and next');
    for (const name of ['Maps', 'Email', 'Banking', 'Laptop', 'Bus times']) {
      await expect(app.getHeading(name)).toBeVisible();
      await app.choose('A practical need', 'Keep');
      await app.tap('Save and next');
    }
    await app.tap('Done', 'Mark done');
  });

  await test.step('day 3: plan a replacement', async () => {
    await app.advanceToDate('2027-03-03');
    await app.tap('Open day 3');
    await expect(app.getText('Tomorrow you go without YouTube and Instagram.')).toBeVisible();
    await app.tap('Plan replacements', /^YouTube/, 'In bed', 'Add an activity', 'Sketching');
    await app.choose('Craft');
    await app.tap('Save', 'Done', 'Mark done');
  });

  await test.step('day 5: catch up on day 4, note a slip and log the replacement', async () => {
    await app.advanceToDate('2027-03-05');
    await app.openTab('Program');
    await app.tap('Day 4, missed', 'Open the checklist');
    await app.check('Uninstall YouTube', 'Uninstall Instagram', 'Silence WhatsApp');
    await expect(app.getText('3 of 3 done')).toBeVisible();
    await app.tap('Done', 'Mark done');
    await expect(app.getControl('button', 'Day 4, done')).toBeVisible();

    await app.openTab('Today');
    await app.tap('My rules', 'Note a slip');
    await app.choose('YouTube', 'Tiredness');
    await app.tap('Save');
    await expect(app.getText('In bed, instead: Sketching')).toBeVisible();
    await expect(app.getText('one drawing a week')).toBeVisible();
    await app.tap('Done', 'Log Sketching');
    await app.saveMinutes('45');
    await app.tap('Back');
  });

  await test.step('day 8: buy the unlock and review the first week', async () => {
    await app.advanceToDate('2027-03-08');
    await app.tap('Unlock', 'Buy', 'Review');
    await app.answerReview('Charge the phone in the kitchen.');
    await app.tap('Done');
    await app.logActivity('Sketching', '90');
  });

  await test.step('day 10: pause for three days and rename a value', async () => {
    await app.advanceToDate('2027-03-10');
    await app.tap('Settings', 'Pause program');
    await app.advanceToDate('2027-03-13');
    await app.tap('Resume program', 'Edit values', 'Continue');
    await app.fill('Value 1', 'Home');
    await app.tap('Save', 'Back');
    await expect(app.getHeading('Day 10 of 30')).toBeVisible();
  });

  await test.step('day 29: one item returns under a rule and one stays removed', async () => {
    await app.advanceToDate('2027-04-01');
    await app.tap('Open day 29', 'Reintroduce');
    await expect(app.getText('2 h 15 of Sketching in its place. 1 slip')).toBeVisible();
    await app.choose('A little', 'Craft', 'Bring back');
    await app.fill('Your rule', 'Drawing lessons on Saturdays');
    await app.tap('Save and next');
    await app.choose('Stays removed');
    await app.tap('Save and next', 'Done', 'Mark done');
  });

  await test.step('day 30: rate the values again', async () => {
    await app.advanceToDate('2027-04-02');
    await app.tap('Open day 30', 'Rate your values');
    await app.choose(/^Home 4/, /^Craft 4/, /^Stillness 3/);
    await app.tap('Save', 'Mark done');
  });

  async function expectClosingPage() {
    await expect(app.getText('Reset complete | 1 Mar – 2 Apr')).toBeVisible();
    await expect(app.getBars()).toHaveText([
      'Home2 to 4',
      'Craft1 to 4',
      'Stillness2 to 3',
      'Sketching2 h 15',
    ]);
    await expect(
      app.getControl('button', 'YouTube, Drawing lessons on Saturdays, Craft'),
    ).toBeVisible();
    await expect(
      app.getControl('button', 'WhatsApp, Family group only, no alerts, Home'),
    ).toBeVisible();
    await expect(app.getText('Stays removedInstagram')).toBeVisible();
  }

  await app.advanceToDate('2027-04-03');
  await expectClosingPage();
  await page.reload();
  await expectClosingPage();
});

test('a participant with one value and no items can pick up after ten days', async ({ app }) => {
  await app.launch();
  await app.completeOnboarding('Rest');
  await app.tap('Begin the reset', 'Start today');
  await app.advanceToDate('2027-03-11');

  await app.tap('Inventory', 'Add items');
  await app.check('TikTok');
  await app.tap('Done', 'Sort 1 item');
  await app.choose('None of them', 'Remove');
  await app.tap('Save and next', 'Done', 'Back', 'My rules');

  await expect(app.getControl('group', 'Removed')).toContainText('TikTok');
});

test('a participant who never pays keeps their rules and can begin again', async ({ app }) => {
  await app.launch({ day: 7 });
  await app.advanceToDate('2027-03-31');

  await expect(app.getControl('group', 'Under a rule')).toContainText('Family group only');
  await expect(app.getControl('button', 'Unlock')).toBeVisible();
  await app.tap('Begin again', 'Start today');
  await expect(app.getControl('button', 'Open day 1')).toBeVisible();
});

test('every tool of every task opens and leads back, with no records at all', async ({
  app,
  page,
}) => {
  test.slow();
  await app.launch({ day: 31, records: NO_RECORDS });
  await app.openTab('Program');

  for (const { dayNumber, title, tools } of TASKS) {
    await app.tap(`Day ${dayNumber}, missed`);
    for (const index of tools.keys()) {
      await page.getByRole('button').nth(index).click();
      await expect(app.getHeading(title)).toBeHidden();
      await app.tap('Back');
      await expect(app.getHeading(title)).toBeVisible();
    }
    await app.tap('Back');
  }
});

test('five taps mark the task done and save an entry', async ({ app, page }) => {
  await app.launch({ day: 12 });

  await app.tap('Open day 12', 'Mark done', 'Write');
  await page.keyboard.type('Done for today.');
  await app.choose('Mood 4 of 5, good');
  await app.tap('Save');

  await expect(app.getText(/\| done$/)).toHaveText(['Today’s task | done', 'Journal | done']);
});
