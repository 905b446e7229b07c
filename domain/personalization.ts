import { findById, getCyclicItem } from './arrays';
import { requireDefined } from './assertions';
import type { Task } from './content';
import type { Dataset } from './dataset';
import { type DateRange, filterByRange } from './dates';
import { filterByDecision, listLimitedItems } from './inventory';
import { excludeArchived } from './names';
import type { Value } from './records/profile';
import { formatCount, formatDuration, formatNames } from './text';
import { listActivityTotals, listValueTotals, type ValueTotal } from './totals';
import { listCurrentValues } from './values';

const PLACEHOLDER = /\{\w+\}/g;
const MAX_LISTED_ITEM_COUNT = 3;

type PersonalRecords = Pick<
  Dataset,
  'profile' | 'values' | 'items' | 'activities' | 'activityLogs' | 'slips'
>;

/** Keyed by placeholder. An empty or undefined entry rules out every template that uses it. */
type Substitutions = Record<string, string | undefined>;

export interface TaskLead {
  text: string;
  /** The value that `text` is about, if any. */
  valueName: string | undefined;
}

/** Templates quote the participant's sentences, and supply the full stop themselves. */
function trimFullStop(sentence: string | undefined): string | undefined {
  return sentence?.replace(/([^.])\.$/, '$1');
}

function abbreviateNames(items: readonly { name: string }[]): string {
  if (items.length <= MAX_LISTED_ITEM_COUNT + 1) return formatNames(items);
  const remainder = { name: `${items.length - MAX_LISTED_ITEM_COUNT} more` };
  return formatNames([...items.slice(0, MAX_LISTED_ITEM_COUNT), remainder]);
}

/** Undefined unless one value has strictly fewer minutes than every other. */
function findNeglectedValue(totals: readonly ValueTotal[]): Value | undefined {
  const [lowest, secondLowest] = [...totals].sort(
    (first, second) => first.minutes - second.minutes,
  );
  return lowest && secondLowest && lowest.minutes < secondLowest.minutes ? lowest.value : undefined;
}

/** Where several records fit a placeholder, `dayNumber` rotates through them. */
function buildSubstitutions(
  records: PersonalRecords,
  dayNumber: number,
  range: DateRange,
): Substitutions {
  const items = excludeArchived(records.items);
  const values = listCurrentValues(records);
  const value = getCyclicItem(values, dayNumber);
  const removedItems = filterByDecision(items, 'remove');
  const restrictedItem = getCyclicItem(filterByDecision(items, 'restrict'), dayNumber);
  const replacedItems = listLimitedItems(items).filter((item) => item.replacement);
  const replacedItem = getCyclicItem(replacedItems, dayNumber);
  const activityTotals = listActivityTotals(records, range);
  const [topTotal] = activityTotals;
  const currentValueTotals = listValueTotals(records, activityTotals).slice(0, values.length);
  const latestSlip = filterByRange(records.slips, range).at(-1);

  return {
    '{intention}': trimFullStop(records.profile[0]?.intention),
    '{values}': formatNames(values),
    '{value}': value?.name,
    '{meaning}': trimFullStop(value?.meaning),
    '{neglectedValue}': findNeglectedValue(currentValueTotals)?.name,
    '{itemCount}': items.length > 0 ? formatCount(items.length, 'item') : undefined,
    '{removedItems}': abbreviateNames(removedItems),
    '{removedItem}': getCyclicItem(removedItems, dayNumber)?.name,
    '{restrictedItem}': restrictedItem?.name,
    '{rule}': trimFullStop(restrictedItem?.rule),
    '{replacedItem}': replacedItem?.name,
    '{replacement}': findById(records.activities, replacedItem?.replacement?.activityId)?.name,
    '{slipItem}': findById(items, latestSlip?.itemId)?.name,
    '{topActivity}': topTotal?.activity.name,
    '{topActivityTime}': topTotal && formatDuration(topTotal.minutes),
  };
}

/** Fills in the first lead of `task` that the records in `range` can complete. */
export function personalizeLead(task: Task, records: PersonalRecords, range: DateRange): TaskLead {
  const substitutions = buildSubstitutions(records, task.dayNumber, range);
  const template = requireDefined(
    task.leads.find((lead) => (lead.match(PLACEHOLDER) ?? []).every((key) => substitutions[key])),
    `a lead without placeholders in ${task.id}`,
  );
  const valueKey = ['{value}', '{neglectedValue}'].find((key) => template.includes(key));
  return {
    text: template.replace(PLACEHOLDER, (key) => substitutions[key] ?? key),
    valueName: valueKey && substitutions[valueKey],
  };
}
