import { type ReactElement, useState } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { createOptions, RadioGroup } from '@/components/common/RadioGroup';
import { BottomBar } from '@/components/ui/BottomBar';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';

import { ActivityList } from './ActivityList';
import { SuggestionList } from './SuggestionList';

type ListName = 'activities' | 'suggestions';

const LIST_OPTIONS = createOptions<ListName>({
  activities: 'My activities',
  suggestions: 'Suggestions',
});

export function OfflineLifeScreen(): ReactElement {
  const { navigate } = useStackNavigation();
  const [listName, setListName] = useState<ListName>('activities');

  const footer = (
    <BottomBar
      secondaryAction={<Button label="History" onPress={() => navigate('ActivityLogs')} />}
      mainAction={
        <Button
          variant="filled"
          label="Log activity"
          onPress={() => navigate('EditActivityLog', {})}
        />
      }
    />
  );
  return (
    <Page footer={footer}>
      <Heading metadata="What the free time is for" title="Offline Life" />
      <RadioGroup
        label="Show"
        options={LIST_OPTIONS}
        columnCount={2}
        value={listName}
        onChange={setListName}
      />
      {listName === 'activities' ? <ActivityList /> : <SuggestionList />}
    </Page>
  );
}
