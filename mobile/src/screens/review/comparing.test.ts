import { expect, test } from 'vitest';
import { firstToReview, sheetsToShow } from './comparing';

const aSheet = (id, votes, details = {}) => ({
  id,
  registered: 500,
  accredited: 300,
  rejected: 0,
  votes: { OAK: votes },
  status: 'pending',
  needsReview: true,
  mayReview: true,
  correctsId: null,
  ...details,
});

test('a second officer starts on the correction, not on the typo that it corrects', () => {
  const correction = aSheet('2', 114, { correctsId: '1' });

  expect(firstToReview([aSheet('1', 141), correction])).toBe(correction);
});

test('an officer does not start on their own correction', () => {
  const original = aSheet('1', 141);
  const own = aSheet('2', 114, { correctsId: '1', mayReview: false });

  expect(firstToReview([original, own])).toBe(original);
});

test('a correction is held beside its original', () => {
  const [other, original] = [aSheet('1', 20), aSheet('2', 141)];
  const correction = aSheet('3', 114, { correctsId: '2' });

  expect(sheetsToShow(correction, [other, original, correction])).toEqual([original, correction]);
});

test('a sheet is held beside one that still waits, rather than one already rejected', () => {
  const rejected = aSheet('1', 20, { status: 'rejected', needsReview: false });
  const [chosen, waiting] = [aSheet('2', 141), aSheet('3', 114)];

  expect(sheetsToShow(chosen, [rejected, chosen, waiting])).toEqual([chosen, waiting]);
});
