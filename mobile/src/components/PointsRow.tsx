import type { PointsEntry, PointsReason } from '@townbell/contract/points';
import type { ReactNode } from 'react';
import { plainWords } from '../format/labels';
import { formatRecent } from '../format/times';
import { dotted, formatSigned } from '../format/words';
import {
  AwardIcon,
  CalendarDaysIcon,
  GraduationCapIcon,
  HeartHandshakeIcon,
  ListChecksIcon,
  SunIcon,
  UserPlusIcon,
  type LucideIcon,
} from './ui/icons';
import { Pill } from './ui/Pill';
import { Row } from './ui/Row';

const REASONS: Record<PointsReason, { label: string; icon: LucideIcon }> = {
  task: { label: 'Task approved', icon: ListChecksIcon },
  event: { label: 'Event check-in', icon: CalendarDaysIcon },
  dailyLogin: { label: 'Daily login', icon: SunIcon },
  referral: { label: 'Referral', icon: UserPlusIcon },
  donation: { label: 'Donation', icon: HeartHandshakeIcon },
  training: { label: 'Training', icon: GraduationCapIcon },
};

export function PointsRow({ entry }: { entry: PointsEntry }): ReactNode {
  const { label, icon } =
    entry.reason in REASONS
      ? REASONS[entry.reason]
      : { label: plainWords(entry.reason), icon: AwardIcon };
  return (
    <Row
      icon={icon}
      title={entry.title ?? label}
      caption={dotted(
        entry.reversesId ? 'Taken back' : entry.title && label,
        formatRecent(entry.createdAt),
      )}
      tail={<Pill tone={entry.amount < 0 ? 'bad' : 'accent'} label={formatSigned(entry.amount)} />}
    />
  );
}
