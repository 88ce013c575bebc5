import { expect, test } from 'vitest';
import { changesBetween, mergeEdits } from './stale-edits';

const original = { title: 'Rally', venue: 'The square' };

test("a field that was left alone takes a colleague's change", () => {
  const merged = mergeEdits(original, original, { ...original, venue: 'The hall' });

  expect(merged.venue).toBe('The hall');
});

test('a field that was typed in is kept, though a colleague changed it too', () => {
  const typed = { ...original, title: 'Mine' };

  expect(mergeEdits(original, typed, { ...original, title: 'Theirs' }).title).toBe('Mine');
});

test('only what differs is listed as changed', () => {
  expect(changesBetween(original, { ...original, venue: 'The hall' })).toEqual({
    venue: 'The hall',
  });
});
