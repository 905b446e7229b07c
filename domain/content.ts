import { getCyclicItem } from './arrays';
import { requireDefined } from './assertions';
import { getDayOfYear, type LocalDate } from './dates';
import { getStage, type Stage, STAGE_DAYS } from './program';
import type { Category } from './records/activities';

/** The screens that a task can link to. */
export const TOOLS = [
  'rateValues',
  'listItems',
  'sortItems',
  'replacements',
  'checklist',
  'inventory',
  'rules',
  'journal',
  'firstWeek',
  'solitude',
  'activityHistory',
  'suggestions',
  'logActivity',
  'review',
  'reintroduce',
] as const;
export type Tool = (typeof TOOLS)[number];

export interface Task {
  id: string;
  dayNumber: number;
  stage: Stage;
  title: string;
  /** Templates for the opening lines, most personal first. The last has no placeholder. */
  leads: string[];
  body: string;
  shortVersion: string;
  tools: Tool[];
}

export interface Prompt {
  id: string;
  text: string;
  stage: Stage;
}

export interface Suggestion {
  id: string;
  name: string;
  category: Category;
}

export interface Quote {
  id: string;
  text: string;
  attribution: string;
}

export function selectQuote(quotes: readonly Quote[], date: LocalDate): Quote {
  return requireDefined(getCyclicItem(quotes, getDayOfYear(date)), `the quote for ${date}`);
}

/** With a null `dayNumber`, prompts rotate by the day of the year. */
export function selectPrompt(
  prompts: readonly Prompt[],
  dayNumber: number | null,
  date: LocalDate,
): Prompt {
  if (dayNumber === null) {
    return requireDefined(getCyclicItem(prompts, getDayOfYear(date)), `the prompt for ${date}`);
  }
  const stage = getStage(dayNumber);
  const stagePrompts = prompts.filter((prompt) => prompt.stage === stage);
  const prompt = stagePrompts[dayNumber - STAGE_DAYS[stage].firstDay];
  return requireDefined(prompt, `the prompt for day ${dayNumber}`);
}
