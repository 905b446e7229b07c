import type { QuarantinedText } from '@/domain/records/quarantine';

import type { LoadResult } from './load';
import { formatPageKey } from './pages';

/**
 * The raw text of each page that could not be parsed and has no quarantined copy yet. A page that
 * could not be read has an empty `text`, which tells the import that links into it may dangle.
 */
export function listUnparsedTexts(
  { database, problems }: LoadResult,
  createId: () => string,
): QuarantinedText[] {
  return problems
    .flatMap(({ page, rawText = '' }) =>
      page ? { id: createId(), key: formatPageKey(page), text: rawText } : [],
    )
    .filter(
      ({ key, text }) =>
        !database.dataset.quarantine.some((copy) => copy.key === key && copy.text === text),
    );
}

/** A failed read leaves no text to copy, and a newer version's data must stay where it is. */
export function canQuarantine({ problems }: Pick<LoadResult, 'problems'>): boolean {
  return problems.every((problem) => problem.kind === 'corrupt');
}

/** Copies each corrupt page to a key of its own, and only then rewrites it with its valid records. */
export async function quarantineCorruptPages(
  loadResult: LoadResult,
  createId: () => string,
): Promise<void> {
  if (!canQuarantine(loadResult)) throw new Error('Expected every problem to be a corrupt page');
  const { database, problems } = loadResult;
  for (const copy of listUnparsedTexts(loadResult, createId)) {
    // `putRecords` could reuse a quarantine page that is itself corrupt and has not been copied yet.
    await database.writePage(database.appendPage('quarantine'), [copy]);
  }
  for (const { page } of problems) {
    if (page) await database.writePage(page, page.records);
  }
}
