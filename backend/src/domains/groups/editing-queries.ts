import type { Review } from '@townbell/contract/common';
import type { GroupEdit, NameAndArea } from '@townbell/contract/groups';
import type { Sql } from '../../core/database.ts';
import type { Vault } from '../../core/vault.ts';

/** Saves all but the name and area. `proposal` takes the place of any that was waiting for review. */
export async function updateDetails(
  sql: Sql,
  vault: Vault,
  id: string,
  edit: GroupEdit,
  proposal: NameAndArea | undefined,
): Promise<void> {
  await sql.run(
    `update groups set category = $2, member_count = $3, description = $4, sealed_leader_name = $5,
       sealed_leader_phone = $6, shares_phone = $7, proposed_name = $8, proposed_unit_id = $9,
       review_note = null, version = version + 1
     where id = $1`,
    [
      id,
      edit.category,
      edit.memberCount,
      edit.description,
      vault.seal(edit.leaderName),
      vault.seal(edit.leaderPhone),
      edit.sharesPhone,
      proposal?.name,
      proposal?.unitId,
    ],
  );
}

export async function applyProposal(sql: Sql, id: string): Promise<void> {
  await sql.run(
    'update groups set name = proposed_name, unit_id = proposed_unit_id where id = $1',
    [id],
  );
}

export async function closeProposal(sql: Sql, id: string, { reason }: Review): Promise<void> {
  await sql.run(
    `update groups set proposed_name = null, proposed_unit_id = null, review_note = nullif($2, ''),
       version = version + 1
     where id = $1`,
    [id, reason],
  );
}

export async function markWithdrawn(
  sql: Sql,
  id: string,
  reviewerId: string,
  reason: string,
): Promise<void> {
  await sql.run(
    `update groups set status = 'rejected', withdrawn = true, reviewer_id = $2, review_note = $3,
       proposed_name = null, proposed_unit_id = null
     where id = $1`,
    [id, reviewerId, reason],
  );
}
