import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { Button } from '@/components/common/Button';

import { SuggestionList } from './SuggestionList';

export function SuggestionsScreen({
  navigation: { navigate },
}: ScreenProps<'Suggestions'>): ReactElement {
  return (
    <StackPage
      metadata="Offline Life"
      title="Suggestions"
      mainAction={
        <Button label="New activity" icon="plus" onPress={() => navigate('EditActivity', {})} />
      }
    >
      <SuggestionList />
    </StackPage>
  );
}
