import { COORDINATING_ROLES, type Role } from '@townbell/contract/accounts';
import type { ShortcutProps } from '../../components/Shortcut';
import {
  AwardIcon,
  CalendarDaysIcon,
  CalendarPlusIcon,
  ChartColumnIcon,
  ClipboardCheckIcon,
  CloudUploadIcon,
  ConstructionIcon,
  EyeIcon,
  FileTextIcon,
  GraduationCapIcon,
  HeartHandshakeIcon,
  KeyRoundIcon,
  ListChecksIcon,
  MapPinIcon,
  MegaphoneIcon,
  NewspaperIcon,
  PencilIcon,
  PlusIcon,
  RadioTowerIcon,
  ReceiptTextIcon,
  ScrollTextIcon,
  ShieldCheckIcon,
  SirenIcon,
  UserIcon,
  UserPlusIcon,
  UsersIcon,
  VoteIcon,
} from '../../components/ui/icons';

/** All of a volunteer's menu. One more row of three would not fit a small phone's screen. */
export const FOR_EVERYONE: ShortcutProps[] = [
  { label: 'Election monitoring', icon: VoteIcon, screen: 'ElectionMonitoring' },
  { label: 'Civic incident report', icon: ConstructionIcon, screen: 'CivicReport' },
  { label: 'My reports', icon: FileTextIcon, screen: 'MyReports' },
  { label: 'Training', icon: GraduationCapIcon, screen: 'Training' },
  { label: 'Donate', icon: HeartHandshakeIcon, screen: 'Donate' },
  { label: 'My donations', icon: ReceiptTextIcon, screen: 'MyDonations' },
  { label: 'News', icon: NewspaperIcon, screen: 'News' },
  { label: 'Support groups', icon: UsersIcon, screen: 'Groups' },
  { label: 'My groups', icon: UserIcon, screen: 'MyGroups' },
  { label: 'Invite a friend', icon: UserPlusIcon, screen: 'Invite' },
  { label: 'Outbox', icon: CloudUploadIcon, screen: 'Outbox' },
  { label: 'Account and privacy', icon: ShieldCheckIcon, screen: 'Account' },
];

interface RoleTools {
  title: string;
  roles: readonly Role[];
  /** The commonest job comes first. */
  entries: ShortcutProps[];
}

const TOOLS: RoleTools[] = [
  {
    title: 'Officers',
    roles: ['officer'],
    entries: [
      { label: 'Review results', icon: ClipboardCheckIcon, screen: 'ReviewResult' },
      { label: 'Triage incidents', icon: SirenIcon, screen: 'TriageIncident' },
      { label: 'Situation Room', icon: RadioTowerIcon, screen: 'SituationRoom' },
      { label: 'Compose news', icon: PencilIcon, screen: 'Compose' },
      { label: 'Reset accounts', icon: KeyRoundIcon, screen: 'ResetAccounts' },
      { label: 'All officers', icon: ShieldCheckIcon, screen: 'Officers' },
      { label: "Officers' log", icon: ScrollTextIcon, screen: 'OfficerLog' },
    ],
  },
  {
    title: 'Administer',
    roles: ['admin'],
    entries: [
      { label: 'Members', icon: UserIcon, screen: 'Members' },
      { label: 'Group applications', icon: UsersIcon, screen: 'Applications' },
      { label: 'Overview', icon: ChartColumnIcon, screen: 'Overview' },
      { label: 'Contests', icon: VoteIcon, screen: 'Contests' },
      { label: 'Donation ledger', icon: ReceiptTextIcon, screen: 'Ledger' },
      { label: 'Manage training', icon: GraduationCapIcon, screen: 'ManageTraining' },
      { label: 'Manage badges', icon: AwardIcon, screen: 'ManageBadges' },
      { label: 'Audit log', icon: ScrollTextIcon, screen: 'AuditLog' },
    ],
  },
  {
    title: 'Coordinate',
    roles: COORDINATING_ROLES,
    entries: [
      { label: 'Review completions', icon: ClipboardCheckIcon, screen: 'ReviewQueue' },
      { label: 'New task', icon: PlusIcon, screen: 'NewTask' },
      { label: 'Manage tasks', icon: ListChecksIcon, screen: 'ManageTasks' },
      { label: 'Announce', icon: MegaphoneIcon, screen: 'Compose' },
      { label: 'New event', icon: CalendarPlusIcon, screen: 'NewEvent' },
      { label: 'Manage events', icon: CalendarDaysIcon, screen: 'ManageEvents' },
      { label: 'My area', icon: MapPinIcon, screen: 'Area' },
      { label: 'My people', icon: UsersIcon, screen: 'People' },
      { label: 'Incidents in my area', icon: SirenIcon, screen: 'AreaIncidents' },
      { label: 'Observer coverage', icon: EyeIcon, screen: 'Coverage' },
    ],
  },
];

export const toolsOf = (role: Role): RoleTools[] =>
  TOOLS.filter(({ roles }) => roles.includes(role));

const opens = (tools: RoleTools[], screen: string): boolean =>
  tools.some(({ entries }) => entries.some((entry) => entry.screen === screen));

/** Whether a screen is in the menu of other roles, and not in this one's. */
export const isToolOfOthers = (screen: string, role: Role): boolean =>
  opens(TOOLS, screen) && !opens(toolsOf(role), screen);
