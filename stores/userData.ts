import type { Dataset } from '@/domain/dataset';
import { ValidationError } from '@/domain/validation';
import { COLLECTION_NAMES, createDataset } from '@/storage/collections';
import { serializeExport } from '@/storage/exportFile';
import { readImportFile } from '@/storage/importFile';
import { listUnparsedTexts, quarantineCorruptPages } from '@/storage/quarantine';
import { replaceDataset } from '@/storage/replace';

import { readClock } from './clock';
import { runMaintenance, runQuery } from './database';
import { createId, getServices } from './services';

/** Values alone do not count: an interrupted onboarding leaves them behind without a profile. */
function isDatasetEmpty(dataset: Dataset): boolean {
  return COLLECTION_NAMES.every((name) => name === 'values' || dataset[name].length === 0);
}

/** Includes every earlier save, and the raw text of any page that could not be parsed. */
export async function exportData(): Promise<void> {
  const dataset = await runQuery((loadResult): Dataset => {
    const { dataset: loaded } = loadResult.database;
    const quarantine = [...loaded.quarantine, ...listUnparsedTexts(loadResult, createId)];
    return { ...loaded, quarantine };
  });
  const { date, timestamp } = readClock();
  await getServices().files.shareExport(`fallow-${date}.json`, serializeExport(dataset, timestamp));
}

/** Does nothing when the file picker is cancelled. */
export async function importData(): Promise<void> {
  const { files, reminders, storage } = getServices();
  const file = await files.pickFile();
  if (!file) return;
  const dataset = await readImportFile(file);
  // Without the permission, the reminder sync turns the imported reminder off. A failed request
  // has only that effect too.
  if (dataset.profile[0]?.reminderTime) await reminders.requestPermission().catch(() => 'denied');

  await runMaintenance(async ({ database, problems }) => {
    if (problems.length > 0 || !isDatasetEmpty(database.dataset)) {
      throw new ValidationError({
        file: 'This phone already holds Fallow records, and an export can only go into an empty app.',
      });
    }
    await replaceDataset(storage, dataset);
  });
}

/** The reload that follows also clears the reminder, the widgets and old export files. */
export function deleteAllData(): Promise<void> {
  const emptyDataset = createDataset(() => []);
  return runMaintenance(() => replaceDataset(getServices().storage, emptyDataset));
}

export function quarantineCorruptData(): Promise<void> {
  return runMaintenance((loadResult) => quarantineCorruptPages(loadResult, createId));
}
