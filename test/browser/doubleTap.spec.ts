import { expect, test } from './support/fixtures';

test('a double tap on Delete all data does not confirm it', async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.pressButtons('Settings');

  await app.getControl('button', 'Delete all data').dblclick({ delay: 80 });

  await expect(app.getHeading('Delete all data?')).toBeVisible();
});

test('a double tap on Start leaves the timer running', async ({ app }) => {
  await app.launchApp({ day: 12 });
  await app.pressButtons('Timer');

  await app.getControl('button', 'Start').dblclick({ delay: 80 });

  await expect(app.getControl('button', 'Stop')).toBeVisible();
});

test('a double tap on Skip skips one item', async ({ app }) => {
  await app.launchApp({ day: 2 });
  await app.pressButtons('Open day 2', 'Sort your list');

  await app.getControl('button', 'Skip').dblclick({ delay: 80 });

  await expect(app.getText('2 of 7')).toBeVisible();
});
