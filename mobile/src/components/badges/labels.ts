import type { BadgeMetric } from '@townbell/contract/badges';

export const METRIC_LABELS: Record<BadgeMetric, string> = {
  points: 'Points',
  tasks: 'Tasks approved',
  events: 'Events attended',
  referrals: 'Referrals',
  modules: 'Modules finished',
  donations: 'Donations',
  logins: 'Days active',
};
