import { useState } from 'react';

import { useAction } from '@/app/forms/useAction';
import type { NoticeProps } from '@/components/common/Notice';
import type { UnlockResult } from '@/stores/unlock';

export const RESULT_NOTICES: Record<UnlockResult, NoticeProps | undefined> = {
  unlocked: { kind: 'success', message: 'Everything is unlocked.' },
  cancelled: undefined,
  pending: {
    kind: 'info',
    message: 'Your purchase is waiting for approval. Fallow will unlock when it goes through.',
  },
  failed: { kind: 'error', message: 'The purchase did not go through. You can try again.' },
  not_found: { kind: 'info', message: 'No earlier purchase was found for this store account.' },
  unavailable: { kind: 'error', message: 'Store unavailable, try again later.' },
};

interface StoreRequest {
  isRunning: boolean;
  notice: NoticeProps | undefined;
  sendRequest(request: () => Promise<UnlockResult>): void;
  clearNotice(): void;
}

/** Runs a purchase or a restore, and describes its result. */
export function useStoreRequest(): StoreRequest {
  const { runTask, isRunning, failure } = useAction(
    'Your purchase is safe, but it could not be saved on this phone. Free some space, then tap Restore.',
  );
  const [notice, setNotice] = useState<NoticeProps>();

  function sendRequest(request: () => Promise<UnlockResult>): void {
    runTask(async () => {
      setNotice(undefined);
      setNotice(RESULT_NOTICES[await request()]);
    });
  }

  return {
    isRunning,
    notice: failure ? { kind: 'error', message: failure } : notice,
    sendRequest,
    clearNotice: () => setNotice(undefined),
  };
}
