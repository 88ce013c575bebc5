import { z } from 'zod';

/** Digits, grouped in threes or not at all, and perhaps ".00". "5.000" could mean two things. */
const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)(\.00?)?$/;

/** Reads a whole number as people type one: `5000`, `5,000` or `5 000`. NaN for anything else. */
export function readWholeNumber(typed: string): number {
  const tidy = typed.trim().replace(/\s/g, ' ');
  return WHOLE_NUMBER.test(tidy) ? Number(tidy.replace(/[, ]/g, '')) : NaN;
}

/** The rule for a form's text box, given the server's rule for the number in it. */
export const typedNumber = (rule: z.ZodNumber): z.ZodType<number, string> =>
  z.string().transform(readWholeNumber).pipe(rule);
