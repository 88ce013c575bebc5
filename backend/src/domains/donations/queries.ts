import type {
  Donation,
  DonationFlag,
  NewDonation,
  ProcessorName,
} from '@townbell/contract/donations';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';
import type { PaymentState } from './verdicts.ts';

export type DonationRow = Donation & PaymentState;

export const COLUMNS = `id, user_id as "userId", amount_kobo as "amountKobo", processor, reference, status, flag,
  case when status <> 'success' and flag is null then checkout_url end as "checkoutUrl",
  (flag = dealt_with_flag) is true as "isDealtWith",
  aliases, last_check_failed as "lastCheckFailed", created_at as "createdAt"`;

export const findDonation = (sql: Sql, reference: string): Promise<DonationRow | undefined> =>
  sql.first(`select ${COLUMNS} from donations where reference = $1`, [reference]);

export const findDonationByClientId = (
  sql: Sql,
  userId: string,
  clientId: string | undefined,
): Promise<DonationRow | undefined> =>
  sql.first(`select ${COLUMNS} from donations where user_id = $1 and client_id = $2`, [
    userId,
    clientId,
  ]);

export const findDonationByKey = (
  sql: Sql,
  processor: ProcessorName,
  key: string,
): Promise<DonationRow | undefined> =>
  sql.first(
    `select ${COLUMNS} from donations where processor = $1 and (reference = $2 or aliases @> array[$2])`,
    [processor, key],
  );

export const listDonationsBy = (
  sql: Sql,
  userId: string,
  cursor?: string,
  limit = PAGE_LIMIT,
): Promise<DonationRow[]> =>
  sql.rows(
    `select ${COLUMNS} from donations where user_id = $1 and id < $2 order by id desc limit ${limit}`,
    [userId, before(cursor)],
  );

export const insertDonation = (
  sql: Sql,
  donation: NewDonation & { userId: string; reference: string; checkoutUrl: string },
  now: Date,
): Promise<DonationRow> =>
  sql.one(
    `insert into donations
       (user_id, amount_kobo, processor, reference, checkout_url, created_at, next_check_at, client_id)
     values ($1, $2, $3, $4, $5, $6, $6, $7) returning ${COLUMNS}`,
    [
      donation.userId,
      donation.amountKobo,
      donation.processor,
      donation.reference,
      donation.checkoutUrl,
      now,
      donation.clientId,
    ],
  );

/** False when the processor has been asked about this donation since `notSince`. */
export const takeTurnToCheck = async (
  sql: Sql,
  id: string,
  now: Date,
  notSince: Date,
): Promise<boolean> =>
  (await sql.run(
    'update donations set checked_at = $2 where id = $1 and (checked_at is null or checked_at <= $3)',
    [id, now, notSince],
  )) > 0;

/** Takes unpaid donations that are due a check. The next is due after a quarter of their age. */
export const takeDueChecks = (
  sql: Sql,
  processor: ProcessorName,
  now: Date,
  limit: number,
): Promise<DonationRow[]> =>
  sql.rows(
    `update donations set next_check_at = $1 + greatest(($1 - created_at) / 4, '1 minute')
     where id in (
       select id from donations where status <> 'success' and next_check_at <= $1::timestamptz
         and processor = $3
       order by next_check_at limit $2 for no key update skip locked
     ) returning ${COLUMNS}`,
    [now, limit, processor],
  );

export const lockDonation = (sql: Sql, id: string): Promise<DonationRow> =>
  sql.one(`select ${COLUMNS} from donations where id = $1 for no key update`, [id]);

/** A new alias is another payment, so it opens a flag that had been dealt with. */
export const savePaymentState = (
  sql: Sql,
  id: string,
  { status, flag, aliases }: PaymentState,
): Promise<DonationRow> =>
  sql.one(
    `update donations set status = $2, flag = $3, aliases = $4, last_check_failed = false,
       dealt_with_flag = case when aliases = $4 then dealt_with_flag end
     where id = $1 returning ${COLUMNS}`,
    [id, status, flag, aliases],
  );

export async function insertUnmatchedFlag(
  sql: Sql,
  processor: ProcessorName,
  key: string,
  flag: DonationFlag,
): Promise<void> {
  await sql.run(
    `insert into unmatched_payment_flags (processor, payment_key, flag) values ($1, $2, $3)
     on conflict do nothing`,
    [processor, key, flag],
  );
}

export const takeUnmatchedFlags = (
  sql: Sql,
  processor: ProcessorName,
  key: string,
): Promise<{ flag: DonationFlag }[]> =>
  sql.rows(
    'delete from unmatched_payment_flags where processor = $1 and payment_key = $2 returning flag',
    [processor, key],
  );

export const markCheckFailed = (sql: Sql, id: string): Promise<DonationRow> =>
  sql.one(`update donations set last_check_failed = true where id = $1 returning ${COLUMNS}`, [id]);

/** A checkout page shows its payer's email. */
export async function forgetCheckouts(sql: Sql, userId: string): Promise<void> {
  await sql.run('update donations set checkout_url = null, client_id = null where user_id = $1', [
    userId,
  ]);
}
