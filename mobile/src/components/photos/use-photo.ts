import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SECOND } from '@townbell/contract/time';
import type { KeptFile } from '../../device/device';
import { logError } from '../../device/log';
import { toDataUri } from '../../format/data-uri';
import { useDevice, useUserSession } from '../../session/context';

/** A path on our server, a web address, or a file on the phone. */
export type PhotoSource = string | KeptFile;
export type PhotoSize = 'thumbnail' | 'full';

/** Photos are large, so one leaves memory soon after it leaves the screen. */
const KEPT_IN_MEMORY = 5 * SECOND;

function usePhotoQuery(): (source: PhotoSource, size: PhotoSize) => UseQueryOptions<string> {
  const { api } = useUserSession();
  const { files, photoCache } = useDevice();

  async function download(path: string): Promise<Uint8Array> {
    const cached = await photoCache.get(path).catch(logError);
    if (cached) return cached;
    const bytes = await api.getBytes(path);
    photoCache.put(path, bytes).catch(logError);
    return bytes;
  }

  async function uriOf(source: PhotoSource, size: PhotoSize): Promise<string> {
    if (typeof source !== 'string') return files.open(source);
    if (!source.startsWith('/media/')) return source;
    // Decoders go by the bytes, so a PNG or WebP shows under this type too.
    return toDataUri(await download(`${source}?size=${size}`), 'image/jpeg');
  }

  return (source, size) => ({
    queryKey: ['photo', source, size],
    queryFn: () => uriOf(source, size),
    // A photo never changes, but one that failed is tried again when the signal returns.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: KEPT_IN_MEMORY,
  });
}

/** The address that an image view can show. Our token goes only with a path on our own server. */
export function usePhotoUri(source: PhotoSource, size: PhotoSize): UseQueryResult<string> {
  const queryFor = usePhotoQuery();
  return useQuery(queryFor(source, size));
}

/** Loads photos from our server ahead of time, so that a full-size `Photo` shows each at once. */
export function usePrefetchPhotos(urls: string[]): void {
  const queryFor = usePhotoQuery();
  useQueries({ queries: urls.map((url) => queryFor(url, 'full')) });
}
