type Values = Record<string, unknown>;

/** A record in words, by label: `{ Title: 'Ward town hall', Starts: 'Sat 9 Jan, 10:00' }`. */
export type Description = Record<string, string>;

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Keeps each field that was typed in, and brings the others up to date. */
export function mergeEdits<Form extends Values>(
  original: Partial<Form>,
  typed: Form,
  latest: Partial<Form>,
): Form {
  const untouched = Object.entries(latest).filter(([name]) => isSame(typed[name], original[name]));
  return { ...typed, ...Object.fromEntries(untouched) };
}

export const changesBetween = (original: Description, latest: Description): Description =>
  Object.fromEntries(Object.entries(latest).filter(([label, text]) => text !== original[label]));
