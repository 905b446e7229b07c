import type { WidgetContent } from '@/domain/widgets';

export interface Widgets {
  /** Replaces all earlier content and redraws every widget. */
  publishContent(content: WidgetContent): Promise<void>;
}
