import { useInfiniteQuery } from '@tanstack/react-query';
import type { Done, Review } from '@townbell/contract/common';
import type {
  GroupListing,
  GroupMember,
  GroupMemberPage,
  GroupResubmission,
  GroupStatus,
  ImportReport,
  ListedGroup,
  MemberColumns,
  SupportGroup,
} from '@townbell/contract/groups';
import { newestRow } from '../cache/listings';
import type { KeptFile } from '../device/device';
import type { Write } from '../outbox/item';
import { useUserSession } from '../session/context';
import { useNameSearch, type NameSearch } from './name-search';
import {
  pagesFor,
  useListRead,
  usePagedRead,
  useRead,
  useRecordRead,
  type PagedRead,
  type Read,
  type Source,
} from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useSend, useUpload } from './sending';

export const useGroupsNearby = (): PagedRead<GroupListing> =>
  usePagedRead({ topic: 'groups', path: '/groups' });

/** Until the group itself is read, its row in the list stands in. A row says nothing of the leader. */
export function useListedGroup(id: string): Read<GroupListing & Partial<ListedGroup>> {
  const { queryClient } = useUserSession();
  const read = useRead<ListedGroup>(
    { topic: 'groups', path: `/listed-groups/${id}` },
    { staleTime: 0 },
  );
  const row = newestRow(queryClient, '/listed-groups', id)?.row as GroupListing | undefined;
  return { ...read, data: read.data ?? row };
}

export const MY_GROUPS: Source = { topic: 'groups', path: '/me/groups', essential: true };

export const useMyGroups = (): Read<SupportGroup[]> => useListRead(MY_GROUPS);

export const useGroup = (id: string): Read<SupportGroup> => useRecordRead('groups', '/groups', id);

/** For an approved group. A PUT to the group's own path sends a rejected application again. */
export function useGroupApi(): RecordApi<SupportGroup> {
  const send = useSend('groups');
  return {
    ...useRecordApi<SupportGroup>('/groups', 'groups'),
    edit: ({ id, version }, details) =>
      send('put', `/groups/${id}/details`, { ...details, version }),
  };
}

export function useWithdrawGroup(id: string): (reason: string) => Promise<void> {
  const send = useSend('groups', 'admin');
  return (reason) => send('post', `/groups/${id}/withdraw`, { reason });
}

export const useApplications = (status: GroupStatus): PagedRead<SupportGroup> =>
  usePagedRead({ topic: 'groups', path: '/group-applications', params: { status } });

const membersOf = (groupId: string): Source => ({
  topic: 'groups',
  path: `/groups/${groupId}/members`,
});

export const useGroupMembers = (groupId: string, search: string): NameSearch<GroupMember> =>
  useNameSearch(membersOf(groupId), search);

/** Each page of the list carries its total, so this costs no request of its own. */
export function useMemberTotal(groupId: string): number | undefined {
  const { data } = useInfiniteQuery(pagesFor(useUserSession().api, membersOf(groupId)));
  return (data?.pages[0] as GroupMemberPage | undefined)?.total;
}

export const useMemberApi = (groupId: string): RecordApi<GroupMember> =>
  useRecordApi(membersOf(groupId).path, 'groups');

export function useRemoveMember(groupId: string): (memberId: string) => Promise<Done> {
  const send = useSend('groups');
  return (memberId) => send('delete', `/groups/${groupId}/members/${memberId}`);
}

type SendMemberFile = (
  file: KeptFile,
  mode: 'preview' | 'save',
  columns?: MemberColumns,
) => Promise<ImportReport>;

/** Without `columns`, the server guesses them. */
export function useSendMemberFile(groupId: string): SendMemberFile {
  const upload = useUpload('groups');
  return (file, mode, columns) => {
    const chosen = columns && {
      nameColumns: columns.nameColumns.join(),
      phoneColumn: String(columns.phoneColumn),
    };
    return upload(`/groups/${groupId}/members/import`, { mode, ...chosen }, file);
  };
}

export const groupSubject = (id: string): string => `group:${id}`;

/** With `rejectedId`, sends that application again. */
export const applyForGroup = (
  application: Omit<GroupResubmission, 'clientId' | 'documentCount'>,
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

export const reviewGroup = ({ id, name, clientId }: SupportGroup, review: Review): Write => ({
  kind: 'group.review',
  subject: groupSubject(id),
  title: `Decision: ${name}`,
  path: `/groups/${id}/review`,
  payload: { ...review, submission: clientId },
  topics: ['groups', 'admin'],
});

export const reviewProposal = (
  id: string,
  { name, unit }: Pick<SupportGroup, 'name' | 'unit'>,
  review: Review,
): Write => ({
  kind: 'group.reviewChange',
  subject: groupSubject(id),
  title: `Decision: ${name}`,
  path: `/groups/${id}/proposal/review`,
  payload: { ...review, name, unitId: unit.id },
  topics: ['groups', 'admin'],
});
