const ROWS_PER_MILLISECOND_KEPT = 100;

/**
 * Shares one count of a whole table among all who ask for it. The more rows it took in, the longer
 * it is kept: ten seconds for a million, and no time at all for a few dozen.
 */
export function recentCount<Count>(
  now: () => Date,
  count: () => Promise<Count>,
  rowsIn: (counted: Count) => number,
): () => Promise<Count> {
  let recent: Promise<Count> | undefined;
  let keptUntil = 0;

  async function countAfresh(): Promise<Count> {
    keptUntil = Infinity;
    try {
      const counted = await count();
      keptUntil = now().getTime() + Math.floor(rowsIn(counted) / ROWS_PER_MILLISECOND_KEPT);
      return counted;
    } catch (error) {
      keptUntil = 0;
      throw error;
    }
  }

  return () => {
    if (!recent || now().getTime() >= keptUntil) recent = countAfresh();
    return recent;
  };
}
