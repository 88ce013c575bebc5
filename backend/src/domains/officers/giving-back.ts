import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import type { Domain } from '../../core/domain.ts';
import { conflict, forbidden } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { lockAdminResets } from '../accounts/service.ts';
import { deleteAdminReset, insertLogEntry, saveAdminReset } from './queries.ts';

/** Every account that an admin's code resets waits for an officer, whether or not it has reports. */
export async function awaitOfficer(
  services: Services,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await saveAdminReset(tx, userId, services.now());
  services.live.refreshRole(tx, 'officer', ['officers']);
}

/** It names the reset and not the account, so that it cannot undo a reset the officer has not seen. */
export async function giveBack(
  services: Services,
  domains: readonly Domain[],
  officer: Actor,
  { resetId, clientId }: { resetId: string; clientId: string | undefined },
): Promise<void> {
  const key = { userId: officer.id, clientId, action: `reset.giveBack:${resetId}` };
  await idempotentTransaction(services, key, async (tx) => {
    await lockAdminResets(tx);
    const reset = await deleteAdminReset(tx, resetId);
    if (!reset)
      throw conflict('notWaiting', 'This account has since been given back, or reset again.');
    const { userId } = reset;
    if (userId === officer.id) throw forbidden('Another officer must give back your own reports.');

    for (const domain of domains) await domain.giveBackReports?.(services, tx, userId);
    await insertLogEntry(tx, { officerId: officer.id, action: 'giveBack', userId }, services.now());
    services.live.refresh(tx, userId, ['me', 'myReports', 'incidents', 'results', 'postings']);
    services.live.refreshRole(tx, 'officer', ['officers']);
  });
}
