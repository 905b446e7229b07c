import type { ReactElement } from 'react';

import { useAction } from '@/app/forms/useAction';
import { ErrorNotice } from '@/components/common/Notice';
import { createOptions, RadioGroup } from '@/components/common/RadioGroup';
import { Section } from '@/components/ui/Section';
import type { Appearance } from '@/domain/records/profile';
import { updateProfile, useProfile } from '@/stores/profile';

const APPEARANCE_OPTIONS = createOptions<Appearance>({
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export function AppearanceSection(): ReactElement {
  const profile = useProfile();
  const { runTask, failure } = useAction();
  return (
    <Section title="Appearance">
      <RadioGroup
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        columnCount={3}
        value={profile?.appearance ?? null}
        onChange={(appearance) => runTask(() => updateProfile({ appearance }), appearance)}
      />
      <ErrorNotice message={failure} />
    </Section>
  );
}
