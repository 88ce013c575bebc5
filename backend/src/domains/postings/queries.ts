import type { Posting, Question } from '@townbell/contract/postings';
import type { Sql } from '../../core/database.ts';

export interface PostingRow extends Posting {
  userId: string | null;
  chosenAt: string | null;
  answeredAt: Partial<Record<Question, string>>;
  hidden: boolean;
}

const POSTINGS = `
  select p.id, user_id as "userId", poll_date as "pollDate", pu_id as "unitId", unit_ref(u) as unit,
    status, chosen_at as "chosenAt", answers, answered_at as "answeredAt",
    changed_at as "changedAt", hidden
  from postings p join units u on u.id = pu_id`;

export const findPosting = (sql: Sql, id: string): Promise<PostingRow | undefined> =>
  sql.first(`${POSTINGS} where p.id = $1`, [id]);

/** Hidden ones too. The earliest polling day comes first, and within a day the latest changed. */
export const listPostingsBy = (sql: Sql, userId: string): Promise<PostingRow[]> =>
  sql.rows(`${POSTINGS} where user_id = $1 order by poll_date, changed_at desc`, [userId]);

export const listPostingsAt = (sql: Sql, pollDate: string, puId: string): Promise<PostingRow[]> =>
  sql.rows(`${POSTINGS} where poll_date = $1 and pu_id = $2 order by p.id`, [pollDate, puId]);

export type NewPosting = Omit<PostingRow, 'id' | 'unit'> & { id?: string };

/** Adds the posting, or with an id updates it. Gives its id. */
export async function savePosting(sql: Sql, posting: NewPosting): Promise<string> {
  const { id } = await sql.one<{ id: string }>(
    `insert into postings
       (id, user_id, poll_date, pu_id, status, chosen_at, answers, answered_at, changed_at, hidden)
     values (coalesce($1, nextval('report_ids')), $2, $3, $4, $5, $6, $7, $8, $9, $10)
     on conflict (id) do update set
       status = $5, chosen_at = $6, answers = $7, answered_at = $8, changed_at = $9, hidden = $10
     returning id`,
    [
      posting.id,
      posting.userId,
      posting.pollDate,
      posting.unitId,
      posting.status,
      posting.chosenAt,
      posting.answers,
      posting.answeredAt,
      posting.changedAt,
      posting.hidden,
    ],
  );
  return id;
}

export async function deletePosting(sql: Sql, id: string): Promise<void> {
  await sql.run('delete from postings where id = $1', [id]);
}

export async function hidePostingsBy(sql: Sql, userId: string): Promise<void> {
  await sql.run('update postings set hidden = true where user_id = $1', [userId]);
}
