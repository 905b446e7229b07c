// Options for `AppDriver.launchApp`, and collections to pass in their `records`.

export const NO_HISTORY = {
  journal: [],
  solitude: [],
  activityLogs: [],
  dayProgress: [],
  reviews: [],
  slips: [],
};
export const NO_RECORDS = {
  ...NO_HISTORY,
  items: [],
  itemDecisions: [],
  activities: [],
  valueRatings: [],
};

export const EMPTY_APP = { day: 12, records: NO_RECORDS };
export const NO_PROGRAM = { day: 1, records: { ...NO_RECORDS, programs: [] } };

/** Day 12, with 1,400 of its 1,440 minutes logged as solitude. */
export const NEARLY_FULL_DAY = {
  day: 12,
  records: {
    solitude: ['first', 'second'].map((id) => ({
      id,
      date: '2027-03-12',
      minutes: 700,
      source: 'manual',
      note: '',
    })),
  },
};

/** Wide enough for the dev panel. */
export const WIDE_VIEWPORT = { width: 1200, height: 800 };
