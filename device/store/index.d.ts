// The exports that index.ios.ts and index.android.ts both provide.
import type { Store } from '@/services/store';

export const deviceStore: Store;
