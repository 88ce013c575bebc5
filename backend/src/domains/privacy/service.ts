import type { Domain } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { closeAccount } from '../accounts/service.ts';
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
