import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { useOpenPaidScreen } from '@/app/paywall/useOpenPaidScreen';
import { Button } from '@/components/common/Button';
import type { Tool } from '@/domain/content';
import { getRatingDay } from '@/domain/ratings';
import { getWeekOfDay } from '@/domain/reviews';

import { useFinishedTools } from './useFinishedTools';

interface ToolButtonProps {
  tool: Tool;
  programId: string;
  dayNumber: number;
}

export function ToolButton({ tool, programId, dayNumber }: ToolButtonProps): ReactElement {
  const { navigate } = useStackNavigation();
  const openPaidScreen = useOpenPaidScreen();
  const isFinished = useFinishedTools(programId, dayNumber)[tool];

  const buttons: Record<Tool, { label: string; onPress(): void }> = {
    rateValues: {
      label: 'Rate your values',
      onPress: () => navigate('RateValues', { programId, dayNumber: getRatingDay(dayNumber) }),
    },
    listItems: { label: 'List technology', onPress: () => navigate('ListItems') },
    sortItems: { label: 'Sort your list', onPress: () => navigate('SortItems') },
    replacements: { label: 'Plan replacements', onPress: () => navigate('Replacements') },
    checklist: { label: 'Open the checklist', onPress: () => navigate('Checklist') },
    inventory: { label: 'Inventory', onPress: () => navigate('Inventory') },
    rules: { label: 'My rules', onPress: () => navigate('Rules') },
    journal: { label: 'Write it down', onPress: () => navigate('EditEntry', {}) },
    firstWeek: { label: 'Read week one', onPress: () => navigate('FirstWeek', { programId }) },
    solitude: { label: 'Solitude timer', onPress: () => navigate('Solitude') },
    suggestions: { label: 'Suggestions', onPress: () => navigate('Suggestions') },
    activityHistory: { label: 'See what you did', onPress: () => navigate('ActivityLogs') },
    logActivity: { label: 'Log activity', onPress: () => navigate('EditActivityLog', {}) },
    review: {
      label: 'Weekly review',
      onPress: () => openPaidScreen('Review', { programId, week: getWeekOfDay(dayNumber) }),
    },
    reintroduce: {
      label: 'Reintroduce',
      onPress: () => openPaidScreen('Reintroduce', { programId }),
    },
  };
  return <Button icon={isFinished ? 'check' : undefined} {...buttons[tool]} />;
}
