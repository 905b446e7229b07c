import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RatingDay } from '@/domain/records/program';

export type TabParams = {
  Today: undefined;
  Program: undefined;
  Journal: undefined;
  OfflineLife: undefined;
  Insights: undefined;
};

/** An editor without the id of a record creates one. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  EditValues: undefined;
  Paywall: undefined;
  DayDetail: { programId: string; dayNumber: number };
  RateValues: { programId: string; dayNumber: RatingDay };
  FirstWeek: { programId: string };
  Review: { programId: string; week: number };
  Reintroduce: { programId: string };
  Inventory: undefined;
  ListItems: undefined;
  SortItems: undefined;
  EditItem: { itemId?: string };
  Replacements: undefined;
  EditReplacement: { itemId: string };
  Checklist: undefined;
  Rules: undefined;
  Slips: undefined;
  EditSlip: { slipId?: string };
  EditEntry: { entryId?: string };
  Solitude: undefined;
  Sessions: undefined;
  EditSession: { sessionId: string };
  Suggestions: undefined;
  EditActivity: { activityId?: string };
  ActivityLogs: undefined;
  EditActivityLog: { logId?: string; activityId?: string };
};

type StackNavigation = NativeStackNavigationProp<StackParams>;
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
