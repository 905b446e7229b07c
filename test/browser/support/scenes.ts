import { EMPTY_APP, NO_HISTORY, NO_PROGRAM, NO_RECORDS } from './launchOptions';

function defineScene(name, launchOptions, ...steps) {
  return { name, launchOptions, steps };
}

const tap =
  (...names) =>
  (app) =>
    app.tap(...names);
const choose =
  (...names) =>
  (app) =>
    app.choose(...names);
const check =
  (...names) =>
  (app) =>
    app.check(...names);
const fill = (label, text) => (app) => app.fill(label, text);
const openTab = (name) => (app) => app.openTab(name);
const advanceClock = (duration) => (app) => app.page.clock.fastForward(duration);
const toggleReminder = (app) => app.toggleReminder();
const skipIntro = (app) => app.skipIntro();

/** Every screen and state of the app, and the steps that reach it. */
export const SCENES = [
  defineScene('intro-1', {}),
  defineScene('intro-2', {}, tap('Continue')),
  defineScene('intro-3', {}, tap('Continue', 'Continue')),
  defineScene('values-picker', {}, skipIntro, check('Family', 'Rest', 'Craft')),
  defineScene(
    'values-limit',
    {},
    skipIntro,
    check('Family', 'Rest', 'Craft', 'Play', 'Faith', 'Focus'),
  ),
  defineScene('values-custom', {}, skipIntro, tap('Custom value', 'Add')),
  defineScene('values-meanings', {}, skipIntro, check('Family', 'Rest', 'Craft'), tap('Continue')),
  defineScene('values-rename', { day: 12 }, tap('Settings', 'Edit values', 'Continue')),

  defineScene('today-no-program', NO_PROGRAM),
  defineScene('today-begin', NO_PROGRAM, tap('Begin the reset')),
  defineScene('today-scheduled', NO_PROGRAM, tap('Begin the reset', 'Start on that day')),
  defineScene('today', { day: 12 }),
  defineScene('today-behind', EMPTY_APP),
  defineScene('today-locked', { day: 8, isUnlocked: false }),
  defineScene('today-paused', { day: 12 }, tap('Settings', 'Pause program', 'Back')),
  defineScene('today-complete', { day: 31 }, tap('Settings'), toggleReminder, tap('Back')),
  defineScene('today-complete-unpaid', {
    day: 31,
    isUnlocked: false,
    records: { itemDecisions: [] },
  }),

  defineScene('program', { day: 12 }, openTab('Program')),
  defineScene('program-complete', { day: 31 }, openTab('Program')),
  defineScene('program-locked-day', NO_PROGRAM, openTab('Program'), tap('Day 2, locked')),
  defineScene('day-detail', { day: 1 }, tap('Open day 1')),
  defineScene('day-detail-done', { day: 12 }, openTab('Program'), tap('Day 7, done')),
  defineScene(
    'rate-values',
    { day: 1 },
    tap('Open day 1', 'Rate your values'),
    choose(/^Family 2/),
    tap('Save'),
  ),
  defineScene('first-week', { day: 27 }, tap('Open day 27', 'Read week one')),
  defineScene(
    'first-week-empty',
    { day: 27, records: NO_HISTORY },
    tap('Open day 27', 'Read week one'),
  ),

  defineScene('inventory', { day: 12 }, tap('My rules', 'Inventory')),
  defineScene('inventory-empty', EMPTY_APP, tap('Inventory')),
  defineScene(
    'list-items',
    { day: 1 },
    tap('Open day 1', 'List technology'),
    fill('Type a name, or tap below', 'Chess'),
    tap('Add'),
  ),
  defineScene(
    'sort',
    { day: 2 },
    tap('Open day 2', 'Sort your list'),
    choose('Craft', 'Restrict'),
    tap('Laptop only'),
  ),
  defineScene(
    'sort-errors',
    { day: 2 },
    tap('Open day 2', 'Sort your list'),
    choose('Restrict'),
    tap('Save and next'),
  ),
  defineScene(
    'sort-finished',
    { day: 3 },
    openTab('Program'),
    tap('Day 2, done', 'Sort your list'),
  ),
  defineScene('sort-empty', { day: 2, records: NO_RECORDS }, tap('Open day 2', 'Sort your list')),
  defineScene('edit-item', { day: 12 }, tap('My rules', /^WhatsApp/)),
  defineScene(
    'discard-changes',
    { day: 12 },
    tap('My rules', /^Maps/),
    fill('Name', 'Map'),
    tap('Back'),
  ),
  defineScene('replacements', { day: 3 }, tap('Open day 3', 'Plan replacements')),
  defineScene('edit-replacement', { day: 3 }, tap('Open day 3', 'Plan replacements', /^YouTube/)),
  defineScene(
    'checklist',
    { day: 4 },
    tap('Open day 4', 'Open the checklist'),
    check('Uninstall YouTube'),
  ),
  defineScene(
    'checklist-empty',
    { day: 4, records: NO_RECORDS },
    tap('Open day 4', 'Open the checklist'),
  ),

  defineScene('rules', { day: 12 }, tap('My rules')),
  defineScene(
    'rules-longest-text',
    { day: 12 },
    tap('My rules', /^WhatsApp/),
    fill('Name', 'W'.repeat(60)),
    fill('Your rule', 'Only after dark, '.repeat(8) + 'once'),
    tap('Save'),
  ),
  defineScene('rules-empty', EMPTY_APP, tap('My rules')),
  defineScene('slip', { day: 12 }, tap('My rules', 'Note a slip'), choose('YouTube')),
  defineScene(
    'slip-reply',
    { day: 12 },
    tap('My rules', 'Note a slip'),
    choose('YouTube', 'Habit'),
    tap('Save'),
  ),
  defineScene('slips', { day: 12 }, tap('My rules', 'Past slips')),
  defineScene(
    'reintroduce',
    { day: 28 },
    tap('Open day 28', 'Reintroduce'),
    choose('A little', 'No', 'Stays removed'),
  ),
  defineScene(
    'reintroduce-rule',
    { day: 28 },
    tap('Open day 28', 'Reintroduce'),
    choose('Craft', 'Bring back'),
  ),
  defineScene('reintroduce-summary', { day: 31 }, openTab('Program'), tap('Reintroduce')),
  defineScene('review', { day: 14 }, tap('Review')),
  defineScene('review-saved', { day: 15 }, openTab('Program'), tap(/^Week 2 review/)),

  defineScene('journal', { day: 12 }, openTab('Journal')),
  defineScene('journal-empty', EMPTY_APP, openTab('Journal')),
  defineScene(
    'journal-editor',
    { day: 12 },
    tap('Write'),
    fill('Your entry', 'Called instead of sending the photo. We talked for forty minutes.'),
    choose(/^Mood 4/),
  ),
  defineScene(
    'journal-after-midnight',
    { day: 12, now: '2027-03-12T00:40:00Z' },
    tap('Write', 'Save'),
  ),
  defineScene(
    'journal-delete',
    { day: 12 },
    openTab('Journal'),
    tap(/^Thu 11 Mar/, 'Delete entry'),
  ),
  defineScene('solitude', { day: 12 }, tap('Timer', 'Start'), advanceClock('12:34')),
  defineScene('solitude-expired', { day: 12 }, tap('Timer', 'Start'), advanceClock('13:00:00')),
  defineScene('solitude-sessions', { day: 12 }, tap('Timer', 'Past sessions')),
  defineScene('solitude-edit', { day: 12 }, tap('Timer', 'Past sessions', /Thu 11 Mar/)),

  defineScene('offline', { day: 12 }, openTab('Offline Life')),
  defineScene('offline-empty', EMPTY_APP, openTab('Offline Life')),
  defineScene('offline-suggestions', { day: 12 }, openTab('Offline Life'), choose('Suggestions')),
  defineScene('suggestions', { day: 9 }, tap('Open day 9', 'Suggestions')),
  defineScene('edit-activity', { day: 12 }, openTab('Offline Life'), tap(/^Sketching/)),
  defineScene(
    'log-activity',
    { day: 12 },
    tap('Log activity'),
    choose('Reading'),
    fill('Minutes', '1.5'),
    tap('Save'),
  ),
  defineScene('add-activity', EMPTY_APP, tap('Log activity', 'Add an activity')),
  defineScene('activity-history', { day: 12 }, openTab('Offline Life'), tap('History')),

  defineScene('insights', { day: 28 }, openTab('Insights'), choose('30 days')),
  defineScene('insights-one-point', { day: 2, isUnlocked: true }, openTab('Insights')),
  defineScene('insights-list', { day: 12 }, openTab('Insights'), tap(/^Show as a list: Solitude/)),
  defineScene('insights-empty', EMPTY_APP, openTab('Insights')),
  defineScene('insights-locked', { day: 2 }, openTab('Insights'), tap('Back')),
  defineScene('paywall', { day: 2 }, openTab('Insights')),
  defineScene(
    'paywall-loading',
    { day: 2, devSettings: { storeOutcome: 'unresponsive' } },
    openTab('Insights'),
  ),
  defineScene(
    'paywall-unavailable',
    { day: 2, devSettings: { storeOutcome: 'unreachable' } },
    openTab('Insights'),
  ),

  defineScene('settings', { day: 12 }, tap('Settings'), toggleReminder),
  defineScene(
    'settings-permission-denied',
    { day: 2, devSettings: { notificationPermission: 'denied' } },
    tap('Settings'),
    toggleReminder,
    tap('Restore'),
  ),
  defineScene('settings-delete', { day: 12 }, tap('Settings', 'Delete all data')),
  defineScene('load-problem', {
    day: 12,
    rawEntries: { journal: '{"version":1,"records":[{"id"' },
  }),
];

export async function openScene(app, { launchOptions, steps }) {
  await app.launch(launchOptions);
  for (const runStep of steps) await runStep(app);
  // Finishes the fade on entry.
  await app.page.clock.runFor(300);
}
