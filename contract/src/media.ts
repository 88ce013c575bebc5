import { z } from 'zod';
import { ClientId, Id, wholeNumber } from './common.ts';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_EDGE = 1600;

export const ParentKind = z.enum(['assignment', 'incident', 'result', 'group', 'news', 'module']);
export type ParentKind = z.infer<typeof ParentKind>;

/** The record that a file belongs to. */
export const ParentRef = z.object({ parentKind: ParentKind, parentId: Id });
export type ParentRef = z.infer<typeof ParentRef>;

export const MediaUrl = z
  .string()
  .regex(/^\/media\/[\w-]{36}$/, 'That is not the address of a file.');

/** `replaces` is a file of the same record, which is deleted only once the new one is in. */
export const UploadFields = ParentRef.extend({ clientId: ClientId, replaces: MediaUrl.optional() });
export type UploadFields = z.infer<typeof UploadFields>;

/** Lowers the number of files that a record waits for, after the user drops one. */
export const ExpectedFiles = ParentRef.extend({ count: wholeNumber(0, 100) });
export type ExpectedFiles = z.infer<typeof ExpectedFiles>;

/** `url` is a path on our own server, read with the user's token. */
export const Upload = z.object({ url: z.string(), sha256: z.string() });
export type Upload = z.infer<typeof Upload>;

export const MediaParams = z.object({ id: z.uuid('That is not a valid id.') });
export const MediaQuery = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
