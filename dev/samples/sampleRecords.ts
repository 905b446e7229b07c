import type { OfflineActivity } from '@/domain/records/activities';
import type { TechItem } from '@/domain/records/inventory';
import type { Value } from '@/domain/records/profile';
import type { WeeklyReview } from '@/domain/records/review';

export const VALUES: Value[] = [
  { id: 'family', name: 'Family', meaning: 'dinner with nobody looking down' },
  { id: 'rest', name: 'Rest', meaning: 'asleep before midnight' },
  { id: 'craft', name: 'Craft', meaning: 'one drawing finished every week' },
];

export const INTENTION = 'I want my evenings back for the people at my table.';

export const ACTIVITIES: Omit<OfflineActivity, 'fromSuggestion' | 'archived'>[] = [
  { id: 'sketching', name: 'Sketching', category: 'craft', valueLink: 'craft' },
  { id: 'reading', name: 'Reading', category: 'learning', valueLink: 'rest' },
  { id: 'meal', name: 'A shared meal', category: 'social', valueLink: 'family' },
];

export const ITEMS: (Pick<TechItem, 'id' | 'name' | 'kind'> & Partial<TechItem>)[] = [
  {
    id: 'youtube',
    name: 'YouTube',
    kind: 'app',
    decision: 'remove',
    replacement: { moment: 'After 22:00', activityId: 'sketching' },
  },
  {
    id: 'instagram',
    name: 'Instagram',
    kind: 'app',
    decision: 'remove',
    replacement: { moment: 'In a queue', activityId: 'reading' },
  },
  { id: 'news', name: 'News', kind: 'service', decision: 'remove' },
  { id: 'tablet', name: 'Tablet', kind: 'device', decision: 'remove' },
  {
    id: 'whatsapp',
    name: 'WhatsApp',
    kind: 'app',
    decision: 'restrict',
    rule: 'Family group only, at 12:30 and 18:00.',
    valueLink: 'family',
  },
  {
    id: 'slack',
    name: 'Slack',
    kind: 'app',
    decision: 'restrict',
    rule: 'Laptop only, 9:00 to 17:30.',
    practicalNeed: true,
  },
  { id: 'maps', name: 'Maps', kind: 'app', decision: 'keep', practicalNeed: true },
];

export const ENTRY_TEXTS = [
  'Reached for the phone twice at breakfast. The second time I laughed.',
  'A long evening. Drew the kettle three times and it still looks like a hen.',
  'Called instead of sending the photo. We talked for forty minutes.',
  'Tired and restless. Read six pages and went to bed early, which counts.',
  'Nobody had a screen at dinner, and we sat there until the candles were low.',
];

export const REVIEW_ANSWERS: WeeklyReview['answers'] = [
  'The sketchbook on the sofa.',
  'The weather app, oddly.',
  'Charge the phone in the kitchen.',
];
