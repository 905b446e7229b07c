import { TASKS } from '@/content';

import { expect, test } from './support/fixtures';
import { NO_RECORDS } from './support/launchOptions';

test('a diligent participant lives a whole reset, and day 31 shows it', async ({ app, page }) => {
  test.slow();
  await app.launchApp();

  await test.step('onboarding with three values, one of them custom', async () => {
    await app.skipIntro();
    await app.toggleCheckboxes('Family', 'Craft');
    await app.pressButtons('Custom value');
    await app.fillField('Name', 'Stillness');
    await app.pressButtons('Add', 'Continue');
    await app.fillField('What Craft means to you', 'one drawing a week');
    await app.fillField('Your intention', 'I want my evenings back.');
    await app.pressButtons('Continue', 'Begin the reset', 'Start today');
  });

  await test.step('day 1: rate the values and list eight items', async () => {
    await app.pressButtons('Open day 1', 'Rate your values');
    await app.selectRadios(/^Family 2/, /^Craft 1/, /^Stillness 2/);
    await app.pressButtons('Save', 'List technology');
    await app.toggleCheckboxes(
      'YouTube',
      'Instagram',
      'WhatsApp',
      'Maps',
      'Email',
      'Banking',
      'Laptop',
    );
    await app.fillField('Type a name, or tap below', 'Bus times');
    await app.pressButtons('Add');
    await expect(app.getText('8 listed')).toBeVisible();
    await app.pressButtons('Done', 'Mark done');
  });

  await test.step('day 2: sort every item', async () => {
    await app.advanceToDate('2027-03-02');
    await app.pressButtons('Open day 2', 'Sort your list');
    for (const name of ['YouTube', 'Instagram']) {
      await expect(app.getHeading(name)).toBeVisible();
      await app.selectRadios('None of them', 'Remove');
      await app.pressButtons('Save and next');
    }
    await app.selectRadios('Family', 'Restrict');
    await app.fillField('Your rule', 'Family group only');
    await app.pressButtons('No alerts', 'Save and next');
    for (const name of ['Maps', 'Email', 'Banking', 'Laptop', 'Bus times']) {
      await expect(app.getHeading(name)).toBeVisible();
      await app.selectRadios('A practical need', 'Keep');
      await app.pressButtons('Save and next');
    }
    await app.pressButtons('Done', 'Mark done');
  });

  await test.step('day 3: plan a replacement', async () => {
    await app.advanceToDate('2027-03-03');
    await app.pressButtons('Open day 3');
    await expect(app.getText('Tomorrow you go without YouTube and Instagram.')).toBeVisible();
    await app.pressButtons(
      'Plan replacements',
      /^YouTube/,
      'In bed',
      'Add an activity',
      'Sketching',
    );
    await app.selectRadios('Craft');
    await app.pressButtons('Save', 'Done', 'Mark done');
  });

  await test.step('day 5: catch up on day 4, note a slip and log the replacement', async () => {
    await app.advanceToDate('2027-03-05');
    await app.openTab('Program');
    await app.pressButtons('Day 4, missed', 'Open the checklist');
    await app.toggleCheckboxes('Uninstall YouTube', 'Uninstall Instagram', 'Silence WhatsApp');
    await expect(app.getText('3 of 3 done')).toBeVisible();
    await app.pressButtons('Done', 'Mark done');
    await expect(app.getControl('button', 'Day 4, done')).toBeVisible();

    await app.openTab('Today');
    await app.pressButtons('My rules', 'Note a slip');
    await app.selectRadios('YouTube', 'Tiredness');
    await app.pressButtons('Save');
    await expect(app.getText('In bed, instead: Sketching')).toBeVisible();
    await expect(app.getText('one drawing a week')).toBeVisible();
    await app.pressButtons('Done', 'Log Sketching');
    await app.saveMinutes('45');
    await app.pressButtons('Back');
  });

  await test.step('day 8: buy the unlock and review the first week', async () => {
    await app.advanceToDate('2027-03-08');
    await app.pressButtons('Unlock', 'Buy', 'Review');
    await app.answerReview('Charge the phone in the kitchen.');
    await app.pressButtons('Done');
    await app.logActivity('Sketching', '90');
  });

  await test.step('day 10: pause for three days and rename a value', async () => {
    await app.advanceToDate('2027-03-10');
    await app.pressButtons('Settings', 'Pause program');
    await app.advanceToDate('2027-03-13');
    await app.pressButtons('Resume program', 'Edit values', 'Continue');
    await app.fillField('Value 1', 'Home');
    await app.pressButtons('Save', 'Back');
    await expect(app.getHeading('Day 10 of 30')).toBeVisible();
  });

  await test.step('day 29: one item returns under a rule and one stays removed', async () => {
    await app.advanceToDate('2027-04-01');
    await app.pressButtons('Open day 29', 'Reintroduce');
    await expect(app.getText('2 h 15 of Sketching in its place. 1 slip')).toBeVisible();
    await app.selectRadios('A little', 'Craft', 'Bring back');
    await app.fillField('Your rule', 'Drawing lessons on Saturdays');
    await app.pressButtons('Save and next');
    await app.selectRadios('Stays removed');
    await app.pressButtons('Save and next', 'Done', 'Mark done');
  });

  await test.step('day 30: rate the values again', async () => {
    await app.advanceToDate('2027-04-02');
    await app.pressButtons('Open day 30', 'Rate your values');
    await app.selectRadios(/^Home 4/, /^Craft 4/, /^Stillness 3/);
    await app.pressButtons('Save', 'Mark done');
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
  await app.launchApp();
  await app.completeOnboarding('Rest');
  await app.pressButtons('Begin the reset', 'Start today');
  await app.advanceToDate('2027-03-11');

  await app.pressButtons('Inventory', 'Add items');
  await app.toggleCheckboxes('TikTok');
  await app.pressButtons('Done', 'Sort 1 item');
  await app.selectRadios('None of them', 'Remove');
  await app.pressButtons('Save and next', 'Done', 'Back', 'My rules');

  await expect(app.getControl('group', 'Removed')).toContainText('TikTok');
});

test('a participant who never pays keeps their rules and can begin again', async ({ app }) => {
  await app.launchApp({ day: 7 });
  await app.advanceToDate('2027-03-31');

  await expect(app.getControl('group', 'Under a rule')).toContainText('Family group only');
  await expect(app.getControl('button', 'Unlock')).toBeVisible();
  await app.pressButtons('Begin again', 'Start today');
  await expect(app.getControl('button', 'Open day 1')).toBeVisible();
});

test('every tool of every task opens and leads back, with no records at all', async ({
  app,
  page,
}) => {
  test.slow();
  await app.launchApp({ day: 31, records: NO_RECORDS });
  await app.openTab('Program');

  for (const { dayNumber, title, tools } of TASKS) {
    await app.pressButtons(`Day ${dayNumber}, missed`);
    for (const index of tools.keys()) {
      await page.getByRole('button').nth(index).click();
      await expect(app.getHeading(title)).toBeHidden();
      await app.pressButtons('Back');
      await expect(app.getHeading(title)).toBeVisible();
    }
    await app.pressButtons('Back');
  }
});

test('five taps mark the task done and save an entry', async ({ app, page }) => {
  await app.launchApp({ day: 12 });

  await app.pressButtons('Open day 12', 'Mark done', 'Write');
  await page.keyboard.type('Done for today.');
  await app.selectRadios('Mood 4 of 5, good');
  await app.pressButtons('Save');

  await expect(app.getText(/\| done$/)).toHaveText(['Today’s task | done', 'Journal | done']);
});
