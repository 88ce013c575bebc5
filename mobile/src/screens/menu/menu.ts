import { ORGANISERS, type Role } from '@townbell/contract/accounts';
import {
  CalendarDaysIcon,
  CalendarPlusIcon,
  ClipboardCheckIcon,
  CloudUploadIcon,
  ConstructionIcon,
  FileTextIcon,
  HeartHandshakeIcon,
  ListChecksIcon,
  PlusIcon,
  RadioTowerIcon,
  ReceiptTextIcon,
  SirenIcon,
  VoteIcon,
  type LucideIcon,
} from '../../components/ui/icons';
import type { PlainRoute } from '../../navigation/routes';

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
    entries: [{ label: 'Situation Room', icon: RadioTowerIcon, screen: 'SituationRoom' }],
  },
  {
    title: 'Administer',
    roles: ['admin'],
    entries: [
      { label: 'Contests', icon: VoteIcon, screen: 'Contests' },
      { label: 'Donation ledger', icon: ReceiptTextIcon, screen: 'Ledger' },
    ],
  },
  {
    title: 'Coordinate',
    roles: ORGANISERS,
    entries: [
      { label: 'New task', icon: PlusIcon, screen: 'NewTask' },
      { label: 'Manage tasks', icon: ListChecksIcon, screen: 'ManageTasks' },
      { label: 'Review completions', icon: ClipboardCheckIcon, screen: 'ReviewQueue' },
      { label: 'New event', icon: CalendarPlusIcon, screen: 'NewEvent' },
      { label: 'Manage events', icon: CalendarDaysIcon, screen: 'ManageEvents' },
      { label: 'Incidents in my area', icon: SirenIcon, screen: 'AreaIncidents' },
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
    entries: [{ label: 'Donate', icon: HeartHandshakeIcon, screen: 'Donate' }],
  },
  {
    title: 'You',
    entries: [
      { label: 'Outbox', icon: CloudUploadIcon, screen: 'Outbox' },
      { label: 'My donations', icon: ReceiptTextIcon, screen: 'MyDonations' },
    ],
  },
];

export const menuFor = (role: Role): MenuSection[] =>
  MENU.filter(({ roles }) => roles?.includes(role) ?? true);
