import { passTime, world } from '@townbell/tests/world';
import { expect, test, vi } from 'vitest';
import { recentCount } from './recent-count.ts';

test.each([
  ['a million rows is still kept after nine seconds', 1_000_000, 9000, 1],
  ['a million rows is made again after ten seconds', 1_000_000, 10_000, 2],
  ['a few rows is made again at once', 50, 0, 2],
])('a count of %s', async (_, rows, elapsed, countings) => {
  world().setTime('2027-02-20T09:00Z');
  const count = vi.fn().mockResolvedValue(rows);
  const read = recentCount(world().now, count, (counted) => counted);
  await read();

  passTime(elapsed);
  await read();

  expect(count).toHaveBeenCalledTimes(countings);
});

test('a failed count is not kept', async () => {
  const count = vi.fn().mockRejectedValueOnce(new Error('cut')).mockResolvedValue(7);
  const read = recentCount(world().now, count, (counted) => counted);

  await expect(read()).rejects.toThrow('cut');

  expect(await read()).toBe(7);
});
