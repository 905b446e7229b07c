import * as v from 'valibot';

import { findById } from '@/domain/arrays';
import type { CollectionName, Dataset, RecordTypes } from '@/domain/dataset';
import { hasDanglingLink } from '@/domain/integrity';
import type { KeyValueStorage } from '@/services/storage';

import { COLLECTIONS, createDataset, type StoredRecord } from './collections';
import { formatPageKey, type Page, serializePage } from './pages';

type PageChanges = Map<Page, readonly StoredRecord[]>;

/**
 * The loaded records, written through to storage one page at a time. `dataset` changes only after
 * a write has resolved. Callers must await each write before they start the next, and call
 * `restoreDirtyPage` before they continue after a rejected one.
 */
export class Database {
  dataset: Dataset;

  /** The page of the last rejected write, which may have reached storage nonetheless. */
  private dirtyPage: Page | undefined;

  /** `pages` must be in ascending order of page number. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly pages: Page[],
  ) {
    this.dataset = createDataset((collection) => this.collectRecords(collection));
  }

  /** Inserts `records`, or replaces the stored records that have their ids. */
  async putRecords<Name extends CollectionName>(
    collection: Name,
    ...records: RecordTypes[Name][]
  ): Promise<void> {
    if (hasDanglingLink(this.dataset, collection, records)) {
      throw new Error(`A record for ${collection} links an id that does not exist`);
    }
    const changes: PageChanges = new Map();
    for (const record of records) {
      // A record that the loader would reject must never reach storage.
      v.assert(COLLECTIONS[collection].schema, record);
      const currentPage = this.findPage(collection, record.id);
      const page = currentPage ?? this.allocatePage(collection, changes);
      const pageRecords = changes.get(page) ?? page.records;
      changes.set(
        page,
        currentPage
          ? pageRecords.map((stored) => (stored.id === record.id ? record : stored))
          : [...pageRecords, record],
      );
    }
    for (const [page, pageRecords] of changes) await this.writePage(page, pageRecords);
  }

  /** Does nothing when no record has `id`. */
  async removeRecord(collection: CollectionName, id: string): Promise<void> {
    const page = this.findPage(collection, id);
    if (!page) return;
    const remainingRecords = page.records.filter((record) => record.id !== id);
    await this.writePage(page, remainingRecords);
  }

  async writePage(page: Page, records: readonly StoredRecord[]): Promise<void> {
    this.dirtyPage = page;
    if (records.length > 0) await this.storage.setItem(formatPageKey(page), serializePage(records));
    else await this.storage.removeItem(formatPageKey(page));
    this.dirtyPage = undefined;

    page.records = records;
    this.dataset = { ...this.dataset, [page.collection]: this.collectRecords(page.collection) };
  }

  /** Makes storage match `dataset` again, so that no later write builds on an unknown state. */
  async restoreDirtyPage(): Promise<void> {
    if (this.dirtyPage) await this.writePage(this.dirtyPage, this.dirtyPage.records);
  }

  /** An empty page after every existing page of `collection`. It has no key until it is written. */
  appendPage(collection: CollectionName): Page {
    const lastPageNumber = this.listPages(collection).at(-1)?.pageNumber ?? 0;
    const page = { collection, pageNumber: lastPageNumber + 1, records: [] };
    this.pages.push(page);
    return page;
  }

  private listPages(collection: CollectionName): Page[] {
    return this.pages.filter((page) => page.collection === collection);
  }

  private collectRecords(collection: CollectionName): StoredRecord[] {
    return this.listPages(collection).flatMap((page) => page.records);
  }

  private findPage(collection: CollectionName, recordId: string): Page | undefined {
    return this.listPages(collection).find((page) => findById(page.records, recordId));
  }

  /** Records are only ever appended to the last page, which preserves their insertion order. */
  private allocatePage(collection: CollectionName, changes: PageChanges): Page {
    const lastPage = this.listPages(collection).at(-1);
    if (lastPage) {
      const recordCount = (changes.get(lastPage) ?? lastPage.records).length;
      if (recordCount < COLLECTIONS[collection].pageSize) return lastPage;
    }
    return this.appendPage(collection);
  }
}
