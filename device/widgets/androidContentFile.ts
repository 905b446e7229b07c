import { File, Paths } from 'expo-file-system';

import type { WidgetContent } from '@/domain/widgets';

// Both calls are synchronous, so the widget task cannot draw content that was just replaced.

export function writeWidgetContent(content: WidgetContent): void {
  const file = getContentFile();
  file.create({ overwrite: true });
  file.write(JSON.stringify(content));
}

export function readWidgetContent(): WidgetContent {
  try {
    return JSON.parse(getContentFile().textSync()) as WidgetContent;
  } catch {
    // The file is missing until the first launch. Every launch also replaces a truncated one.
    return { status: 'empty' };
  }
}

/** A file, because AsyncStorage has no synchronous calls. */
function getContentFile(): File {
  return new File(Paths.document, 'widget-content.json');
}
