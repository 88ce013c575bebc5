import { dictionary } from '@zxcvbn-ts/language-common';
import { invalid } from '../../core/errors.ts';

const COMMONEST = new Set(dictionary['passwords-common']);

// The list leaves out repeats and runs, such as 00000000 and 87654321.
const REPEAT = /^(.{1,4})\1+$/;
const RUNS = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

/** For a password that is being chosen. One that is already in use still signs in. */
export function refuseCommonPassword(password: string, field = 'password'): void {
  const plain = password.normalize('NFKC').trim().toLowerCase();
  if (COMMONEST.has(plain) || REPEAT.test(plain) || RUNS.some((run) => run.includes(plain)))
    throw invalid({ [field]: 'That password is too easy to guess. Try three words together.' });
}
