import { expect, test } from './support/fixtures';
import { EMPTY_APP, NO_HISTORY } from './support/launchOptions';

test('after midnight, one tap gives an entry the date and prompt of yesterday', async ({ app }) => {
  await app.launchApp({ day: 10, records: NO_HISTORY, now: '2027-03-10T00:40:00Z' });
  await app.pressButtons('Write');
  await app.fillField('Your entry', 'Late again.');
  await app.selectRadios('Yesterday', 'Mood 3 of 5, okay');
  await app.pressButtons('Save');

  await expect(app.getText('Journal | not written yet')).toBeVisible();
  await app.openTab('Journal');
  await expect(app.getControl('button', /^Tue 9 Mar/)).toContainText('What leaves you rested');
});

test('a draft survives a killed app', async ({ app, page }) => {
  await app.launchApp(EMPTY_APP);
  await app.pressButtons('Write');
  await app.fillField('Your entry', 'Half a thought');
  await expect(app.getText('Draft kept | 14 of 5,000')).toBeVisible();

  await page.reload();
  await app.pressButtons('Write');

  await expect(app.getControl('textbox', 'Your entry')).toHaveValue('Half a thought');
});

test('an entry over the limit is refused with its count, and not cut', async ({ app }) => {
  const text = '🌱'.repeat(5001);
  await app.launchApp(EMPTY_APP);
  await app.writeEntry(text);

  await expect(app.getAlerts()).toContainText('Shorten this to 5,000 characters. It has 5,001.');
  await expect(app.getControl('textbox', 'Your entry')).toHaveValue(text);
});

test('a failed save says so, keeps the text, and can be retried', async ({ app }) => {
  await app.launchApp(EMPTY_APP);
  await app.setWritesFailing(true);
  await app.writeEntry('Worth keeping.');
  await expect(app.getAlerts()).toContainText('could not be saved');

  await app.setWritesFailing(false);
  await app.pressButtons('Save');

  await app.openTab('Journal');
  await expect(app.getText('Worth keeping.')).toBeVisible();
});

test('right-to-left text reads right to left in the list and the editor', async ({ app }) => {
  const text = 'مشيت 30 دقيقة بدون YouTube.';
  await app.launchApp(EMPTY_APP);
  await app.openTab('Journal');
  await app.writeEntry(text);

  await expect(app.getText(text)).toHaveCSS('direction', 'rtl');
  await app.pressButtons(/^Fri 12 Mar/);
  await expect(app.getControl('textbox', 'Your entry')).toHaveCSS('direction', 'rtl');
  await expect(app.getControl('textbox', 'Your entry')).toHaveValue(text);
});

test.describe('a saved entry', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ day: 12 });
    await app.openTab('Journal');
    await app.pressButtons(/^Thu 11 Mar/);
  });

  test('keeps its date when it is edited', async ({ app }) => {
    await app.fillField('Your entry', 'Second thoughts.');
    await app.pressButtons('Save');

    await expect(app.getControl('button', /^Thu 11 Mar/)).toContainText('Second thoughts.');
  });

  test('is unchanged once an unsaved edit is discarded', async ({ app }) => {
    await app.fillField('Your entry', 'Second thoughts.');
    await app.pressButtons('Back', /Has unsaved changes$/, 'Discard unsaved changes', 'Discard');

    await expect(app.getControl('button', /^Thu 11 Mar/)).toHaveText(/looks like a hen\.$/);
  });

  test('is deleted after a confirmation', async ({ app }) => {
    await app.pressButtons('Delete entry', 'Delete');

    await expect(app.getText('9 entries')).toBeVisible();
  });

  test('stays when the deletion is cancelled', async ({ app }) => {
    await app.pressButtons('Delete entry', 'Cancel', 'Back');

    await expect(app.getText('10 entries')).toBeVisible();
  });
});

test('a draft from an earlier day can become today’s entry', async ({ app }) => {
  await app.launchApp(EMPTY_APP);
  await app.pressButtons('Write');
  await app.fillField('Your entry', 'Half a thought');
  await app.pressButtons('Back');
  await app.advanceToDate('2027-03-15');

  await app.pressButtons('Write');
  await expect(app.getControl('radio', 'Fri 12 Mar')).toBeChecked();
  await app.selectRadios('Today', 'Mood 3 of 5, okay');
  await app.pressButtons('Save');

  await expect(app.getText('Journal | done')).toBeVisible();
});
