import { CODE_LENGTH } from '@townbell/contract/places';
import { managedCode, type Actor } from './access.ts';

/*
 * SQL for a list's optional filters. The text differs with the filters that are given, so each mix
 * of them is planned once and gets the index that suits it. `parameter` is one such as `$2`.
 */

export const equalsIfGiven = (column: string, parameter: string, value?: string): string =>
  value === undefined ? `${parameter}::text is null` : `${column} = ${parameter}`;

/** For a column of unit codes that has an index on each of its state, LGA and ward prefixes. */
export function inArea(column: string, parameter: string, areaCode: string): string {
  if (!areaCode) return `${parameter} = ''`;
  if (areaCode.length <= CODE_LENGTH.ward)
    return `left(${column}, ${areaCode.length}) = ${parameter}`;
  const ward = (code: string): string => `left(${code}, ${CODE_LENGTH.ward})`;
  return `${ward(column)} = ${ward(parameter)} and ${column} = ${parameter}`;
}

/**
 * For a column of unit ids. An LGA or less has few units, so they are listed first. Left to choose,
 * PostgreSQL may walk the whole table in search of a page's worth.
 */
export function unitInArea(column: string, parameter: string, areaCode: string): string {
  if (!areaCode) return `${parameter} = ''`;
  return areaCode.length >= CODE_LENGTH.lga
    ? `${column} = any(array(select id from units where code between ${parameter} and ${parameter} || '~'))`
    : `${column} in (select id from units where starts_with(code, ${parameter}))`;
}

/** For a list of what is near the actor's home, in the area that they coordinate, or either. */
export function inView(
  column: string,
  firstParameter: number,
  actor: Actor,
  view: 'nearby' | 'managed' | 'all',
): { condition: string; values: unknown[] } {
  const [first, second] = [`$${firstParameter}`, `$${firstParameter + 1}`];
  const nearby = `${column} = any(${first})`;
  const code = view === 'nearby' ? null : managedCode(actor);
  if (code === null)
    return { condition: nearby, values: [view === 'managed' ? [] : actor.homePath] };
  if (view === 'managed') return { condition: unitInArea(column, first, code), values: [code] };
  return {
    condition: `(${nearby} or ${unitInArea(column, second, code)})`,
    values: [actor.homePath, code],
  };
}
