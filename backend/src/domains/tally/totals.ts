import type { Figures } from '@townbell/contract/figures';
import type { Sql, Transaction } from '../../core/database.ts';
import type { UnitRow } from '../places/queries.ts';

/*
 * Adding up 176,846 sheets on each read is too slow, and one national total would make every
 * officer queue for one row. So totals are kept per LGA, in the transaction that changes a result.
 * A nation or state adds up its LGAs, and anything smaller adds up its polling units.
 */

/** What one LGA or polling unit adds to the tally of `childId`, the place that holds it. */
export interface Share extends Figures {
  childId: string;
  verified: number;
  pending: number;
}

interface Ballot {
  contestId: string;
  puId: string;
}

async function addUnit(tx: Transaction, { contestId, puId }: Ballot, sign: 1 | -1): Promise<void> {
  await tx.run(
    `insert into lga_tallies as total
     select contest_id, (select path[3] from units where id = $2), $3 * verified, $3 * pending,
       $3 * registered, $3 * accredited, $3 * rejected, add_votes('{}', votes, $3)
     from unit_tallies where contest_id = $1 and pu_id = $2
     on conflict (contest_id, lga_id) do update set
       verified = total.verified + excluded.verified,
       pending = total.pending + excluded.pending,
       registered = total.registered + excluded.registered,
       accredited = total.accredited + excluded.accredited,
       rejected = total.rejected + excluded.rejected,
       votes = add_votes(total.votes, excluded.votes, 1)`,
    [contestId, puId, sign],
  );
}

/** Every change to a unit's results goes through here: its old share comes off, and its new one goes on. */
export async function keepingTotals<Changed>(
  tx: Transaction,
  ballot: Ballot,
  change: () => Promise<Changed>,
): Promise<Changed> {
  await tx.lock(`ballot:${ballot.contestId}:${ballot.puId}`);
  await addUnit(tx, ballot, -1);
  const changed = await change();
  await addUnit(tx, ballot, 1);
  return changed;
}

/** Counts everything afresh, for when a new register has moved units. */
export async function rebuildTotals(tx: Transaction): Promise<void> {
  await tx.run('lock table lga_tallies in exclusive mode');
  await tx.run('delete from lga_tallies');
  await tx.run(
    `with shares as (select t.*, u.path[3] as lga_id from unit_tallies t join units u on u.id = t.pu_id),
     counts as (
       select contest_id, lga_id, sum(verified) as verified, sum(pending) as pending,
         sum(registered) as registered, sum(accredited) as accredited, sum(rejected) as rejected
       from shares group by 1, 2
     ),
     by_party as (
       select contest_id, lga_id, key, sum(value::integer) as total
       from shares, jsonb_each(votes) group by 1, 2, 3
     ),
     by_lga as (select contest_id, lga_id, jsonb_object_agg(key, total) as votes from by_party group by 1, 2)
     insert into lga_tallies
     select counts.*, coalesce(votes, '{}') from counts left join by_lga using (contest_id, lga_id)`,
  );
}

export function listShares(sql: Sql, contestId: string, area: UnitRow): Promise<Share[]> {
  const columns = 't.verified, t.pending, t.registered, t.accredited, t.rejected, t.votes';
  const source =
    area.level === 'national' || area.level === 'state'
      ? 'lga_tallies t join units u on u.id = t.lga_id'
      : 'unit_tallies t join units u on u.id = t.pu_id';
  return sql.search(
    `select coalesce(u.path[$3], u.id) as "childId", ${columns} from ${source}
     where t.contest_id = $1 and starts_with(u.code, $2)`,
    [contestId, area.code, area.path.length + 1],
  );
}
