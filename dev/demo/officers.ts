import type { ResetCode } from '@townbell/contract/accounts';
import { ok } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { NEIGHBOURS } from './logins.ts';

/** Leaves one neighbour's account waiting for an officer. It signs them out, so it runs last. */
export async function seedAdminReset({ admin, neighbours }: Cast): Promise<void> {
  const neighbour = nth(neighbours, 0);
  const { email, password } = nth(NEIGHBOURS, 0);
  const { code } = await ok(admin.post<ResetCode>(`/users/${neighbour.id}/reset-code`));
  await ok(neighbour.post('/auth/reset', { contact: email, code, password }));
}
