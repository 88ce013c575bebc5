import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arithmeticFaults, readCount } from './figures.ts';

const faultsOf = (figures) =>
  Object.keys(
    arithmeticFaults({ registered: 750, accredited: 300, rejected: 0, votes: {}, ...figures }),
  );

test('everyone registered may be accredited', () => {
  expect(faultsOf({ accredited: 750 })).toEqual([]);
});

test('one more accredited than registered is a fault in accredited', () => {
  expect(faultsOf({ accredited: 751 })).toEqual(['accredited']);
});

test('rejected ballots count toward the accredited', () => {
  expect(faultsOf({ votes: { A: 200, B: 100 }, rejected: 1 })).toEqual(['votes']);
});

test('any sheet built up from its ballots has no fault', () => {
  fc.assert(
    fc.property(
      fc.nat(500),
      fc.nat(500),
      fc.nat(20),
      fc.nat(20),
      fc.nat(900),
      (A, B, rejected, unused, absent) => {
        const accredited = A + B + rejected + unused;
        expect(
          faultsOf({ votes: { A, B }, rejected, accredited, registered: accredited + absent }),
        ).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

test.each(['NIL', 'nil', 'Nill', '-', ' — ', '0'])('"%s" on a sheet is 0', (typed) => {
  expect(readCount(typed)).toBe(0);
});

test.each(['', '-5', 'none yet'])('"%s" is not taken for a figure', (typed) => {
  expect(readCount(typed)).toBeNaN();
});
