import { DONE, type Done } from '@townbell/contract/common';
import type { Domain } from '../../core/domain.ts';
import { idempotent } from '../../core/idempotency.ts';
import type { Parts } from '../../core/parts.ts';
import { closeAccount, confirmPassword, findUser } from '../accounts/service.ts';
import { mustLeaveAnAdmin } from '../administration/service.ts';

export async function exportMember(
  parts: Parts,
  domains: readonly Domain[],
  userId: string,
): Promise<Record<string, unknown>> {
  const sections = {};
  for (const domain of domains) Object.assign(sections, await domain.exportMember?.(parts, userId));
  return sections;
}

/** The member's row is deleted, not blanked, so that nothing can go on pointing at them. */
export function eraseMember(
  parts: Parts,
  domains: readonly Domain[],
  userId: string,
): Promise<void> {
  return parts.db.transaction(async (tx) => {
    await mustLeaveAnAdmin(tx, userId);
    await closeAccount(parts, tx, userId, async () => {
      for (const domain of domains) await domain.eraseMember?.(parts, tx, userId);
    });
  });
}

export function deleteOwnAccount(
  parts: Parts,
  domains: readonly Domain[],
  userId: string,
  password: string,
): Promise<Done> {
  return idempotent(
    async () => {
      await confirmPassword(parts, userId, password);
      await eraseMember(parts, domains, userId);
      return DONE;
    },
    async () => ((await findUser(parts.db, userId)) ? undefined : DONE),
  );
}
