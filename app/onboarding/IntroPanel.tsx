import type { ReactElement } from 'react';

import { ActionButton } from '@/app/forms/ActionButton';
import { useAndroidBack } from '@/app/navigation/useAndroidBack';
import { Illustration, type IllustrationName } from '@/components/art/Illustration';
import { Button } from '@/components/common/Button';
import { Caption, Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';
import { FREE_TIER_NOTE } from '@/content/labels';
import { requireDefined } from '@/domain/assertions';
import { importData } from '@/stores/userData';

interface Panel {
  illustration: IllustrationName;
  title: string;
  body: string;
  note: string;
}

const PANELS: Panel[] = [
  {
    illustration: 'field',
    title: 'A field, rested on purpose',
    body: 'Fallow guides you through thirty days with only the technology you need, so that you can see what else wants to grow.',
    note: 'No account, no tracking, no ads. What you write stays on this phone.',
  },
  {
    illustration: 'values',
    title: 'Start from what matters',
    body: 'You choose a few values first. Then you weigh each app and device against them: keep it, restrict it, or remove it for the month.',
    note: 'Fallow blocks nothing and measures no screen time. It asks, and you decide.',
  },
  {
    illustration: 'month',
    title: 'Then decide what returns',
    body: 'Each day has one small task and one question. At the end you bring back only what earns its place, and you will need this app less.',
    note: FREE_TIER_NOTE,
  },
];

export const INTRO_PANEL_COUNT = PANELS.length;

interface IntroPanelProps {
  panelIndex: number;
  onBack?(): void;
  onContinue(): void;
}

export function IntroPanel({ panelIndex, onBack, onContinue }: IntroPanelProps): ReactElement {
  const panel = requireDefined(PANELS[panelIndex], `the panel at index ${panelIndex}`);
  useAndroidBack(onBack);

  const continueButton = <Button variant="filled" label="Continue" onPress={onContinue} />;
  return (
    <Page footer={<BottomBar mainAction={continueButton} onBack={onBack} />}>
      <Heading metadata={`Fallow | ${panelIndex + 1} of ${PANELS.length}`} title={panel.title} />
      <Illustration name={panel.illustration} />
      <Card>
        <Text size="heading">{panel.body}</Text>
        <Caption>{panel.note}</Caption>
      </Card>
      {panelIndex === 0 && (
        <ActionButton
          label="Bring in an export"
          icon="download"
          failureMessage="The file could not be read or saved, so nothing was brought in. Check that your phone has free space, then try again."
          action={importData}
        />
      )}
    </Page>
  );
}
