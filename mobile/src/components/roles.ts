import type { Role } from '@townbell/contract/accounts';

export const ROLE_LABELS: Record<Role, string> = {
  volunteer: 'Volunteer',
  coordinator: 'Coordinator',
  groupLeader: 'Group leader',
  officer: 'Officer',
  admin: 'Administrator',
};
