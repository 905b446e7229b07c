/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` loads synchronously. */
import type { ComponentType } from 'react';

import type { StackParams, TabParams } from './routes';

/** Each loader evaluates its screen's module on first use. The first entry is the initial route. */
type ScreenLoaders<Name extends string> = Record<Name, () => ComponentType>;

export const TAB_SCREENS: ScreenLoaders<keyof TabParams> = {
  Today: () => require('@/app/today/TodayScreen').TodayScreen,
  Program: () => require('@/app/program/ProgramScreen').ProgramScreen,
  Journal: () => require('@/app/journal/JournalScreen').JournalScreen,
  OfflineLife: () => require('@/app/offline/OfflineLifeScreen').OfflineLifeScreen,
  Insights: () => require('@/app/insights/InsightsScreen').InsightsScreen,
};

export const STACK_SCREENS: ScreenLoaders<keyof StackParams> = {
  Tabs: () => require('./TabNavigator').TabNavigator,
  EditValues: () => require('@/app/values/EditValuesScreen').EditValuesScreen,
  Settings: () => require('@/app/settings/SettingsScreen').SettingsScreen,
  Paywall: () => require('@/app/paywall/PaywallScreen').PaywallScreen,
  DayDetail: () => require('@/app/program/DayDetailScreen').DayDetailScreen,
  RateValues: () => require('@/app/program/RateValuesScreen').RateValuesScreen,
  FirstWeek: () => require('@/app/program/FirstWeekScreen').FirstWeekScreen,
  Review: () => require('@/app/review/ReviewScreen').ReviewScreen,
  Reintroduce: () => require('@/app/reintroduce/ReintroduceScreen').ReintroduceScreen,
  Inventory: () => require('@/app/inventory/InventoryScreen').InventoryScreen,
  ListItems: () => require('@/app/inventory/ListItemsScreen').ListItemsScreen,
  SortItems: () => require('@/app/inventory/SortItemsScreen').SortItemsScreen,
  EditItem: () => require('@/app/inventory/EditItemScreen').EditItemScreen,
  Replacements: () => require('@/app/inventory/ReplacementsScreen').ReplacementsScreen,
  EditReplacement: () => require('@/app/inventory/EditReplacementScreen').EditReplacementScreen,
  Checklist: () => require('@/app/inventory/ChecklistScreen').ChecklistScreen,
  Rules: () => require('@/app/rules/RulesScreen').RulesScreen,
  Slips: () => require('@/app/rules/SlipsScreen').SlipsScreen,
  EditSlip: () => require('@/app/rules/EditSlipScreen').EditSlipScreen,
  EditEntry: () => require('@/app/journal/EditEntryScreen').EditEntryScreen,
  Solitude: () => require('@/app/solitude/SolitudeScreen').SolitudeScreen,
  Sessions: () => require('@/app/solitude/SessionsScreen').SessionsScreen,
  EditSession: () => require('@/app/solitude/EditSessionScreen').EditSessionScreen,
  Suggestions: () => require('@/app/offline/SuggestionsScreen').SuggestionsScreen,
  EditActivity: () => require('@/app/offline/EditActivityScreen').EditActivityScreen,
  ActivityLogs: () => require('@/app/offline/ActivityLogsScreen').ActivityLogsScreen,
  EditActivityLog: () => require('@/app/offline/EditActivityLogScreen').EditActivityLogScreen,
};
