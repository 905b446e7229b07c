import type { ReactElement } from 'react';

import { ActionButton } from '@/app/forms/ActionButton';
import { exportData } from '@/stores/userData';

export function ExportButton({ label = 'Export all data' }: { label?: string }): ReactElement {
  return (
    <ActionButton
      label={label}
      icon="share"
      failureMessage="The export could not be made. Check that your phone has free space, then try again."
      action={exportData}
    />
  );
}
