import { deviceWidgets } from '@/device/widgets';

import { getPropsAt, widgetKit } from './fakes/iosWidgets';
import { setDeviceTimeZone } from './fakes/timeZone';
import { MESSAGE_CASES, PUBLISH_INSTANT, UNLOCKED_CASES, UNLOCKED_CONTENT } from './widgetFixtures';

function getLinesAt(instant) {
  const { body, caption } = getPropsAt(instant);
  return caption ? [body, caption] : [body];
}

function listLeafValues(value) {
  return value instanceof Object ? Object.values(value).flatMap(listLeafValues) : [value];
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(PUBLISH_INSTANT) });
  setDeviceTimeZone('America/New_York');
  await deviceWidgets.publishContent(UNLOCKED_CONTENT);
});

test.each(UNLOCKED_CASES)('at %s the timeline shows %j', (instant, expectedLines) => {
  expect(getLinesAt(instant)).toEqual(expectedLines);
});

test.each(MESSAGE_CASES)('%s content replaces the whole timeline', async (status, expectedLine) => {
  await deviceWidgets.publishContent({ status });
  expect(widgetKit.timeline).toHaveLength(1);
  expect(getLinesAt(PUBLISH_INSTANT)).toEqual([expectedLine]);
});

test('props contain only strings, since UserDefaults cannot store null', () => {
  const values = widgetKit.timeline.flatMap((entry) => listLeafValues(entry.props));
  expect(new Set(values.map((value) => typeof value))).toEqual(new Set(['string']));
});

test('publishing after a zone change moves the midnights', async () => {
  setDeviceTimeZone('Asia/Tokyo');
  await deviceWidgets.publishContent(UNLOCKED_CONTENT);
  expect(widgetKit.timeline[1].date).toEqual(new Date('2027-03-13T00:00:00+09:00'));
});

test('entries stay in order when midnight passes just before publishing', async () => {
  jest.setSystemTime(new Date('2027-03-13T00:00:01-05:00'));
  await deviceWidgets.publishContent(UNLOCKED_CONTENT);

  const dates = widgetKit.timeline.map((entry) => entry.date);
  expect(dates).toEqual(dates.toSorted((first, second) => first - second));
});
