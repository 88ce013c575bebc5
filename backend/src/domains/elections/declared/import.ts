import { isDeepStrictEqual } from 'node:util';
import { REGISTERED_PARTIES, splitCodes, type Contest } from '@townbell/contract/contests';
import {
  declaredCodeOf,
  holdsWholeSeat,
  Source,
  type DeclaredImport,
  type DeclaredImportFields,
  type ImportedRow,
} from '@townbell/contract/declared';
import { NATION } from '@townbell/contract/units';
import { z } from 'zod';
import type { Actor } from '../../../core/access.ts';
import { badRow } from '../../../core/bad-rows.ts';
import type { Sql } from '../../../core/database.ts';
import { validated } from '../../../core/errors.ts';
import { idempotentTransaction } from '../../../core/idempotency.ts';
import type { Services } from '../../../core/services.ts';
import { unitsWithCodes } from '../../units/service.ts';
import { readContest } from '../contests/service.ts';
import { isSameName, readDeclaredFile, type ListedPlace } from './declared-file.ts';
import { findCurrent, type NewEntry } from './queries.ts';
import { lockCurrent, partiesOf, saveEntries, whyNotDeclarable } from './service.ts';

const ROWS_SHOWN = 40;

type PlacedRow = Omit<ImportedRow, 'change'> & Pick<ListedPlace, 'source'>;
type ComparedRow = PlacedRow & Pick<ImportedRow, 'change'> & Pick<NewEntry, 'version'>;
type Counts = Record<ImportedRow['change'], number>;

/** Finds each row's place in the register, and refuses the file at the first that cannot be used. */
async function placeRows(sql: Sql, contest: Contest, listed: ListedPlace[]): Promise<PlacedRow[]> {
  const units = await unitsWithCodes(
    sql,
    listed.flatMap((place) => [place.code, declaredCodeOf(contest, place)]),
  );
  const placed = new Map<string, PlacedRow>();
  for (const { row, code, name, source, votes } of listed) {
    const named = units.get(code);
    const unit = units.get(declaredCodeOf(contest, { code }));
    if (!named || !unit) throw badRow(row, `${code} is not in the register`);
    const problem = whyNotDeclarable(contest, named);
    if (problem) throw badRow(row, `${code} ${problem}`);
    const twin = placed.get(unit.id);
    if (twin) throw badRow(row, `the same place is on row ${twin.row}`);

    const isWholeSeat = holdsWholeSeat(contest, unit);
    const hasOtherName = name !== '' && code !== NATION.code && !isSameName(name, named.name);
    const otherName = hasOtherName ? name.slice(0, 60) : null;
    placed.set(unit.id, { row, unit, isWholeSeat, otherName, source, votes });
  }
  return [...placed.values()];
}

function changeMadeBy(
  { votes, source }: PlacedRow,
  current: NewEntry | undefined,
): ImportedRow['change'] {
  if (!current) return 'added';
  const keepsSource = source === '' || source === current.source;
  return keepsSource && isDeepStrictEqual(votes, current.votes) ? 'unchanged' : 'corrected';
}

const compareRows = (rows: PlacedRow[], current: Map<string, NewEntry>): ComparedRow[] =>
  rows.map((row) => {
    const standing = current.get(row.unit.code);
    return { ...row, change: changeMadeBy(row, standing), version: (standing?.version ?? 0) + 1 };
  });

function countChanges(rows: ComparedRow[]): Counts {
  const counts = { added: 0, corrected: 0, unchanged: 0 };
  for (const { change } of rows) counts[change] += 1;
  return counts;
}

function saveRows(
  services: Services,
  officer: Actor,
  contestId: string,
  fields: DeclaredImportFields,
  placed: PlacedRow[],
): Promise<Counts> {
  const key = {
    userId: officer.id,
    clientId: fields.clientId,
    action: `declared.import:${contestId}`,
  };
  return idempotentTransaction(services, key, async (tx) => {
    const current = await lockCurrent(
      tx,
      contestId,
      placed.map(({ unit }) => unit.code),
    );
    const rows = compareRows(placed, current);
    const entries = rows
      .filter(({ change }) => change !== 'unchanged')
      .map(({ unit, version, votes, source }) => ({
        unitId: unit.id,
        version,
        votes,
        source: source || fields.source,
      }));
    await saveEntries(services, tx, officer, contestId, entries);
    return countChanges(rows);
  });
}

/** Saves every row of a file or none. A preview says what saving would do. */
export async function importDeclared(
  services: Services,
  officer: Actor,
  contestId: string,
  fields: DeclaredImportFields,
  bytes: Uint8Array,
): Promise<DeclaredImport> {
  const { db } = services;
  const contest = await readContest(db, contestId);
  // Only a list of parties can tell one that is off the ballot from a column such as TOTAL.
  const knownParties = [...(await partiesOf(db, contest)), ...splitCodes(REGISTERED_PARTIES)];
  const { places, unreadColumns } = readDeclaredFile(bytes, knownParties);
  const placed = await placeRows(db, contest, places);
  const rows = compareRows(
    placed,
    await findCurrent(
      db,
      contestId,
      placed.map(({ unit }) => unit.code),
    ),
  );
  const parties = new Set(places.flatMap(({ votes }) => Object.keys(votes)));

  const preview = {
    ...countChanges(rows),
    rows: rows.toSorted((a, b) => Number(!a.otherName) - Number(!b.otherName)).slice(0, ROWS_SHOWN),
    partiesOffBallot: [...parties].filter((party) => !contest.parties.includes(party)),
    unreadColumns,
    needsSource: places.some(({ source }) => !source),
  };
  if (fields.mode === 'preview') return preview;

  if (preview.needsSource) validated(z.object({ source: Source }), fields);
  return { ...preview, ...(await saveRows(services, officer, contestId, fields, placed)) };
}
