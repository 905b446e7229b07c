import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';

import { ChecklistScreen } from '@/app/inventory/ChecklistScreen';
import { EditItemScreen } from '@/app/inventory/EditItemScreen';
import { EditReplacementScreen } from '@/app/inventory/EditReplacementScreen';
import { InventoryScreen } from '@/app/inventory/InventoryScreen';
import { ListItemsScreen } from '@/app/inventory/ListItemsScreen';
import { ReplacementsScreen } from '@/app/inventory/ReplacementsScreen';
import { SortItemsScreen } from '@/app/inventory/SortItemsScreen';
import { EditEntryScreen } from '@/app/journal/EditEntryScreen';
import { ActivityLogsScreen } from '@/app/offline/ActivityLogsScreen';
import { EditActivityLogScreen } from '@/app/offline/EditActivityLogScreen';
import { EditActivityScreen } from '@/app/offline/EditActivityScreen';
import { SuggestionsScreen } from '@/app/offline/SuggestionsScreen';
import { IntroScreen } from '@/app/onboarding/IntroScreen';
import { PaywallScreen } from '@/app/paywall/PaywallScreen';
import { DayDetailScreen } from '@/app/program/DayDetailScreen';
import { FirstWeekScreen } from '@/app/program/FirstWeekScreen';
import { RateValuesScreen } from '@/app/program/RateValuesScreen';
import { ReintroduceScreen } from '@/app/reintroduce/ReintroduceScreen';
import { ReviewScreen } from '@/app/review/ReviewScreen';
import { EditSlipScreen } from '@/app/rules/EditSlipScreen';
import { RulesScreen } from '@/app/rules/RulesScreen';
import { SlipsScreen } from '@/app/rules/SlipsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { EditSessionScreen } from '@/app/solitude/EditSessionScreen';
import { SessionsScreen } from '@/app/solitude/SessionsScreen';
import { SolitudeScreen } from '@/app/solitude/SolitudeScreen';
import { ValuesScreen } from '@/app/values/ValuesScreen';
import { useTheme } from '@/components/theme';
import { useCurrentValues } from '@/stores/profile';
import { getServices } from '@/stores/services';

import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const { palette, scheme } = useTheme();
  return useMemo(() => {
    const colors = { ...DefaultTheme.colors, background: palette.gradientEnd };
    return { ...DefaultTheme, dark: scheme === 'dark', colors };
  }, [palette, scheme]);
}

/** With Metro's inline requires, `getComponent` defers each screen's module until it first opens. */
export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const theme = useNavigationTheme();
  const isOnboarded = useCurrentValues().length > 0;

  useEffect(() => {
    if (!isOnboarded) return undefined;
    return getServices().appEvents.addOpenTodayListener(() => {
      if (!navigationRef.isReady()) return;
      navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    });
  }, [isOnboarded, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="EditValues" getComponent={() => ValuesScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            <Stack.Screen name="DayDetail" getComponent={() => DayDetailScreen} />
            <Stack.Screen name="RateValues" getComponent={() => RateValuesScreen} />
            <Stack.Screen name="FirstWeek" getComponent={() => FirstWeekScreen} />
            <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
            <Stack.Screen name="Reintroduce" getComponent={() => ReintroduceScreen} />
            <Stack.Screen name="Inventory" getComponent={() => InventoryScreen} />
            <Stack.Screen name="ListItems" getComponent={() => ListItemsScreen} />
            <Stack.Screen name="SortItems" getComponent={() => SortItemsScreen} />
            <Stack.Screen name="EditItem" getComponent={() => EditItemScreen} />
            <Stack.Screen name="Replacements" getComponent={() => ReplacementsScreen} />
            <Stack.Screen name="EditReplacement" getComponent={() => EditReplacementScreen} />
            <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
            <Stack.Screen name="Rules" getComponent={() => RulesScreen} />
            <Stack.Screen name="Slips" getComponent={() => SlipsScreen} />
            <Stack.Screen name="EditSlip" getComponent={() => EditSlipScreen} />
            <Stack.Screen name="EditEntry" getComponent={() => EditEntryScreen} />
            <Stack.Screen name="Solitude" getComponent={() => SolitudeScreen} />
            <Stack.Screen name="Sessions" getComponent={() => SessionsScreen} />
            <Stack.Screen name="EditSession" getComponent={() => EditSessionScreen} />
            <Stack.Screen name="Suggestions" getComponent={() => SuggestionsScreen} />
            <Stack.Screen name="EditActivity" getComponent={() => EditActivityScreen} />
            <Stack.Screen name="ActivityLogs" getComponent={() => ActivityLogsScreen} />
            <Stack.Screen name="EditActivityLog" getComponent={() => EditActivityLogScreen} />
          </>
        ) : (
          <>
            <Stack.Screen
              name="Intro"
              getComponent={() => IntroScreen}
              initialParams={{ panelIndex: 0 }}
            />
            <Stack.Screen name="SetUp" getComponent={() => ValuesScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
