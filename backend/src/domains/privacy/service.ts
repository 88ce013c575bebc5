import { DONE, type Done } from '@townbell/contract/common';
import pLimit from 'p-limit';
import type { Domain } from '../../core/domain.ts';
import { idempotent } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { closeAccount, confirmPassword, findUser } from '../accounts/service.ts';
import { mustLeaveAnAdmin } from '../administration/service.ts';

/** Apart from other exports' turns, since one user's data can take a second to read. */
const oneUserAtATime = pLimit(1);

export function exportUser(
  services: Services,
  domains: readonly Domain[],
  userId: string,
): Promise<Record<string, unknown>> {
  return oneUserAtATime(async () => {
    const sections = {};
    for (const domain of domains)
      Object.assign(sections, await domain.exportUser?.(services, userId));
    return sections;
  });
}

/** The user's row is deleted, not blanked, so that nothing can go on pointing at them. */
export function eraseUser(
  services: Services,
  domains: readonly Domain[],
  userId: string,
): Promise<void> {
  return services.db.transaction(async (tx) => {
    await mustLeaveAnAdmin(tx, userId);
    await closeAccount(services, tx, userId, async () => {
      for (const domain of domains) await domain.eraseUser?.(services, tx, userId);
    });
  });
}

export function deleteOwnAccount(
  services: Services,
  domains: readonly Domain[],
  userId: string,
  password: string,
): Promise<Done> {
  return idempotent(
    async () => {
      await confirmPassword(services, userId, password);
      await eraseUser(services, domains, userId);
      return DONE;
    },
    async () => ((await findUser(services.db, userId)) ? undefined : DONE),
  );
}
