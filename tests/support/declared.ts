import { NATION } from '@townbell/contract/units';
import { givenOfficer } from './users.ts';
import { ok } from './world.ts';

export const SOURCE = 'Form EC8C at the collation centre';

/** `code` is empty for the nation. */
export async function declare(officer, contest, code, votes, details = {}) {
  const { id: unitId } = code ? await officer.unit(code) : NATION;
  return officer.put(`/contests/${contest.id}/declared`, {
    unitId,
    votes,
    source: SOURCE,
    ...details,
  });
}

export const givenDeclared = async (contest, code, votes, details = {}) =>
  ok(declare(await givenOfficer(), contest, code, votes, details));
