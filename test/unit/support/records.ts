/** Day 9 of the program that `buildProgram` returns. */
export const TODAY = '2027-03-09';
export const NOW = '2027-03-09T12:00:00.000Z';

/** The dates of the program that `buildProgram` returns. */
export const PROGRAM_DATES = { start: '2027-03-01', end: '2027-03-30' };

/** Returns a function that builds `defaults` with some fields overridden. */
export function defineBuilder(defaults) {
  return (overrides) => ({ ...defaults, ...overrides });
}

/** Builds `count` records with the ids `record-0`, `record-1`, and so on. */
export function buildList(buildRecord, count, getOverrides = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord({ id: `record-${index}`, ...getOverrides(index) }),
  );
}

export const FAMILY = { id: 'family', name: 'Family', meaning: 'Dinner together' };
export const CRAFT = { id: 'craft', name: 'Craft', meaning: '' };

export const buildProfile = defineBuilder({
  id: 'profile',
  createdAt: NOW,
  values: ['family', 'craft'],
  intention: '',
  appearance: 'system',
  reminderTime: null,
  unlocked: true,
  unlockCheckedAt: null,
});

export const buildProgram = defineBuilder({
  id: 'program',
  startDate: '2027-03-01',
  state: 'active',
  pausedAt: null,
  pausedOn: null,
  pausedDaysTotal: 0,
  pauses: [],
  completedAt: null,
});

export const buildDayProgress = defineBuilder({
  id: 'program:1',
  programId: 'program',
  dayNumber: 1,
  taskId: 'task-1',
  done: true,
  doneAt: NOW,
  doneOn: TODAY,
});

export const buildValueRating = defineBuilder({
  id: 'program:1:family',
  programId: 'program',
  valueId: 'family',
  dayNumber: 1,
  rating: 2,
});

export const buildPolicy = defineBuilder({
  decision: 'remove',
  rule: '',
  valueLink: null,
  practicalNeed: false,
});

export const buildItem = defineBuilder({
  id: 'whatsapp',
  name: 'WhatsApp',
  kind: 'app',
  ...buildPolicy(),
  replacement: null,
  doneSteps: [],
  archived: false,
  updatedAt: NOW,
});

export const REPLACEMENT = { moment: 'On the train', activityId: 'sketching' };

export const buildItemDecision = defineBuilder({
  id: 'program:whatsapp',
  programId: 'program',
  itemId: 'whatsapp',
  first: buildPolicy(),
  missed: null,
  second: null,
});

export const buildSlip = defineBuilder({
  id: 'slip',
  itemId: 'whatsapp',
  date: TODAY,
  trigger: 'bored',
  note: '',
});

export const buildJournalDraft = defineBuilder({
  id: 'entry',
  date: TODAY,
  promptId: 'prompt-9',
  text: 'A quiet evening.',
  mood: 4,
});

export const buildEntry = defineBuilder({ ...buildJournalDraft(), updatedAt: NOW });

export const buildSession = defineBuilder({
  id: 'session',
  date: TODAY,
  minutes: 20,
  source: 'manual',
  note: '',
});

export const buildTimer = defineBuilder({
  id: 'timer',
  date: TODAY,
  startedAt: NOW,
  stoppedAt: null,
});

export const buildActivity = defineBuilder({
  id: 'sketching',
  name: 'Sketching',
  category: 'craft',
  valueLink: null,
  fromSuggestion: false,
  archived: false,
});

export const buildActivityLog = defineBuilder({
  id: 'log',
  activityId: 'sketching',
  date: TODAY,
  minutes: 30,
  note: '',
});

export const buildReviewDraft = defineBuilder({
  id: 'program:1',
  programId: 'program',
  week: 1,
  answers: ['Walks', 'The news', 'No phone in bed'],
  alignment: 4,
});

export const buildReview = defineBuilder({ ...buildReviewDraft(), completedAt: NOW });
