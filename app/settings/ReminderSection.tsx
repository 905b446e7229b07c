import type { ReactElement } from 'react';

import { ActionButton } from '@/app/forms/ActionButton';
import { useAction } from '@/app/forms/useAction';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { Toggle } from '@/components/common/Toggle';
import { Section } from '@/components/ui/Section';
import { SettingRow } from '@/components/ui/SettingRow';
import { useProfile } from '@/stores/profile';
import { enableReminder, setReminderTime, useReminderStore } from '@/stores/reminder';
import { getServices } from '@/stores/services';

export function ReminderSection(): ReactElement {
  const { pickers, reminders } = getServices();
  const reminderTime = useProfile()?.reminderTime ?? null;
  const { isPermissionDenied, hasSyncFailed } = useReminderStore();
  const { runTask, failure } = useAction();
  return (
    <Section title="Reminder">
      <SettingRow label="Daily reminder">
        <Toggle
          label="Daily reminder"
          value={reminderTime !== null}
          onChange={(isOn) => runTask(() => (isOn ? enableReminder() : setReminderTime(null)))}
        />
      </SettingRow>
      {reminderTime !== null && (
        <SettingRow label="Time">
          <pickers.TimePicker
            label="Reminder time"
            value={reminderTime}
            onChange={(time) => runTask(() => setReminderTime(time), time)}
          />
        </SettingRow>
      )}
      <ErrorNotice message={failure} />
      {hasSyncFailed && (
        <Notice
          kind="error"
          message="Your phone did not accept the change. Fallow will try again when you next open it."
        />
      )}
      {isPermissionDenied && (
        <>
          <Notice
            kind="info"
            message="Notifications are turned off for Fallow. Allow them, then turn the reminder on."
          />
          <ActionButton
            label="Open system settings"
            icon="external-link"
            failureMessage="The settings could not be opened. Find Fallow in your phone’s Settings app."
            action={() => reminders.openSystemSettings()}
          />
        </>
      )}
    </Section>
  );
}
