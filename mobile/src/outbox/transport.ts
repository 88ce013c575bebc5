import { QUEUED_FOR_HEADER } from '@townbell/contract/common';
import { LAST_CONTACT_HEADER, SINCE_CONTACT_HEADER } from '@townbell/contract/last-contact';
import { SECOND } from '@townbell/contract/time';
import type { Files } from '../device/device';
import { logError } from '../device/log';
import { ApiError } from '../network/api-error';
import type { Api } from '../network/client';
import type { OutboxItem, QueuedFile } from './item';

/** The outbox's requests. Each is safe to repeat, and fails with an ApiError. */
export interface Transport {
  sendWords: (item: OutboxItem) => Promise<{ id?: string }>;
  sendFile: (
    item: OutboxItem,
    file: QueuedFile,
    onProgress: (fraction: number) => void,
  ) => Promise<unknown>;
  expectFiles: (item: OutboxItem, count: number) => Promise<unknown>;
}

/** Less than 0 when the phone's clock has been put back, which the server needs to know. */
const secondsSince = (time: number): string => String(Math.trunc((Date.now() - time) / SECOND));

const timingHeaders = ({ madeAt, lastContact }: OutboxItem): Record<string, string> => ({
  [QUEUED_FOR_HEADER]: secondsSince(madeAt),
  ...(lastContact && {
    [LAST_CONTACT_HEADER]: new Date(lastContact.serverTime).toISOString(),
    [SINCE_CONTACT_HEADER]: secondsSince(lastContact.phoneTime),
  }),
});

/** A file that is missing or damaged will never open, so trying it again would never end. */
function refuseAsGone(fault: unknown): never {
  logError(fault);
  throw new ApiError('refused', {
    code: 'fileGone',
    message: 'This file is no longer on your phone.',
  });
}

export const httpTransport = (api: Api, files: Pick<Files, 'open'>): Transport => ({
  sendWords(item) {
    const { method, path, payload, clientId } = item;
    return api.send(method ?? 'post', path, { ...payload, clientId }, timingHeaders(item));
  },

  async sendFile({ parentKind = '', parentId = '' }, { clientId, name, type }, onProgress) {
    const uri = await files.open({ name, type }).catch(refuseAsGone);
    return api.upload(
      '/media',
      { clientId, parentKind, parentId },
      { name, type, uri },
      onProgress,
    );
  },

  expectFiles: ({ parentKind, parentId }, count) =>
    api.send('put', '/media/expected', { parentKind, parentId, count }),
});
