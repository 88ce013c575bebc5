import type { Approval, Done } from '@townbell/contract/common';
import type {
  GroupApplication,
  GroupListing,
  GroupMember,
  GroupMemberDetails,
  GroupStatus,
  ImportReport,
  SupportGroup,
} from '@townbell/contract/groups';
import type { KeptFile } from '../device/device';
import type { Write } from '../outbox/item';
import { useNameSearch } from './name-search';
import {
  useListRead,
  usePagedRead,
  useRead,
  type PagedRead,
  type Read,
  type Source,
} from './reading';
import { useSend, useUpload } from './sending';

export const useGroupsNearby = (): PagedRead<GroupListing> =>
  usePagedRead({ topic: 'groups', path: '/groups' });

export const MY_GROUPS: Source = { topic: 'groups', path: '/me/groups', essential: true };

export const useMyGroups = (): Read<SupportGroup[]> => useListRead(MY_GROUPS);

export const useGroup = (id: string): Read<SupportGroup> =>
  useRead({ topic: 'groups', path: `/groups/${id}` });

export const useApplications = (status: GroupStatus): PagedRead<SupportGroup> =>
  usePagedRead({ topic: 'groups', path: '/group-applications', params: { status } });

export const useGroupMembers = (id: string, search: string): PagedRead<GroupMember> =>
  useNameSearch({ topic: 'groups', path: `/groups/${id}/members` }, search);

interface MemberListTools {
  save: (details: GroupMemberDetails, memberId?: string) => Promise<GroupMember>;
  remove: (memberId: string) => Promise<Done>;
  sendFile: (file: KeptFile, mode: 'preview' | 'save') => Promise<ImportReport>;
}

export function useMemberListTools(groupId: string): MemberListTools {
  const send = useSend('groups');
  const upload = useUpload('groups');
  const path = `/groups/${groupId}/members`;
  return {
    save: (details, memberId) =>
      memberId ? send('put', `${path}/${memberId}`, details) : send('post', path, details),
    remove: (memberId) => send('delete', `${path}/${memberId}`),
    sendFile: (file, mode) => upload(`${path}/import`, { mode }, file),
  };
}

export const groupSubject = (id: string): string => `group:${id}`;

/** With `rejectedId`, sends that application again. */
export const applyForGroup = (
  application: Omit<GroupApplication, 'clientId' | 'documentCount'>,
  documents: KeptFile[],
  rejectedId?: string,
): Write => ({
  kind: 'group.apply',
  title: `Application: ${application.name}`,
  ...(rejectedId
    ? { subject: groupSubject(rejectedId), method: 'put', path: `/groups/${rejectedId}` }
    : { path: '/groups' }),
  payload: { ...application, documentCount: documents.length },
  attach: { parentKind: 'group', files: documents },
  topics: ['groups'],
});

export const reviewGroup = ({ id, name, clientId }: SupportGroup, review: Approval): Write => ({
  kind: 'group.review',
  subject: groupSubject(id),
  title: `Decision: ${name}`,
  path: `/groups/${id}/review`,
  payload: { ...review, submission: clientId },
  topics: ['groups', 'admin'],
});
