import type { Page, SearchQuery } from '@townbell/contract/common';
import { matchesSearch } from '@townbell/contract/names';
import { everyRow, toPage } from './paging.ts';
import type { Vault } from './vault.ts';

const NAMES_PER_BATCH = 500;

/**
 * A page of the rows whose name matches the search. Names are encrypted, so the database cannot
 * search them: they are opened in order until the page is full. Only for lists of bounded length.
 */
export async function pageByName<Row extends { id: string; sealedName: Buffer }>(
  vault: Vault,
  { search = '', cursor: start }: SearchQuery,
  size: number,
  readBatch: (cursor: string | undefined, limit: number) => Promise<Row[]>,
  /** Another way for a row to match, such as by its phone number. */
  alsoMatches: (row: Row) => boolean = () => false,
): Promise<Page<Row & { fullName: string }>> {
  const matches: (Row & { fullName: string })[] = [];
  for await (const row of everyRow(
    (cursor, limit) => readBatch(cursor ?? start, limit),
    search ? NAMES_PER_BATCH : size + 1,
  )) {
    const fullName = vault.open(row.sealedName);
    if (!search || matchesSearch(fullName, search) || alsoMatches(row))
      matches.push({ ...row, fullName });
    if (matches.length > size) break;
  }
  return toPage(matches, size);
}
