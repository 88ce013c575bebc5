import type { ResetCode, User } from '@townbell/contract/accounts';
import type {
  Overview,
  RoleChange,
  UsersQuery,
  UserSummary,
} from '@townbell/contract/administration';
import type { AuditEntry, AuditQuery } from '@townbell/contract/audit';
import type { PointsEntry } from '@townbell/contract/points';
import { usePagedRead, useRead, type PagedRead, type Read } from './reading';
import { useSend } from './sending';

export const useOverview = (): Read<Overview> => useRead({ topic: 'admin', path: '/overview' });

export const useUsers = (params: UsersQuery): PagedRead<UserSummary> =>
  usePagedRead({ topic: 'admin', path: '/users', params });

export const useUser = (id: string): Read<User> =>
  useRead({ topic: 'admin', path: `/users/${id}` });

export const useUserPoints = (id: string): PagedRead<PointsEntry> =>
  usePagedRead({ topic: 'admin', path: `/users/${id}/points` });

export const useAuditLog = (params: AuditQuery): PagedRead<AuditEntry> =>
  usePagedRead({ topic: 'admin', path: '/audit', params }, { staleTime: 0 });

export function useFindUser(): (lookup: { contact: string }) => Promise<User> {
  const send = useSend();
  return (lookup) => send('post', '/users/lookup', lookup);
}

export interface UserTools {
  setRole: (change: RoleChange) => Promise<User>;
  setSuspended: (suspended: boolean) => Promise<User>;
  moveHome: (unitId: string) => Promise<User>;
  freePhone: () => Promise<User>;
  issueResetCode: () => Promise<ResetCode>;
  reverse: (entryId: string) => Promise<PointsEntry>;
}

export function useUserTools(id: string): UserTools {
  const send = useSend('admin', 'people');
  return {
    setRole: (change) => send('put', `/users/${id}/role`, change),
    setSuspended: (suspended) => send('put', `/users/${id}/suspension`, { suspended }),
    moveHome: (unitId) => send('put', `/users/${id}/home-unit`, { unitId }),
    freePhone: () => send('delete', `/users/${id}/phone`),
    issueResetCode: () => send('post', `/users/${id}/reset-code`),
    reverse: (entryId) => send('post', `/points/${entryId}/reversal`),
  };
}
