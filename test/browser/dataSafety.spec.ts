import { expect, test } from './support/fixtures';

const TRUNCATED_PAGE = '{"version":1,"records":[{"id":"entry-1","text":"Only cop';

test('export, delete all, import and export again gives the same records', async ({ app }) => {
  await app.launchApp({ day: 31 });
  await app.writeEntry('👩🏽‍🌾 休耕 مرحبا\nÜber <b>text</b>');
  await app.pressButtons('Settings');
  const firstExport = await app.readExport();

  await app.pressButtons('Delete all data', 'Delete everything');
  await app.importFile(JSON.stringify(firstExport));
  await app.pressButtons('Settings');
  const { records } = await app.readExport();

  expect(records).toEqual(firstExport.records);
  expect(records.JournalEntry.at(-1).text).toBe('👩🏽‍🌾 休耕 مرحبا\nÜber <b>text</b>');
});

test('a cut-off file is refused with its cause, and changes nothing', async ({ app, page }) => {
  await app.launchApp();
  await app.importFile('{"format":"fallow-export","version":1,"rec');

  await expect(app.getAlerts()).toContainText('cut off or damaged');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['devSettings']);
});

test('Retry shows every entry after a read that failed once', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== 'journal') return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('Read failed');
    };
  });
  await app.launchApp({ day: 14 });
  await expect(app.getText('Part of your journal could not be read.')).toBeVisible();

  await app.pressButtons('Retry');

  await app.openTab('Journal');
  await expect(app.getText('12 entries')).toBeVisible();
});

test('Retry leaves a damaged key exactly as it was', async ({ app, page }) => {
  await app.launchApp({ day: 12, rawEntries: { journal: TRUNCATED_PAGE } });
  await app.pressButtons('Retry');

  await expect(app.getText('Part of your journal is damaged.')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('journal'))).toBe(TRUNCATED_PAGE);
});

test('text that was set aside is part of the export', async ({ app }) => {
  await app.launchApp({ day: 12, rawEntries: { journal: TRUNCATED_PAGE } });
  await app.pressButtons('Set aside and go on', 'Settings');

  const { records } = await app.readExport();

  expect(records.QuarantinedText).toMatchObject([{ key: 'journal', text: TRUNCATED_PAGE }]);
});

test.describe('a screen that throws', () => {
  const FAULT_MESSAGE = 'Injected render fault';

  test.beforeEach(async ({ app, page }) => {
    await app.launchApp({ day: 12 });
    // The editor counts the characters of its text with `Array.from`; Today does not.
    await page.evaluate((message) => {
      const { from } = Array;
      Array.from = (source, ...rest) => {
        if (source === '') throw new Error(message);
        return from(source, ...rest);
      };
    }, FAULT_MESSAGE);
    await app.pressButtons('Write');
  });

  test.afterEach(({ app }) => {
    app.consoleErrors = app.consoleErrors.filter((message) => !message.includes(FAULT_MESSAGE));
  });

  test('offers a way back', async ({ app }) => {
    await app.pressButtons('Back to Today');

    await expect(app.getHeading('Day 12 of 30')).toBeVisible();
  });

  test('offers an export', async ({ app }) => {
    const { records } = await app.readExport();

    expect(records.JournalEntry).toHaveLength(10);
  });
});
