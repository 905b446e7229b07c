// The oracle of the durability property. It shares no code with storage/ or domain/integrity.ts.
//
// A state is a flat projection of the records, such as `{ 'journal/entry-0': 'Text 7' }`.
// An effect is a pure function from one state to the next.

export function setKey(key, value) {
  return (state) => ({ ...state, [key]: value });
}

export function deleteKeysWhere(predicate) {
  return (state) =>
    Object.fromEntries(Object.entries(state).filter(([key, value]) => !predicate(key, value)));
}

export function deleteKeys(...keys) {
  return deleteKeysWhere((key) => keys.includes(key));
}

/** The other states follow from the date, so no action is accountable for them. */
function getManualState({ state }) {
  return state === 'paused' || state === 'abandoned' ? state : undefined;
}

export function projectState(dataset) {
  const projectRecords = (prefix, records, getValue) =>
    records.map((record) => [`${prefix}/${record.id}`, getValue(record)]);
  // The id of a program is generated inside its action, so programs are keyed by index.
  const programs = dataset.programs.map((program, index) => ({ ...program, id: index }));

  const entries = [
    ['currentValues', dataset.profile[0]?.values.join()],
    ...projectRecords('values', dataset.values, (value) => value.name),
    ...projectRecords('startDates', programs, (program) => program.startDate),
    ...projectRecords('programStates', programs, getManualState),
    ...projectRecords('doneDays', dataset.dayProgress, (progress) => progress.done),
    ...projectRecords('reviews', dataset.reviews, (review) => review.answers[0]),
    ...projectRecords('items', dataset.items, (item) => !item.archived),
    ...projectRecords('rules', dataset.items, (item) => item.rule),
    ...projectRecords('replacements', dataset.items, (item) => item.replacement?.activityId),
    ...projectRecords('secondRules', dataset.itemDecisions, (decision) => decision.second?.rule),
    ...projectRecords('slips', dataset.slips, (slip) => slip.note),
    ...projectRecords('journal', dataset.journal, (entry) => entry.text),
    ...projectRecords('drafts', dataset.journalDrafts, (draft) => draft.text),
    ...projectRecords('solitude', dataset.solitude, (session) => session.note),
    ...projectRecords('activities', dataset.activities, (activity) => !activity.archived),
    ...projectRecords('activityLogs', dataset.activityLogs, (log) => log.note),
  ];
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Tracks every state that storage may hold, given how each action has ended. */
export class StorageModel {
  constructor(dataset) {
    this.possibleStates = [projectState(dataset)];
  }

  /** An acknowledged action has had all of its effects. */
  applyAllEffects(effects) {
    for (const effect of effects) this.possibleStates = this.possibleStates.map(effect);
  }

  /** An action that storage interrupted has had any prefix of its effects. */
  applyAnyPrefix(effects) {
    const states = [...this.possibleStates];
    for (const effect of effects) {
      this.applyAllEffects([effect]);
      states.push(...this.possibleStates);
    }
    this.possibleStates = states;
  }
}

const LINK_TARGETS = {
  activityId: 'activities',
  itemId: 'items',
  programId: 'programs',
  valueId: 'values',
  valueLink: 'values',
  values: 'values',
};

/** The ids in `node`, at any depth, that a field of `LINK_TARGETS` holds. */
function listLinks(node, fieldName) {
  if (Array.isArray(node)) return node.flatMap((element) => listLinks(element, fieldName));
  if (node === null) return [];
  if (typeof node === 'object') {
    return Object.entries(node).flatMap(([key, value]) => listLinks(value, key));
  }
  return fieldName in LINK_TARGETS ? [{ fieldName, id: node }] : [];
}

export function hasLinkTo(dataset, recordId) {
  return listLinks(Object.values(dataset)).some(({ id }) => id === recordId);
}

export function listDanglingLinks(dataset) {
  return listLinks(Object.values(dataset)).filter(
    ({ fieldName, id }) => !dataset[LINK_TARGETS[fieldName]].some((record) => record.id === id),
  );
}

export function countOpenPrograms({ programs }) {
  return programs.filter(({ state }) => state !== 'completed' && state !== 'abandoned').length;
}
