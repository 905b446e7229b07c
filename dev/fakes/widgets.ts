import type { WidgetContent } from '@/domain/widgets';
import type { Widgets } from '@/services/widgets';
import { create } from 'zustand';

export const usePublishedContent = create<WidgetContent>(() => ({ status: 'empty' }));

export const fakeWidgets: Widgets = {
  publishContent: async (content) => usePublishedContent.setState(content, true),
};
