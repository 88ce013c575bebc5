import type { Page } from '@townbell/contract/common';

const PAGE_SIZE = 20;

/** A page's SQL `limit`: the extra row shows whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

const LARGEST_ID = '9223372036854775807';

/** The bound for `id < $n` in a list that runs newest first. */
export const before = (cursor: string | undefined): string => cursor ?? LARGEST_ID;

/** The bound for `id > $n` in a list that runs oldest first. */
export const after = (cursor: string | undefined): string => cursor ?? '0';

export function toPage<Item extends { id: string }>(rows: Item[], size = PAGE_SIZE): Page<Item> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last?.id ?? null };
}

/** For a list that is short by nature. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** Walks a list of any length, holding only one batch of it at a time. */
export async function* everyRow<Row extends { id: string }>(
  readBatch: (cursor: string | undefined, limit: number) => Promise<Row[]>,
  batchSize = 500,
): AsyncGenerator<Row> {
  let batch: Row[] = [];
  do {
    batch = await readBatch(batch.at(-1)?.id, batchSize);
    yield* batch;
  } while (batch.length === batchSize);
}
