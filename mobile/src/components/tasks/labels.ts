import type { AssignmentStatus, TaskStatus, TaskSummary } from '@townbell/contract/tasks';
import { countOf } from '../../format/words';
import { pillOf, type PillProps } from '../ui/Pill';

export const ASSIGNMENT_PILLS: Record<AssignmentStatus, PillProps> = {
  accepted: { tone: 'note', label: 'Accepted' },
  submitted: { tone: 'caution', label: 'In review' },
  approved: { tone: 'good', label: 'Approved' },
  rejected: { tone: 'bad', label: 'Rejected' },
  expired: { tone: 'plain', label: 'Expired' },
};

export const TASK_PILLS: Record<TaskStatus, PillProps> = {
  open: { tone: 'good', label: 'Open' },
  full: { tone: 'plain', label: 'Full' },
  closed: { tone: 'plain', label: 'Closed' },
};

/** An assignment that ended because its task was closed has no pill: the task's own says why. */
export function assignmentPill({ myStatus, closedAt }: TaskSummary): PillProps | undefined {
  if (!myStatus || (myStatus === 'expired' && closedAt)) return undefined;
  return pillOf(ASSIGNMENT_PILLS, myStatus);
}

/** What the task is worth to the reader. Points are fixed when it is accepted. */
export const pointsOf = ({ myPoints, points }: TaskSummary): number => myPoints ?? points;

export const slotsLeft = ({ slots, acceptedCount }: TaskSummary): string =>
  `${countOf(slots - acceptedCount, 'slot')} left`;
