import { EMPTY_APP, NO_HISTORY, NO_PROGRAM, NO_RECORDS } from './launchOptions';

function defineState(name, launchOptions, ...steps) {
  return { name, launchOptions, steps };
}

const pressButtons =
  (...names) =>
  (app) =>
    app.pressButtons(...names);
const selectRadios =
  (...names) =>
  (app) =>
    app.selectRadios(...names);
const toggleCheckboxes =
  (...names) =>
  (app) =>
    app.toggleCheckboxes(...names);
const fillField = (label, text) => (app) => app.fillField(label, text);
const openTab = (name) => (app) => app.openTab(name);
const advanceClock = (duration) => (app) => app.page.clock.fastForward(duration);
const toggleReminder = (app) => app.toggleReminder();
const skipIntro = (app) => app.skipIntro();

/** Every screen and state of the app, and the steps that reach it. */
export const SCREEN_STATES = [
  defineState('intro-1', {}),
  defineState('intro-2', {}, pressButtons('Continue')),
  defineState('intro-3', {}, pressButtons('Continue', 'Continue')),
  defineState('values-picker', {}, skipIntro, toggleCheckboxes('Family', 'Rest', 'Craft')),
  defineState(
    'values-limit',
    {},
    skipIntro,
    toggleCheckboxes('Family', 'Rest', 'Craft', 'Play', 'Faith', 'Focus'),
  ),
  defineState('values-custom', {}, skipIntro, pressButtons('Custom value', 'Add')),
  defineState(
    'values-meanings',
    {},
    skipIntro,
    toggleCheckboxes('Family', 'Rest', 'Craft'),
    pressButtons('Continue'),
  ),
  defineState('values-rename', { day: 12 }, pressButtons('Settings', 'Edit values', 'Continue')),

  defineState('today-no-program', NO_PROGRAM),
  defineState('today-begin', NO_PROGRAM, pressButtons('Begin the reset')),
  defineState('today-scheduled', NO_PROGRAM, pressButtons('Begin the reset', 'Start on that day')),
  defineState('today', { day: 12 }),
  defineState('today-behind', EMPTY_APP),
  defineState('today-locked', { day: 8, isUnlocked: false }),
  defineState('today-paused', { day: 12 }, pressButtons('Settings', 'Pause program', 'Back')),
  defineState(
    'today-complete',
    { day: 31 },
    pressButtons('Settings'),
    toggleReminder,
    pressButtons('Back'),
  ),
  defineState('today-complete-unpaid', {
    day: 31,
    isUnlocked: false,
    records: { itemDecisions: [] },
  }),

  defineState('today-paused-unpaid', { day: 8, isUnlocked: false }, pressButtons('Pause program')),
  defineState('program', { day: 12 }, openTab('Program')),
  defineState('program-complete', { day: 31 }, openTab('Program')),
  defineState('program-locked-day', NO_PROGRAM, openTab('Program'), pressButtons('Day 2, locked')),
  defineState('day-detail', { day: 1 }, pressButtons('Open day 1')),
  defineState('day-detail-done', { day: 12 }, openTab('Program'), pressButtons('Day 7, done')),
  defineState(
    'rate-values',
    { day: 1 },
    pressButtons('Open day 1', 'Rate your values'),
    selectRadios(/^Family 2/),
    pressButtons('Save'),
  ),
  defineState('first-week', { day: 27 }, pressButtons('Open day 27', 'Read week one')),
  defineState(
    'first-week-empty',
    { day: 27, records: NO_HISTORY },
    pressButtons('Open day 27', 'Read week one'),
  ),

  defineState('inventory', { day: 12 }, pressButtons('My rules', 'Inventory')),
  defineState('inventory-empty', EMPTY_APP, pressButtons('Inventory')),
  defineState(
    'list-items',
    { day: 1 },
    pressButtons('Open day 1', 'List technology'),
    fillField('Type a name, or tap below', 'Chess'),
    pressButtons('Add'),
  ),
  defineState(
    'sort',
    { day: 2 },
    pressButtons('Open day 2', 'Sort your list'),
    selectRadios('Craft', 'Restrict'),
    pressButtons('Laptop only'),
  ),
  defineState(
    'sort-errors',
    { day: 2 },
    pressButtons('Open day 2', 'Sort your list'),
    selectRadios('Restrict'),
    pressButtons('Save and next'),
  ),
  defineState(
    'sort-finished',
    { day: 3 },
    openTab('Program'),
    pressButtons('Day 2, done', 'Sort your list'),
  ),
  defineState(
    'sort-empty',
    { day: 2, records: NO_RECORDS },
    pressButtons('Open day 2', 'Sort your list'),
  ),
  defineState('edit-item', { day: 12 }, pressButtons('My rules', /^WhatsApp/)),
  defineState(
    'discard-changes',
    { day: 12 },
    pressButtons('My rules', /^Maps/),
    fillField('Name', 'Map'),
    pressButtons('Back'),
  ),
  defineState('replacements', { day: 3 }, pressButtons('Open day 3', 'Plan replacements')),
  defineState(
    'edit-replacement',
    { day: 3 },
    pressButtons('Open day 3', 'Plan replacements', /^YouTube/),
  ),
  defineState(
    'checklist',
    { day: 4 },
    pressButtons('Open day 4', 'Open the checklist'),
    toggleCheckboxes('Uninstall YouTube'),
  ),
  defineState(
    'checklist-empty',
    { day: 4, records: NO_RECORDS },
    pressButtons('Open day 4', 'Open the checklist'),
  ),

  defineState('rules', { day: 12 }, pressButtons('My rules')),
  defineState(
    'rules-longest-text',
    { day: 12 },
    pressButtons('My rules', /^WhatsApp/),
    fillField('Name', 'W'.repeat(60)),
    fillField('Your rule', 'Only after dark, '.repeat(8) + 'once'),
    pressButtons('Save'),
  ),
  defineState('rules-empty', EMPTY_APP, pressButtons('My rules')),
  defineState(
    'slip',
    { day: 12 },
    pressButtons('My rules', 'Note a slip'),
    selectRadios('YouTube'),
  ),
  defineState(
    'slip-reply',
    { day: 12 },
    pressButtons('My rules', 'Note a slip'),
    selectRadios('YouTube', 'Habit'),
    pressButtons('Save'),
  ),
  defineState('slips', { day: 12 }, pressButtons('My rules', 'Past slips')),
  defineState(
    'reintroduce',
    { day: 28 },
    pressButtons('Open day 28', 'Reintroduce'),
    selectRadios('A little', 'No', 'Stays removed'),
  ),
  defineState(
    'reintroduce-rule',
    { day: 28 },
    pressButtons('Open day 28', 'Reintroduce'),
    selectRadios('Craft', 'Bring back'),
  ),
  defineState('reintroduce-summary', { day: 31 }, openTab('Program'), pressButtons('Reintroduce')),
  defineState('review', { day: 14 }, pressButtons('Review')),
  defineState('review-saved', { day: 15 }, openTab('Program'), pressButtons(/^Week 2 review/)),

  defineState(
    'review-unsaved-changes',
    { day: 15 },
    openTab('Program'),
    pressButtons(/^Week 2 review/, 'Edit answers'),
    fillField('What helped this week?', 'Early nights'),
    pressButtons('Back', /^Week 2 review/),
  ),
  defineState(
    'reintroduce-skip-rule',
    { day: 28 },
    pressButtons('Open day 28', 'Reintroduce'),
    selectRadios('Bring back'),
    pressButtons('No alerts', 'Later'),
  ),
  defineState(
    'journal-old-draft',
    { day: 12 },
    pressButtons('Write'),
    fillField('Your entry', 'Half a thought'),
    pressButtons('Back'),
    advanceClock('48:00:00'),
    pressButtons('Write'),
  ),
  defineState('journal', { day: 12 }, openTab('Journal')),
  defineState('journal-empty', EMPTY_APP, openTab('Journal')),
  defineState(
    'journal-editor',
    { day: 12 },
    pressButtons('Write'),
    fillField('Your entry', 'Called instead of sending the photo. We talked for forty minutes.'),
    selectRadios(/^Mood 4/),
  ),
  defineState(
    'journal-after-midnight',
    { day: 12, now: '2027-03-12T00:40:00Z' },
    pressButtons('Write', 'Save'),
  ),
  defineState(
    'journal-delete',
    { day: 12 },
    openTab('Journal'),
    pressButtons(/^Thu 11 Mar/, 'Delete entry'),
  ),
  defineState('solitude', { day: 12 }, pressButtons('Timer', 'Start'), advanceClock('12:34')),
  defineState(
    'solitude-expired',
    { day: 12 },
    pressButtons('Timer', 'Start'),
    advanceClock('13:00:00'),
  ),
  defineState('solitude-sessions', { day: 12 }, pressButtons('Timer', 'Past sessions')),
  defineState('solitude-edit', { day: 12 }, pressButtons('Timer', 'Past sessions', /Thu 11 Mar/)),

  defineState('offline', { day: 12 }, openTab('Offline Life')),
  defineState('offline-empty', EMPTY_APP, openTab('Offline Life')),
  defineState(
    'offline-suggestions',
    { day: 12 },
    openTab('Offline Life'),
    selectRadios('Suggestions'),
  ),
  defineState('suggestions', { day: 9 }, pressButtons('Open day 9', 'Suggestions')),
  defineState('edit-activity', { day: 12 }, openTab('Offline Life'), pressButtons(/^Sketching/)),
  defineState(
    'log-activity',
    { day: 12 },
    pressButtons('Log activity'),
    selectRadios('Reading'),
    fillField('Minutes', '1.5'),
    pressButtons('Save'),
  ),
  defineState('add-activity', EMPTY_APP, pressButtons('Log activity', 'Add an activity')),
  defineState('activity-history', { day: 12 }, openTab('Offline Life'), pressButtons('History')),

  defineState('insights', { day: 28 }, openTab('Insights'), selectRadios('30 days')),
  defineState('insights-one-point', { day: 2, isUnlocked: true }, openTab('Insights')),
  defineState(
    'insights-list',
    { day: 12 },
    openTab('Insights'),
    pressButtons(/^Show as a list: Solitude/),
  ),
  defineState('insights-empty', EMPTY_APP, openTab('Insights')),
  defineState('insights-locked', { day: 2 }, openTab('Insights'), pressButtons('Back')),
  defineState('paywall', { day: 2 }, openTab('Insights')),
  defineState(
    'paywall-loading',
    { day: 2, devSettings: { storeOutcome: 'unresponsive' } },
    openTab('Insights'),
  ),
  defineState(
    'paywall-unavailable',
    { day: 2, devSettings: { storeOutcome: 'unreachable' } },
    openTab('Insights'),
  ),

  defineState('settings', { day: 12 }, pressButtons('Settings'), toggleReminder),
  defineState(
    'settings-permission-denied',
    { day: 2, devSettings: { notificationPermission: 'denied' } },
    pressButtons('Settings'),
    toggleReminder,
    pressButtons('Restore'),
  ),
  defineState('settings-delete', { day: 12 }, pressButtons('Settings', 'Delete all data')),
  defineState('load-problem', {
    day: 12,
    rawEntries: { journal: '{"version":1,"records":[{"id"' },
  }),
];

export async function openScreenState(app, { launchOptions, steps }) {
  await app.launchApp(launchOptions);
  for (const runStep of steps) await runStep(app);
  // Finishes the fade on entry.
  await app.page.clock.runFor(300);
}
