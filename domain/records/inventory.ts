import * as v from 'valibot';

import {
  createIdSchema,
  createLineSchema,
  createNameSchema,
  DateSchema,
  IdSchema,
  LENGTH_LIMITS,
  NoteSchema,
  TimestampSchema,
} from '../fields';

/** What an item is for and how it may be used. */
export const UsagePolicySchema = v.object({
  decision: v.picklist(['undecided', 'keep', 'restrict', 'remove']),
  rule: createLineSchema(LENGTH_LIMITS.rule),
  valueLink: v.nullable(IdSchema),
  practicalNeed: v.boolean(),
});
export type UsagePolicy = v.InferOutput<typeof UsagePolicySchema>;
export type Decision = UsagePolicy['decision'];

export const ReplacementSchema = v.object({
  moment: createLineSchema(LENGTH_LIMITS.moment),
  activityId: createIdSchema('Choose what you will do instead.'),
});

export const QUIET_STEPS = ['uninstall', 'sign_out', 'silence', 'put_away'] as const;
export type QuietStep = (typeof QUIET_STEPS)[number];

export const TechItemSchema = v.object({
  id: IdSchema,
  name: createNameSchema(LENGTH_LIMITS.name),
  kind: v.picklist(['device', 'app', 'service']),
  ...UsagePolicySchema.entries,
  replacement: v.nullable(ReplacementSchema),
  doneSteps: v.pipe(v.array(v.picklist(QUIET_STEPS)), v.maxLength(QUIET_STEPS.length)),
  /** A deleted item that is kept so that its slips and past decisions keep their name. */
  archived: v.boolean(),
  updatedAt: TimestampSchema,
});
export type TechItem = v.InferOutput<typeof TechItemSchema>;
export type ItemKind = TechItem['kind'];

/** One program's decisions on one item: `first` from the sort, `second` from Reintroduce. */
export const ItemDecisionSchema = v.object({
  id: IdSchema,
  programId: IdSchema,
  itemId: IdSchema,
  first: UsagePolicySchema,
  missed: v.nullable(v.picklist(['no', 'a_little', 'yes'])),
  second: v.nullable(UsagePolicySchema),
});
export type ItemDecision = v.InferOutput<typeof ItemDecisionSchema>;
export type MissedAnswer = NonNullable<ItemDecision['missed']>;

export const SlipSchema = v.object({
  id: IdSchema,
  itemId: createIdSchema('Choose which one it was.'),
  date: DateSchema,
  trigger: v.picklist(
    ['bored', 'tired', 'anxious', 'lonely', 'habit', 'alert', 'need', 'other'],
    'Choose what set it off.',
  ),
  note: NoteSchema,
});
export type Slip = v.InferOutput<typeof SlipSchema>;
export type SlipTrigger = Slip['trigger'];
