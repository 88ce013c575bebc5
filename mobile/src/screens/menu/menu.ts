import { ORGANISERS, type Role } from '@townbell/contract/accounts';
import {
  ClipboardCheckIcon,
  CloudUploadIcon,
  ListChecksIcon,
  PlusIcon,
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
    title: 'Coordinate',
    roles: ORGANISERS,
    entries: [
      { label: 'New task', icon: PlusIcon, screen: 'NewTask' },
      { label: 'Manage tasks', icon: ListChecksIcon, screen: 'ManageTasks' },
      { label: 'Review completions', icon: ClipboardCheckIcon, screen: 'ReviewQueue' },
    ],
  },
  {
    title: 'You',
    entries: [{ label: 'Outbox', icon: CloudUploadIcon, screen: 'Outbox' }],
  },
];

export const menuFor = (role: Role): MenuSection[] =>
  MENU.filter(({ roles }) => roles?.includes(role) ?? true);
