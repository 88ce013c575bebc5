import type { Topic } from '@townbell/contract/live';
import type { ParentKind, Upload } from '@townbell/contract/media';
import { refreshTopics } from '../cache/topics';
import type { Download, KeptFile } from '../device/device';
import { isOutOfSpace } from '../device/out-of-space';
import { ApiError } from '../network/api-error';
import type { WriteMethod } from '../network/client';
import { useDevice, useUserSession } from '../session/context';
import { useClientIds } from './client-ids';

type Send = <Reply>(method: WriteMethod, path: string, body?: object) => Promise<Reply>;

/**
 * For writes that make no sense later, and so skip the outbox. Each is sent with a `clientId`,
 * which makes Retry safe. `topics` are refetched afterwards.
 */
export function useSend(...topics: Topic[]): Send {
  const { api, queryClient } = useUserSession();
  const withClientId = useClientIds();
  return async <Reply>(method: WriteMethod, path: string, body?: object) => {
    const reply = await withClientId([method, path, body], (clientId) =>
      api.send<Reply>(method, path, { clientId, ...body }),
    );
    await refreshTopics(queryClient, topics);
    return reply;
  };
}

type SendFile = <Reply>(
  path: string,
  fields: Record<string, string>,
  file: KeptFile,
) => Promise<Reply>;

/** Like `useSend`, for a file. */
export function useUpload(...topics: Topic[]): SendFile {
  const { api, queryClient } = useUserSession();
  const { files } = useDevice();
  const withClientId = useClientIds();
  return async <Reply>(path: string, fields: Record<string, string>, file: KeptFile) => {
    const uri = await files.open(file);
    const reply = await withClientId([path, fields, file], (clientId) =>
      api.upload<Reply>(path, { clientId, ...fields }, { ...file, uri }),
    );
    await refreshTopics(queryClient, topics);
    return reply;
  };
}

export function useAttach(
  parentKind: ParentKind,
  parentId: string,
  ...topics: Topic[]
): (file: KeptFile) => Promise<Upload> {
  const upload = useUpload(...topics);
  return (file) => upload('/media', { clientId: file.name, parentKind, parentId }, file);
}

function explainDownload(cause: unknown): never {
  if (isOutOfSpace(cause)) throw cause;
  const message = 'The download did not finish. Check your signal and try again.';
  throw new ApiError('unreachable', { code: 'downloadFailed', message }, { cause });
}

/** Downloads a file from our server and offers it on the share sheet. */
export function useShareFile(): (
  path: string,
  as: Pick<Download, 'fileName' | 'mimeType'>,
) => Promise<void> {
  const { api } = useUserSession();
  const { handoff } = useDevice();
  return async (path, as) => {
    await handoff.shareDownload({ ...(await api.signed(path)), ...as }).catch(explainDownload);
  };
}

export function useShareCsv(): (path: string, name: string) => Promise<void> {
  const shareFile = useShareFile();
  return (path, name) =>
    shareFile(path, { fileName: `townbell-${name}.csv`, mimeType: 'text/csv' });
}
