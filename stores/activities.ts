import { SUGGESTIONS } from '@/content';
import { getById } from '@/domain/arrays';
import type { Dataset } from '@/domain/dataset';
import { parseMinutes } from '@/domain/fields';
import { hasLogs, type TimeLogInput, validateRecordDate } from '@/domain/logs';
import { excludeArchived, findByName, resolveNameConflict } from '@/domain/names';
import {
  ActivityLogSchema,
  type Category,
  type OfflineActivity,
  OfflineActivitySchema,
} from '@/domain/records/activities';
import { parseInput } from '@/domain/validation';
import type { Database } from '@/storage/Database';

import { runMutation } from './database';
import { useRecords } from './records';
import { createId } from './services';

export interface ActivityInput extends Omit<OfflineActivity, 'category' | 'archived'> {
  category: Category | null;
}

export interface ActivityLogInput extends TimeLogInput {
  activityId: string | null;
  /** If set, the activity is linked to this value. */
  valueLink?: string | null;
}

export function useActivities(): OfflineActivity[] {
  return excludeArchived(useRecords('activities'));
}

/** Includes the archived activities, whose logs still count. */
export function useActivityRecords(): Pick<Dataset, 'activities' | 'activityLogs'> {
  return { activities: useRecords('activities'), activityLogs: useRecords('activityLogs') };
}

export function saveActivity(input: ActivityInput): Promise<void> {
  return runMutation(async (database) => {
    const activity = parseInput(OfflineActivitySchema, { ...input, archived: false });
    await database.putRecords(
      'activities',
      resolveNameConflict(database.dataset.activities, activity),
    );
  });
}

/** Reuses or restores the activity called `name`, or else creates it, from a suggestion if any. */
export function addActivityByName(name: string): Promise<OfflineActivity> {
  return runMutation(async (database) => {
    const suggestion = findByName(SUGGESTIONS, name);
    const fields = findByName(database.dataset.activities, name) ?? {
      id: createId(),
      name,
      category: suggestion?.category ?? 'other',
      valueLink: null,
      fromSuggestion: suggestion !== undefined,
    };
    const activity = parseInput(OfflineActivitySchema, { ...fields, archived: false });
    await database.putRecords('activities', activity);
    return activity;
  });
}

/** For use inside a mutation. */
export function writeValueLink(
  database: Database,
  activityId: string,
  valueLink: string | null,
): Promise<void> {
  const activity = getById(database.dataset.activities, activityId);
  return database.putRecords('activities', { ...activity, valueLink });
}

export function deleteActivity(id: string): Promise<void> {
  return runMutation(async (database, now) => {
    const { activities, activityLogs, items } = database.dataset;
    const unlinkedItems = items
      .filter((item) => item.replacement?.activityId === id)
      .map((item) => ({ ...item, replacement: null, updatedAt: now.timestamp }));
    await database.putRecords('items', ...unlinkedItems);

    if (hasLogs(activityLogs, id)) {
      await database.putRecords('activities', { ...getById(activities, id), archived: true });
    } else {
      await database.removeRecord('activities', id);
    }
  });
}

export function saveActivityLog(input: ActivityLogInput): Promise<void> {
  return runMutation(async (database, now) => {
    const log = parseInput(ActivityLogSchema, { ...input, minutes: parseMinutes(input.minutes) });
    validateRecordDate(log, database.dataset.activityLogs, now.date);
    if (input.valueLink) await writeValueLink(database, log.activityId, input.valueLink);
    await database.putRecords('activityLogs', log);
  });
}

export function deleteActivityLog(id: string): Promise<void> {
  return runMutation((database) => database.removeRecord('activityLogs', id));
}
