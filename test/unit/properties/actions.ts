import { TASKS } from '@/content';
import { addDays } from '@/domain/dates';
import * as activities from '@/stores/activities';
import * as inventory from '@/stores/inventory';
import * as journal from '@/stores/journal';
import { saveValues } from '@/stores/profile';
import * as program from '@/stores/program';
import { setTaskDone } from '@/stores/progress';
import { saveReintroduction } from '@/stores/reintroduction';
import { saveReview } from '@/stores/reviews';
import * as slips from '@/stores/slips';
import * as solitude from '@/stores/solitude';
import { deleteAllData } from '@/stores/userData';

import { deleteKeys, deleteKeysWhere, projectState, setKey } from './model';
import { importText } from '../support/app';
import { buildDataset } from '../support/datasets';
import { buildExportText } from '../support/exportFile';
import * as records from '../support/records';

/** Every collection draws on so few ids that saves, edits, deletions and links often collide. */
export const RECORD_IDS = ['record-0', 'added'];

const [STORED_ID] = RECORD_IDS;
const PAST_DATE = '2027-01-01';

/** The journal fills one page exactly, so that a new entry opens the next. */
export const INITIAL_DATASET = buildDataset({
  profile: [records.buildProfile({ values: [STORED_ID], unlocked: false })],
  values: [{ ...records.FAMILY, id: STORED_ID }],
  items: [records.buildItem({ id: STORED_ID })],
  activities: [records.buildActivity({ id: STORED_ID })],
  journal: records.buildList(records.buildEntry, 30),
});

/**
 * `runAction` calls a real store action, and `listEffects` states what that must do to storage, in order.
 * Both receive the generated `{ id, linkId, text, dayOffset }` and the current
 * `{ programId, programIndex, programState, isProgramLinked, today }`.
 * Saving an id that exists is an edit.
 */
