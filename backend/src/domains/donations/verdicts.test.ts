import { expect, test } from 'vitest';
import { applyVerification } from './verdicts.ts';

const PAID = { status: 'success', flag: null, aliases: ['first'] };

test.each([{}, { status: 'failed' }, { status: 'failed', flag: 'refund' }, { flag: 'mismatch' }])(
  'a success is final, even after a verification of %j',
  (verification) => {
    expect(applyVerification(PAID, verification).status).toBe('success');
  },
);

test('a failure can become a success', () => {
  expect(applyVerification({ ...PAID, status: 'failed' }, { status: 'success' }).status).toBe(
    'success',
  );
});

test('the same payment verified again is not a second payment', () => {
  expect(applyVerification(PAID, { status: 'success', aliases: ['first'] })).toEqual(PAID);
});

test('a second payment is flagged', () => {
  expect(applyVerification(PAID, { status: 'success', aliases: ['second'] }).flag).toBe('mismatch');
});

test('a refund does not hide a chargeback', () => {
  expect(applyVerification({ ...PAID, flag: 'chargeback' }, { flag: 'refund' }).flag).toBe(
    'chargeback',
  );
});
