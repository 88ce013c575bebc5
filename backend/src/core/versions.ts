import { STALE_VERSION } from '@townbell/contract/writes';
import { conflict } from './errors.ts';

/**
 * Refuses an edit that began from an older copy. Lock the record first, and raise its version in
 * the same transaction. An edit that names no version is always taken.
 */
export function mustBeCurrent(record: { version: number }, edit: { version?: number }): void {
  if (edit.version !== undefined && edit.version !== record.version)
    throw conflict(STALE_VERSION, 'This was changed while you were editing, so it was not saved.');
}