export const ACTIONS = {
  saveEntry: {
    runAction: ({ id, text }) => journal.saveJournalEntry(records.buildJournalDraft({ id, text })),
    listEffects: ({ id, text }) => [setKey(`journal/${id}`, text), deleteKeys(`drafts/${id}`)],
  },
  saveDraft: {
    runAction: ({ id, text }) => journal.saveJournalDraft(records.buildJournalDraft({ id, text })),
    listEffects: ({ id, text }) => [setKey(`drafts/${id}`, text)],
  },
  deleteEntry: {
    runAction: ({ id }) => journal.deleteJournalEntry(id),
    listEffects: ({ id }) => [deleteKeys(`drafts/${id}`), deleteKeys(`journal/${id}`)],
  },
  saveSession: {
    runAction: ({ id, text }) =>
      solitude.saveSolitudeSession(
        records.buildSession({ id, date: PAST_DATE, minutes: '20', note: text }),
      ),
    listEffects: ({ id, text }) => [setKey(`solitude/${id}`, text)],
  },
  deleteSession: {
    runAction: ({ id }) => solitude.deleteSolitudeSession(id),
    listEffects: ({ id }) => [deleteKeys(`solitude/${id}`)],
  },
  saveActivity: {
    runAction: ({ id, linkId, text }) =>
      activities.saveActivity(
        records.buildActivity({ id, name: `${text} ${id}`, valueLink: linkId }),
      ),
    listEffects: ({ id }) => [setKey(`activities/${id}`, true)],
  },
  deleteActivity: {
    runAction: ({ id }) => activities.deleteActivity(id),
    listEffects: ({ id }) => [
      deleteKeysWhere((key, value) => key.startsWith('replacements/') && value === id),
      deleteKeys(`activities/${id}`),
    ],
  },
  saveActivityLog: {
    runAction: ({ id, linkId: activityId, text: note }) =>
      activities.saveActivityLog({ id, activityId, date: PAST_DATE, minutes: '30', note }),
    listEffects: ({ id, text }) => [setKey(`activityLogs/${id}`, text)],
  },
  deleteActivityLog: {
    runAction: ({ id }) => activities.deleteActivityLog(id),
    listEffects: ({ id }) => [deleteKeys(`activityLogs/${id}`)],
  },
  saveItem: {
    runAction: ({ id, linkId: purpose, text: rule }) =>
      inventory.saveItem({ id, name: id, kind: 'app', decision: 'restrict', purpose, rule }),
    listEffects: ({ id, text }) => [setKey(`items/${id}`, true), setKey(`rules/${id}`, text)],
  },
  deleteItem: {
    runAction: ({ id }) => inventory.deleteItem(id),
    listEffects: ({ id }) => [deleteKeys(`items/${id}`, `rules/${id}`, `replacements/${id}`)],
  },
  saveReplacement: {
    runAction: ({ id, linkId, text }) =>
      inventory.saveReplacement(id, { moment: text, activityId: linkId, valueLink: null }),
    listEffects: ({ id, linkId }) => [setKey(`replacements/${id}`, linkId)],
  },
  reintroduceItem: {
    runAction: ({ programId, id: itemId, linkId: purpose, text: rule }) =>
      saveReintroduction({ programId, itemId, missed: 'yes', decision: 'restrict', purpose, rule }),
    listEffects: ({ programId, id, text }) => [
      setKey(`secondRules/${programId}:${id}`, text),
      setKey(`rules/${id}`, text),
    ],
  },
  saveSlip: {
    runAction: ({ id, linkId, text }) =>
      slips.saveSlip(records.buildSlip({ id, itemId: linkId, date: PAST_DATE, note: text })),
    listEffects: ({ id, text }) => [setKey(`slips/${id}`, text)],
  },
  deleteSlip: {
    runAction: ({ id }) => slips.deleteSlip(id),
    listEffects: ({ id }) => [deleteKeys(`slips/${id}`)],
  },
  /** Adds or renames one value, and makes every other a past value. */
  saveValue: {
    runAction: ({ id, text }) =>
      saveValues({ values: [{ id, name: text, meaning: '' }], intention: '' }),
    listEffects: ({ id, text }) => [setKey(`values/${id}`, text), setKey('currentValues', id)],
  },
  markTaskDone: {
    runAction: ({ programId, dayOffset }) => setTaskDone(programId, TASKS[dayOffset], true),
    listEffects: ({ programId, dayOffset }) => [
      setKey(`doneDays/${programId}:${dayOffset + 1}`, true),
    ],
  },
  saveReview: {
    runAction: ({ programId, text }) =>
      saveReview(
        records.buildReviewDraft({ id: `${programId}:1`, programId, answers: [text, text, text] }),
      ),
    listEffects: ({ programId, text }) => [setKey(`reviews/${programId}:1`, text)],
  },
  beginProgram: {
    runAction: ({ today, dayOffset }) => program.beginProgram(addDays(today, dayOffset)),
    listEffects({ programIndex, programState, today, dayOffset }) {
      const index = programState === 'not_started' ? programIndex : programIndex + 1;
      return [setKey(`startDates/${index}`, addDays(today, dayOffset))];
    },
  },
  pauseProgram: {
    runAction: program.pauseProgram,
    listEffects: ({ programIndex, programState }) =>
      programState === 'active' ? [setKey(`programStates/${programIndex}`, 'paused')] : [],
  },
  resumeProgram: {
    runAction: program.resumeProgram,
    listEffects: ({ programIndex, programState }) =>
      programState === 'abandoned' ? [] : [deleteKeys(`programStates/${programIndex}`)],
  },
  resetProgram: {
    runAction: program.resetProgram,
    listEffects({ programIndex, programState, isProgramLinked }) {
      if (!programState || programState === 'completed') return [];
      if (programState === 'not_started' && !isProgramLinked)
        return [deleteKeys(`startDates/${programIndex}`)];
      return [setKey(`programStates/${programIndex}`, 'abandoned')];
    },
  },
  importFile: {
    runAction: () => importText(buildExportText(INITIAL_DATASET)),
    listEffects: () => [() => ({}), () => projectState(INITIAL_DATASET)],
  },
  deleteAll: {
    runAction: deleteAllData,
    listEffects: () => [() => ({})],
  },
};
