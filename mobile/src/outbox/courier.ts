import { QUEUED_FOR_HEADER } from '@townbell/contract/common';
import { SECOND } from '@townbell/contract/time';
import { ApiError } from '../api/api-error';
import type { Api } from '../api/client';
import type { Files } from '../device/device';
import type { OutboxItem, QueuedFile } from './item';

/** The outbox's requests. Each is safe to repeat, and fails with an ApiError. */
export interface Courier {
  sendWords: (item: OutboxItem) => Promise<{ id?: string }>;
  sendFile: (
    item: OutboxItem,
    file: QueuedFile,
    onProgress: (fraction: number) => void,
  ) => Promise<unknown>;
  expectFiles: (item: OutboxItem, count: number) => Promise<unknown>;
}

export const httpCourier = (api: Api, files: Pick<Files, 'exists' | 'uriOf'>): Courier => ({
  sendWords({ method, path, payload, clientId, madeAt }) {
    const waited = Math.max(0, Math.floor((Date.now() - madeAt) / SECOND));
    return api.send(
      method ?? 'post',
      path,
      { ...payload, clientId },
      { [QUEUED_FOR_HEADER]: String(waited) },
    );
  },

  async sendFile({ parentKind = '', parentId = '' }, { clientId, name, type }, onProgress) {
    // Android reports a missing file just as it reports no signal, which would be retried for ever.
    if (!files.exists(name))
      throw new ApiError('refused', {
        code: 'fileGone',
        message: 'This file is no longer on your phone.',
      });
    return api.upload(
      '/media',
      { clientId, parentKind, parentId },
      { name, type, uri: files.uriOf(name) },
      onProgress,
    );
  },

  expectFiles: ({ parentKind, parentId }, count) =>
    api.send('put', '/media/expected', { parentKind, parentId, count }),
});
