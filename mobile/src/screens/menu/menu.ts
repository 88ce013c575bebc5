import { COORDINATING_ROLES, type Role } from '@townbell/contract/accounts';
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
  type LucideIcon,
} from '../../components/ui/icons';
import type { PlainRoute } from '../../routing/routes';

export interface MenuEntry {
  label: string;
  icon: LucideIcon;
  screen: PlainRoute;
}

interface MenuSection {
  title: string;
  /** Every role, unless given. */
  roles?: readonly Role[];
  entries: MenuEntry[];
}

const MENU: MenuSection[] = [
  {
    title: 'Officers',
    roles: ['officer'],
    entries: [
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
      { label: 'Overview', icon: ChartColumnIcon, screen: 'Overview' },
      { label: 'Members', icon: UserIcon, screen: 'Members' },
      { label: 'Group applications', icon: UsersIcon, screen: 'Applications' },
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
      { label: 'My area', icon: MapPinIcon, screen: 'Area' },
      { label: 'My people', icon: UsersIcon, screen: 'People' },
      { label: 'New task', icon: PlusIcon, screen: 'NewTask' },
      { label: 'Manage tasks', icon: ListChecksIcon, screen: 'ManageTasks' },
      { label: 'Review completions', icon: ClipboardCheckIcon, screen: 'ReviewQueue' },
      { label: 'New event', icon: CalendarPlusIcon, screen: 'NewEvent' },
      { label: 'Manage events', icon: CalendarDaysIcon, screen: 'ManageEvents' },
      { label: 'New announcement', icon: MegaphoneIcon, screen: 'Compose' },
      { label: 'Incidents in my area', icon: SirenIcon, screen: 'AreaIncidents' },
      { label: 'Observer coverage', icon: EyeIcon, screen: 'Coverage' },
    ],
  },
  {
    title: 'Report',
    entries: [
      { label: 'Election monitoring', icon: VoteIcon, screen: 'ElectionMonitoring' },
      { label: 'Civic incident report', icon: ConstructionIcon, screen: 'CivicReport' },
      { label: 'My reports', icon: FileTextIcon, screen: 'MyReports' },
    ],
  },
  {
    title: 'Take part',
    entries: [
      { label: 'Training', icon: GraduationCapIcon, screen: 'Training' },
      { label: 'News', icon: NewspaperIcon, screen: 'News' },
      { label: 'Support groups', icon: UsersIcon, screen: 'Groups' },
      { label: 'Invite a friend', icon: UserPlusIcon, screen: 'Invite' },
      { label: 'Donate', icon: HeartHandshakeIcon, screen: 'Donate' },
    ],
  },
  {
    title: 'You',
    entries: [
      { label: 'Outbox', icon: CloudUploadIcon, screen: 'Outbox' },
      { label: 'My donations', icon: ReceiptTextIcon, screen: 'MyDonations' },
      { label: 'My groups', icon: UsersIcon, screen: 'MyGroups' },
      { label: 'Account and privacy', icon: ShieldCheckIcon, screen: 'Account' },
    ],
  },
];

export const menuFor = (role: Role): MenuSection[] =>
  MENU.filter(({ roles }) => roles?.includes(role) ?? true);
