import type { Page } from '@townbell/contract/common';
import type {
  DealtWithFlag,
  LedgerDetail,
  LedgerEntry,
  LedgerQuery,
} from '@townbell/contract/donations';
import type { Actor } from '../../core/access.ts';
import { conflict, found } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import { toPage } from '../../core/paging.ts';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { audit } from '../audit/service.ts';
import { listAwardAndReversal } from '../points/service.ts';
import {
  findLedgerRow,
  listLedger,
  lockLedgerRow,
  markFlagDealtWith,
  type LedgerRow,
} from './ledger-queries.ts';

const withDonor = (vault: Vault, { sealedName, ...entry }: LedgerRow): LedgerEntry => ({
  ...entry,
  donorName: sealedName && vault.open(sealedName),
});

export async function readLedger(
  { db, vault }: Services,
  query: LedgerQuery,
): Promise<Page<LedgerEntry>> {
  return toPage((await listLedger(db, query)).map((row) => withDonor(vault, row)));
}

export async function readLedgerDetail({ db, vault }: Services, id: string): Promise<LedgerDetail> {
  const entry = withDonor(vault, found(await findLedgerRow(db, id), 'donation'));
  const { userId } = entry;
  return {
    ...entry,
    points: userId ? await listAwardAndReversal(db, { userId, reason: 'donation', refId: id }) : [],
  };
}

export async function dealWithFlag(
  services: Services,
  actor: Actor,
  id: string,
  { flag, clientId }: DealtWithFlag,
): Promise<LedgerDetail> {
  const key = { userId: actor.id, clientId, action: `donation.dealWithFlag:${id}` };
  await idempotentTransaction(services, key, async (tx) => {
    const entry = found(await lockLedgerRow(tx, id), 'donation');
    if (entry.flag !== flag)
      throw conflict('flagChanged', "This donation's flag has changed since you read it.");
    if (entry.isDealtWith) return;

    await markFlagDealtWith(tx, id);
    await audit(services, tx, actor, {
      action: 'donation.dealWithFlag',
      subjectId: id,
      detail: { flag },
    });
    services.live.refreshRole(tx, 'admin', ['donations']);
    if (entry.userId) services.live.refresh(tx, entry.userId, ['donations']);
  });
  return readLedgerDetail(services, id);
}
