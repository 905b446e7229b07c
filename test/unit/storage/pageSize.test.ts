import * as v from 'valibot';

import { LENGTH_LIMITS } from '@/domain/fields';
import { QUIET_STEPS } from '@/domain/records/inventory';
import { COLLECTION_NAMES, COLLECTIONS } from '@/storage/collections';
import { serializePage } from '@/storage/pages';

import { buildCompleteDataset } from '../support/datasets';
import { buildPolicy, NOW, TODAY } from '../support/records';

/** JSON escapes a control character in six bytes, which no other code point exceeds. */
function createLargestText(limitName) {
  return '\u0001'.repeat(LENGTH_LIMITS[limitName]);
}

const id = 'i'.repeat(100);
const name = createLargestText('name');
const note = createLargestText('note');
const policy = buildPolicy({
  decision: 'undecided',
  rule: createLargestText('rule'),
  valueLink: id,
});

/** The fields, other than `id`, that take a record of each collection to its largest size. */
const LARGEST_FIELDS = {
  profile: { values: Array(5).fill(id), intention: createLargestText('intention') },
  values: { name: createLargestText('valueName'), meaning: createLargestText('meaning') },
  programs: {
    pausedAt: NOW,
    pausedOn: TODAY,
    pauses: Array(1000).fill({ pausedOn: TODAY, resumedOn: TODAY }),
    completedAt: NOW,
  },
  dayProgress: { programId: id, taskId: id },
  valueRatings: { programId: id, valueId: id },
  items: {
    name,
    ...policy,
    replacement: { moment: createLargestText('moment'), activityId: id },
    doneSteps: QUIET_STEPS,
  },
  itemDecisions: { programId: id, itemId: id, first: policy, second: policy },
  slips: { itemId: id, note },
  journal: { promptId: id, text: createLargestText('journalText') },
  journalDrafts: { promptId: id, text: createLargestText('draftText') },
  solitude: { note },
  timer: { stoppedAt: NOW },
  activities: { name, valueLink: id },
  activityLogs: { activityId: id, note },
  reviews: { programId: id, answers: Array(3).fill(createLargestText('reviewAnswer')) },
  reviewDrafts: { programId: id, answers: Array(3).fill(createLargestText('draftText')) },
};

// A quarantined text has no limit of its own: it is a copy of one of the other pages.
test.each(COLLECTION_NAMES.filter((collection) => collection !== 'quarantine'))(
  'a full page of the largest valid %s records is under 1 MB',
  (collection) => {
    const { schema, pageSize } = COLLECTIONS[collection];
    const [typicalRecord] = buildCompleteDataset()[collection];
    const record = v.parse(schema, { ...typicalRecord, ...LARGEST_FIELDS[collection], id });

    const page = serializePage(Array(pageSize).fill(record));

    expect(LARGEST_FIELDS).toHaveProperty(collection);
    expect(Buffer.byteLength(page)).toBeLessThan(1_000_000);
  },
);
