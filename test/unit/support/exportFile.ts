import { serializeExport } from '@/storage/exportFile';

import { buildCompleteDataset } from './datasets';
import { NOW } from './records';

/** The export of `buildCompleteDataset(records)`. */
export function buildExportText(records) {
  return serializeExport(buildCompleteDataset(records), NOW);
}
