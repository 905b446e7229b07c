import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { WrapRow } from '@/components/common/layout';
import { createOptions, RadioField } from '@/components/common/RadioGroup';
import { Caption } from '@/components/common/Text';
import { ColorSchemeContext } from '@/components/theme';
import { useToday } from '@/stores/clock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { emitOpenToday } from '@/dev/fakes/appEvents';
import { useScheduledReminder } from '@/dev/fakes/reminders';
import { loadSample } from '@/dev/samples/loadSample';
import { type DevSettings, updateDevSettings, useDevSettings } from '@/dev/settings';

import { WidgetPreview } from './WidgetPreview';

const SAMPLE_DAYS = [2, 12, 28, 31];
const DATE_STEPS = { '−1 day': -1, '+1 day': 1, '+7 days': 7 };
const OUTCOME_OPTIONS = createOptions<DevSettings['storeOutcome']>({
  purchased: 'Purchased',
  already_owned: 'Already owned',
  pending: 'Pending',
  cancelled: 'Cancelled',
  failed: 'Failed',
  unreachable: 'Unreachable',
  unresponsive: 'Unresponsive',
});
const ACCOUNT_OPTIONS = createOptions<DevSettings['storeAccount']>({
  none: 'No purchase',
  restorable: 'Restorable',
  owned: 'Owned',
  revoked: 'Revoked',
});
const PERMISSION_OPTIONS = createOptions({ granted: 'Granted', denied: 'Denied' });

export function DevPanel(): ReactElement {
  const settings = useDevSettings();
  const today = useToday();
  const { time: reminderTime } = useScheduledReminder();
  return (
    <ColorSchemeContext value="dark">
      <ScrollView contentContainerStyle={styles.content}>
        <Field label={`Clock | ${today}`}>
          <WrapRow>
            {Object.entries(DATE_STEPS).map(([label, dayCount]) => (
              <Button
                key={label}
                isCompact
                label={label}
                onPress={() => updateDevSettings({ dayOffset: settings.dayOffset + dayCount })}
              />
            ))}
            <Button
              isCompact
              label="Real date"
              onPress={() => updateDevSettings({ dayOffset: 0 })}
            />
          </WrapRow>
        </Field>
        <Field label="Replace all data with a sample">
          <WrapRow>
            {SAMPLE_DAYS.map((day) => (
              <Button
                key={day}
                isCompact
                label={`Day ${day}`}
                accessibilityLabel={`Sample at day ${day}`}
                onPress={() => loadSample(day)}
              />
            ))}
          </WrapRow>
        </Field>
        <RadioField
          label="Store outcome"
          options={OUTCOME_OPTIONS}
          value={settings.storeOutcome}
          onChange={(storeOutcome) => updateDevSettings({ storeOutcome })}
        />
        <RadioField
          label="Store account"
          options={ACCOUNT_OPTIONS}
          value={settings.storeAccount}
          onChange={(storeAccount) => updateDevSettings({ storeAccount })}
        />
        <RadioField
          label="Notification permission"
          options={PERMISSION_OPTIONS}
          value={settings.notificationPermission}
          onChange={(notificationPermission) => updateDevSettings({ notificationPermission })}
        />
        <Caption>{`Scheduled reminder: ${reminderTime ?? 'none'}`}</Caption>
        <WidgetPreview />
        <Button isCompact label="Run the voice shortcut" onPress={emitOpenToday} />
      </ScrollView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ content: { maxWidth: 480, gap: 16, padding: 20 } });
