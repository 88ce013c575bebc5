import { expect, test, vi } from 'vitest';
import { TopCache } from './top-cache.ts';

const BOARD = { scope: 'national', unitId: '1' };

const aTop = (size, points) =>
  new Map(
    Array.from({ length: size }, (_, i) => [String(i), { rank: i + 1, name: 'Ini', points }]),
  );

test.each([
  ['is kept through a change below its last place', aTop(100, 50), 49, 1],
  ['is read again after a change level with its last place', aTop(100, 50), 50, 2],
  ['with room to spare is read again after any change', aTop(99, 50), 0, 2],
])('a top %s', async (_, top, points, readings) => {
  const read = vi.fn().mockResolvedValue(top);
  const cache = new TopCache(read);
  await cache.get(BOARD);

  cache.noteChange({ unitId: BOARD.unitId, points });
  await cache.get(BOARD);

  expect(read).toHaveBeenCalledTimes(readings);
});

test('a top that changes while it is being read is not kept', async () => {
  const read = vi.fn().mockResolvedValue(aTop(100, 50));
  const cache = new TopCache(read);

  const reading = cache.get(BOARD);
  cache.noteChange({ unitId: BOARD.unitId, points: 60 });
  await reading;
  await cache.get(BOARD);

  expect(read).toHaveBeenCalledTimes(2);
});

test('a failed reading is not kept', async () => {
  const top = aTop(1, 2);
  const cache = new TopCache(
    vi.fn().mockRejectedValueOnce(new Error('cut')).mockResolvedValue(top),
  );

  await expect(cache.get(BOARD)).rejects.toThrow('cut');

  expect(await cache.get(BOARD)).toBe(top);
});
