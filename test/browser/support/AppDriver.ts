import { readFile } from 'node:fs/promises';

import { createSampleDataset } from '@/dev/samples/sampleDataset';
import { addDays } from '@/domain/dates';

import { createStorageEntries } from './storageEntries';

const START_DATE = '2027-03-01';

/** The date of `dayNumber` in a program that starts on `START_DATE` and never pauses. */
export function getDateOfDay(dayNumber) {
  return addDays(START_DATE, dayNumber - 1);
}

/** Operates the app by roles and accessible names, as a screen reader user would. */
export class AppDriver {
  consoleErrors = [];

  constructor(page) {
    this.page = page;
  }

  /**
   * Without `day` the app is a fresh install. With it, the app holds the sample reset at that day,
   * with the collections in `records` replaced. `rawEntries` are written to storage last.
   */
  async launchApp({ day, isUnlocked, records, rawEntries, devSettings = {}, now } = {}) {
    const today = getDateOfDay(day ?? 1);
    const dataset = day && {
      ...createSampleDataset({ dayNumber: day, today, isUnlocked }),
      ...records,
    };
    const entries = {
      ...(dataset && (await createStorageEntries(dataset))),
      devSettings: JSON.stringify(devSettings),
      ...rawEntries,
    };
    await this.page.clock.install({ time: now ?? `${today}T11:00:00Z` });
    await this.page.goto('/metadata.json');
    await this.page.evaluate((pairs) => {
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    }, Object.entries(entries));
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
  }

  /** A string `name` must match exactly. An open sheet takes precedence over the screen below it. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** Skips the screens that the navigator keeps mounted but hidden. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getHeading(name) {
    return this.getControl('heading', name);
  }

  /** The rows of every bar list on the screen. */
  getBars() {
    return this.page.getByRole('listitem');
  }

  getAlerts() {
    return this.page.getByRole('alert');
  }

  async pressButtons(...names) {
    for (const name of names) await this.getControl('button', name).click();
  }

  async selectRadios(...names) {
    for (const name of names) await this.getControl('radio', name).click();
  }

  async toggleCheckboxes(...names) {
    for (const name of names) await this.getControl('checkbox', name).click();
  }

  async fillField(label, text) {
    await this.getControl('textbox', label).fill(text);
  }

  async openTab(name) {
    await this.getControl('tab', name).click();
  }

  async toggleReminder() {
    await this.getControl('switch', 'Daily reminder').click();
  }

  async skipIntro() {
    await this.pressButtons('Continue', 'Continue', 'Continue');
  }

  async completeOnboarding(...valueNames) {
    await this.skipIntro();
    await this.toggleCheckboxes(...valueNames);
    await this.pressButtons('Continue', 'Continue');
  }

  async writeEntry(text) {
    await this.pressButtons('Write');
    await this.fillField('Your entry', text);
    await this.selectRadios('Mood 4 of 5, good');
    await this.pressButtons('Save');
  }

  async logSolitude(minutes) {
    await this.pressButtons('Timer');
    await this.saveMinutes(minutes);
  }

  async logActivity(name, minutes) {
    await this.pressButtons('Log activity');
    await this.selectRadios(name);
    await this.saveMinutes(minutes);
  }

  async saveMinutes(minutes) {
    await this.fillField('Minutes', minutes);
    await this.pressButtons('Save');
  }

  async answerReview(promisedChange) {
    await this.fillField('What helped this week?', 'A book by the bed.');
    await this.fillField('What crept into the gap?', 'The weather app.');
    await this.fillField('What one thing will you change?', promisedChange);
    await this.selectRadios('Match 3 of 5, partly');
    await this.pressButtons('Save');
  }

  /** Moves the clock while the app stays open. */
  async advanceToDate(date) {
    await this.page.clock.setSystemTime(`${date}T11:00:00Z`);
    await this.page.clock.fastForward('01:00');
  }

  async readExport() {
    const download = this.page.waitForEvent('download');
    await this.pressButtons(/^Export/);
    return JSON.parse(await readFile(await (await download).path(), 'utf8'));
  }

  async importFile(text) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons('Bring in an export');
    const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await fileChooser).setFiles(file);
  }

  async setWritesFailing(areWritesFailing) {
    await this.page.evaluate((isFailing) => {
      window.originalSetItem ??= Storage.prototype.setItem;
      Storage.prototype.setItem = isFailing
        ? () => {
            throw new Error('Storage is full');
          }
        : window.originalSetItem;
    }, areWritesFailing);
  }
}
