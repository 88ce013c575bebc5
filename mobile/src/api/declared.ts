import type {
  Declared,
  DeclaredImport,
  DeclaredImportFields,
  Shortfall,
  ShortfallsQuery,
} from '@townbell/contract/declared';
import type { KeptFile } from '../device/device';
import { useUserSession } from '../session/context';
import { usePagedRead, useRead, type PagedRead, type Read } from './reading';
import type { RecordApi } from './records';
import { useSend, useUpload } from './sending';

const pathFor = (contestId: string): string => `/contests/${contestId}/declared`;

export const useDeclared = (contestId: string, unitId: string): Read<Declared> =>
  useRead({ topic: 'results', path: pathFor(contestId), params: { unitId } }, { staleTime: 0 });

/** A place always has a record, at version 0 until its first entry, so making one is an edit too. */
export function useDeclaredApi(contestId: string, unitId: string): RecordApi<Declared> {
  const { api } = useUserSession();
  const send = useSend('results');
  const save = (details: object): Promise<Declared> =>
    send('put', pathFor(contestId), { ...details, unitId });
  return {
    read: () => api.get(pathFor(contestId), { unitId }),
    create: (details, clientId) => save({ ...details, clientId, version: 0 }),
    edit: ({ version }, details) => save({ ...details, version }),
  };
}

export function useSendDeclaredFile(
  contestId: string,
): (file: KeptFile, fields: Omit<DeclaredImportFields, 'clientId'>) => Promise<DeclaredImport> {
  const upload = useUpload('results');
  return (file, fields) => upload(`${pathFor(contestId)}/import`, fields, file);
}

export const useShortfalls = (params: ShortfallsQuery): PagedRead<Shortfall> =>
  usePagedRead({ topic: 'results', path: '/shortfalls', params }, { staleTime: 0 });
