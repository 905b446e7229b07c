import type { ReactElement } from 'react';

import { ActionButton } from '@/app/forms/ActionButton';
import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/ui/Section';
import { SettingRow } from '@/components/ui/SettingRow';
import { SUGGESTIONS } from '@/content';
import { CATEGORY_LABELS } from '@/content/labels';
import type { Suggestion } from '@/domain/content';
import { findByName } from '@/domain/names';
import { CATEGORIES } from '@/domain/records/activities';
import { addActivityByName, useActivities } from '@/stores/activities';

function SuggestionRow({ suggestion: { name } }: { suggestion: Suggestion }): ReactElement {
  const { navigate } = useStackNavigation();
  const activity = findByName(useActivities(), name);
  return (
    <SettingRow label={name}>
      {activity ? (
        <Button
          isCompact
          label="Added"
          icon="check"
          accessibilityLabel={`Added ${name}, edit`}
          onPress={() => navigate('EditActivity', { activityId: activity.id })}
        />
      ) : (
        <ActionButton
          isCompact
          label="Add"
          icon="plus"
          accessibilityLabel={`Add ${name}`}
          action={() => addActivityByName(name)}
        />
      )}
    </SettingRow>
  );
}

export function SuggestionList(): ReactElement[] {
  return CATEGORIES.map((category) => (
    <Section key={category} title={CATEGORY_LABELS[category]}>
      {SUGGESTIONS.filter((suggestion) => suggestion.category === category).map((suggestion) => (
        <SuggestionRow key={suggestion.id} suggestion={suggestion} />
      ))}
    </Section>
  ));
}
