import { countCodePoints, formatCount, formatDuration, formatNames } from '@/domain/text';

test.each([
  ['', 0],
  ['静かな夜', 4],
  ['a🌱', 2],
  ['👨‍👩‍👧', 5],
  ['\uD83Ca', 2],
])('countCodePoints counts %j as %i', (text, expectedCount) => {
  expect(countCodePoints(text)).toBe(expectedCount);
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1825, '1,825 entries'],
  [1_234_567, '1,234,567 entries'],
])('formatCount formats %i as %p', (count, expectedText) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expectedText);
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [125, '2 h 05'],
  [109_500, '1,825 h'],
])('formatDuration formats %i minutes as %p', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [[], ''],
  [['Rest'], 'Rest'],
  [['Rest', 'Play'], 'Rest and Play'],
  [['Rest', 'Play', 'Faith'], 'Rest, Play and Faith'],
])('formatNames formats %j as %p', (names, expectedText) => {
  expect(formatNames(names.map((name) => ({ name })))).toBe(expectedText);
});
