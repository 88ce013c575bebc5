import { z } from 'zod';
import { text, Timestamp, wholeNumber } from './common.ts';
import { Repeatable, Versioned } from './writes.ts';

/** There is no metric for reports, since a badge for them would expose reporters. */
export const BadgeMetric = z.enum(
  ['points', 'tasks', 'events', 'referrals', 'modules', 'donations', 'logins'],
  'Choose what to count.',
);
export type BadgeMetric = z.infer<typeof BadgeMetric>;

export const BadgeGoal = z.object({ metric: BadgeMetric, threshold: wholeNumber(1, 1_000_000) });
export type BadgeGoal = z.infer<typeof BadgeGoal>;

export const ruleFor = ({ metric, threshold }: BadgeGoal): string => `${metric}>=${threshold}`;

/** A rule is parsed, never evaluated. */
function readRule(rule: string): BadgeGoal | undefined {
  const [, metric, digits] = /^([a-z]+)\s*>=\s*(\d+)$/.exec(rule.toLowerCase()) ?? [];
  return BadgeGoal.safeParse({ metric, threshold: Number(digits) }).data;
}

export const BadgeDetails = z.object({
  name: text('a name', 40),
  description: text('a description', 200),
  rule: text('a rule', 40)
    .transform(readRule)
    .pipe(z.custom<BadgeGoal>(Boolean, 'A rule looks like events>=10.')),
});
export type BadgeDetails = z.infer<typeof BadgeDetails>;

export const NewBadge = BadgeDetails.extend(Repeatable.shape);
export type NewBadge = z.infer<typeof NewBadge>;

export const BadgeEdit = BadgeDetails.extend(Versioned.shape);
export type BadgeEdit = z.infer<typeof BadgeEdit>;

export const Badge = BadgeGoal.extend({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  rule: z.string(),
  version: z.number(),
});
export type Badge = z.infer<typeof Badge>;

/** A badge as one user stands with it. */
export const BadgeProgress = Badge.extend({
  count: z.number(),
  earnedAt: Timestamp.nullable(),
  /** Earned, and not yet celebrated. */
  isNew: z.boolean(),
});
export type BadgeProgress = z.infer<typeof BadgeProgress>;
