import type { AssignmentStatus, TaskStatus, TaskSummary } from '@townbell/contract/tasks';
import { countOf } from '../../format/words';
import type { PillProps } from '../ui/Pill';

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

export const slotsLeft = ({ slots, acceptedCount }: TaskSummary): string =>
  `${countOf(slots - acceptedCount, 'slot')} left`;
