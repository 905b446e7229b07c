import { QUOTES } from '@/content';
import { buildWidgetContent } from '@/domain/widgets';

import { createTaskQueue } from './async';
import { readClock } from './clock';
import { getRecords } from './records';
import { getServices } from './services';

const enqueueTask = createTaskQueue();

export function syncWidgets(): Promise<void> {
  return enqueueTask(() => {
    const records = { profile: getRecords('profile'), programs: getRecords('programs') };
    return getServices().widgets.publishContent(
      buildWidgetContent(records, QUOTES, readClock().date),
    );
  });
}
