import { fromByteArray } from 'base64-js';

/** An address that holds the file itself, so that it can be shown or sent with no copy on disk. */
export const toDataUri = (bytes: Uint8Array, type: string): string =>
  `data:${type};base64,${fromByteArray(bytes)}`;
