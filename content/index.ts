import type { Prompt, Quote, Suggestion, Task } from '@/domain/content';
import type { TechItem } from '@/domain/records/inventory';

import commonItems from './commonItems.json';
import prompts from './prompts.json';
import quotes from './quotes.json';
import suggestions from './suggestions.json';
import tasks from './tasks.json';
import values from './values.json';

// TypeScript widens the strings of a JSON module, so the content tests check these casts.
export const COMMON_ITEMS = commonItems as readonly Pick<TechItem, 'name' | 'kind'>[];
export const PROMPTS = prompts as readonly Prompt[];
export const SUGGESTIONS = suggestions as readonly Suggestion[];
export const TASKS = tasks as readonly Task[];
export const QUOTES: readonly Quote[] = quotes;
export const PRESET_VALUE_NAMES: readonly string[] = values;
