import type { InboxNotice, NoticeKind } from '@townbell/contract/notices';
import type { SignedInRoutes } from '../../routing/routes';
import {
  AwardIcon,
  BellIcon,
  CalendarDaysIcon,
  CircleCheckIcon,
  CircleXIcon,
  FileTextIcon,
  HeartHandshakeIcon,
  HourglassIcon,
  ListChecksIcon,
  MegaphoneIcon,
  ShieldCheckIcon,
  TrophyIcon,
  UserPlusIcon,
  UsersIcon,
  type LucideIcon,
} from '../ui/icons';
import type { Tone } from '../ui/tones';

type Destination = {
  [Name in keyof SignedInRoutes]: { name: Name; params?: SignedInRoutes[Name] };
}[keyof SignedInRoutes];

interface Look {
  icon: LucideIcon;
  tone?: Tone;
  /** The screen that shows the subject with this id. */
  opens: (id: string) => Destination;
}

const task = (id: string): Destination => ({ name: 'TaskDetail', params: { id } });
const event = (id: string): Destination => ({ name: 'EventDetail', params: { id } });
const group = (id: string): Destination => ({ name: 'GroupDetail', params: { id } });
const donation = (reference: string): Destination => ({
  name: 'DonationResult',
  params: { reference },
});
const profile = (): Destination => ({ name: 'Profile' });

/** The menu has the new role's tools. */
const NEW_ROLE: Look = {
  icon: ShieldCheckIcon,
  opens: () => ({ name: 'Tabs', params: { screen: 'Menu' } }),
};

const LOOKS: Record<NoticeKind, Look> = {
  'work.approved': { icon: CircleCheckIcon, opens: task },
  'work.rejected': { icon: CircleXIcon, tone: 'bad', opens: task },
  'task.edited': { icon: ListChecksIcon, opens: task },
  'task.closed': { icon: ListChecksIcon, tone: 'plain', opens: task },
  'task.due': { icon: HourglassIcon, tone: 'caution', opens: task },
  'event.moved': { icon: CalendarDaysIcon, tone: 'caution', opens: event },
  'event.cancelled': { icon: CalendarDaysIcon, tone: 'bad', opens: event },
  'event.checkInUndone': { icon: CalendarDaysIcon, tone: 'caution', opens: event },
  'incident.reviewed': {
    icon: FileTextIcon,
    opens: (id) => ({ name: 'IncidentDetail', params: { id } }),
  },
  'result.reviewed': {
    icon: FileTextIcon,
    opens: (id) => ({ name: 'ResultDetail', params: { id } }),
  },
  'group.approved': { icon: UsersIcon, opens: group },
  'group.rejected': { icon: UsersIcon, tone: 'bad', opens: group },
  'group.changeApproved': { icon: UsersIcon, opens: group },
  'group.changeRejected': { icon: UsersIcon, tone: 'bad', opens: group },
  'group.withdrawn': { icon: UsersIcon, tone: 'bad', opens: group },
  'donation.success': { icon: HeartHandshakeIcon, opens: donation },
  'donation.failed': { icon: HeartHandshakeIcon, tone: 'bad', opens: donation },
  'donation.refunded': { icon: HeartHandshakeIcon, tone: 'plain', opens: donation },
  'points.referral': { icon: UserPlusIcon, opens: profile },
  'points.reversed': { icon: TrophyIcon, tone: 'caution', opens: profile },
  'badge.earned': { icon: AwardIcon, tone: 'accent', opens: profile },
  'role.volunteer': NEW_ROLE,
  'role.groupLeader': NEW_ROLE,
  'role.coordinator': NEW_ROLE,
  'role.officer': NEW_ROLE,
  'role.admin': NEW_ROLE,
  'officer.appointed': {
    icon: ShieldCheckIcon,
    tone: 'caution',
    opens: () => ({ name: 'Officers' }),
  },
  'announcement.urgent': {
    icon: MegaphoneIcon,
    tone: 'caution',
    opens: (id) => ({ name: 'Article', params: { id } }),
  },
};

const UNKNOWN: Look = { icon: BellIcon, opens: () => ({ name: 'Inbox' }) };

export const lookOf = ({ kind }: Pick<InboxNotice, 'kind'>): Look =>
  kind in LOOKS ? LOOKS[kind] : UNKNOWN;
