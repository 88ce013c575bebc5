import type { Figures } from '@townbell/contract/figures';
import type { Level } from '@townbell/contract/places';
import type { Sql, Transaction } from '../../core/database.ts';
import type { UnitRow } from '../places/queries.ts';

/*
 * Adding up 176,846 sheets on each read is too slow, and one national total would make every
 * officer queue for one row. So totals are kept per ward and per LGA, in the transaction that
 * changes a result. A nation or state adds up its LGAs, an LGA its wards, and a ward its units.
 */

/** What one LGA, ward or polling unit adds to the tally of `childId`, the place that holds it. */
export interface Share extends Figures {
  childId: string;
  verified: number;
  pending: number;
}

interface Ballot {
  contestId: string;
  puId: string;
}

/** The LGA and the ward of unit $2. */
const AREAS = 'unnest((select path[3:4] from units where id = $2)) area_id';

const lockBallot = (tx: Transaction, { contestId, puId }: Ballot): Promise<void> =>
  tx.lock(`ballot:${contestId}:${puId}`);

async function addUnit(tx: Transaction, { contestId, puId }: Ballot, sign: 1 | -1): Promise<void> {
  await tx.run(
    `insert into area_tallies as total
     select contest_id, area_id, $3 * verified, $3 * pending,
       $3 * registered, $3 * accredited, $3 * rejected, add_votes('{}', votes, $3)
     from unit_tallies, ${AREAS} where contest_id = $1 and pu_id = $2
     on conflict (contest_id, area_id) do update set
       verified = total.verified + excluded.verified,
       pending = total.pending + excluded.pending,
       registered = total.registered + excluded.registered,
       accredited = total.accredited + excluded.accredited,
       rejected = total.rejected + excluded.rejected,
       votes = add_votes(total.votes, excluded.votes, 1)`,
    [contestId, puId, sign],
  );
}

/** A new result can only make a unit that had none into one that is waiting. */
export async function countingNewResult<Added extends { isUnitsFirst: boolean }>(
  tx: Transaction,
  ballot: Ballot,
  add: () => Promise<Added>,
): Promise<Added> {
  await lockBallot(tx, ballot);
  const added = await add();
  if (added.isUnitsFirst) {
    await tx.run(
      `insert into area_tallies as total (contest_id, area_id, pending) select $1, area_id, 1 from ${AREAS}
       on conflict (contest_id, area_id) do update set pending = total.pending + 1`,
      [ballot.contestId, ballot.puId],
    );
  }
  return added;
}

/** Every decision on a unit's results goes through here: its old share comes off, and its new one goes on. */
export async function keepingTotals<Changed>(
  tx: Transaction,
  ballot: Ballot,
  change: () => Promise<Changed>,
): Promise<Changed> {
  await lockBallot(tx, ballot);
  await addUnit(tx, ballot, -1);
  const changed = await change();
  await addUnit(tx, ballot, 1);
  return changed;
}

/** Counts everything afresh, for when a new register has moved units. */
export async function rebuildTotals(tx: Transaction): Promise<void> {
  await tx.run('lock table area_tallies in exclusive mode');
  await tx.run('delete from area_tallies');
  await tx.run(
    `with shares as (
       select t.*, unnest(u.path[3:4]) as area_id from unit_tallies t join units u on u.id = t.pu_id
     ),
     counts as (
       select contest_id, area_id, sum(verified) as verified, sum(pending) as pending,
         sum(registered) as registered, sum(accredited) as accredited, sum(rejected) as rejected
       from shares group by 1, 2
     ),
     by_party as (
       select contest_id, area_id, key, sum(value::integer) as total
       from shares, jsonb_each(votes) group by 1, 2, 3
     ),
     by_area as (select contest_id, area_id, jsonb_object_agg(key, total) as votes from by_party group by 1, 2)
     insert into area_tallies
     select counts.*, coalesce(votes, '{}') from counts left join by_area using (contest_id, area_id)`,
  );
}

const AREA_SHARE = 'area_tallies where area_id = u.id';
const UNIT_SHARE = 'unit_tallies where pu_id = u.id';

/** For each level of area $2: the units `u` that it adds up, and where the share of each is. */
const PARTS: Record<Level, { units: string; share: string }> = {
  national: {
    units: 'u.parent_id = any(array(select id from units where parent_id = $2))',
    share: AREA_SHARE,
  },
  state: { units: 'u.parent_id = $2', share: AREA_SHARE },
  lga: { units: 'u.parent_id = $2', share: AREA_SHARE },
  ward: { units: 'u.parent_id = $2', share: UNIT_SHARE },
  pu: { units: 'u.id = $2', share: UNIT_SHARE },
};

export function listShares(sql: Sql, contestId: string, area: UnitRow): Promise<Share[]> {
  const { units, share } = PARTS[area.level];
  return sql.rows(
    `select coalesce(u.path[$3], u.id) as "childId",
       t.verified, t.pending, t.registered, t.accredited, t.rejected, t.votes
     from units u, lateral (select * from ${share} and contest_id = $1 limit 1) t where ${units}`,
    [contestId, area.id, area.path.length + 1],
  );
}
