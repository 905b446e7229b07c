import { expect, test } from './support/fixtures';
import { WIDE_VIEWPORT } from './support/launchOptions';

async function openPaywall(app, storeOutcome) {
  await app.launchApp({ day: 9, isUnlocked: false, devSettings: { storeOutcome } });
  await app.openTab('Program');
  await app.pressButtons('Day 9, locked');
}

for (const storeOutcome of ['purchased', 'already_owned']) {
  test(`the outcome ${storeOutcome} unlocks and returns to the opening screen`, async ({ app }) => {
    await openPaywall(app, storeOutcome);
    await app.pressButtons('Buy');

    await expect(app.getControl('button', 'Day 9, available')).toBeVisible();
  });
}

for (const storeOutcome of ['cancelled', 'failed', 'unreachable']) {
  test(`the outcome ${storeOutcome} leaves the app locked`, async ({ app }) => {
    await openPaywall(app, storeOutcome);
    await app.pressButtons('Buy', 'Back');

    await expect(app.getControl('button', 'Day 9, locked')).toBeVisible();
  });
}

test('a store that never gives a price is reported after 15 seconds', async ({ app, page }) => {
  await openPaywall(app, 'unresponsive');
  await expect(app.getControl('button', 'Buy')).toBeDisabled();

  await page.clock.fastForward(15_000);

  await expect(app.getAlerts()).toContainText('Store unavailable, try again later.');
  await expect(app.getControl('button', 'Buy')).toBeEnabled();
});

test('a pending purchase unlocks when it is approved', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openPaywall(app, 'pending');
  await app.pressButtons('Buy');
  await expect(app.getText('waiting for approval')).toBeVisible();

  await app.selectRadios('Owned');

  await expect(app.getControl('button', 'Day 9, available')).toBeVisible();
});

test('Retry fetches the price once the store is back', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openPaywall(app, 'unreachable');
  await app.selectRadios('Purchased');

  await app.pressButtons('Retry');

  await expect(app.getText('$9.99')).toBeVisible();
});
