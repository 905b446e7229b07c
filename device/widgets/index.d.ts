// The exports that index.ios.ts and index.android.tsx both provide.
import type { Widgets } from '@/services/widgets';

export const deviceWidgets: Widgets;

/** Must run when the entry file loads, because Android starts the task with no screen mounted. */
export function registerWidgetTask(): void;
