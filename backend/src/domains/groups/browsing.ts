import type { ListedGroup } from '@townbell/contract/groups';
import { shortName } from '@townbell/contract/names';
import type { Actor } from '../../core/access.ts';
import { found } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { findGroupNear, findSharedContact } from './queries.ts';

export async function readListedGroup(
  { db, vault }: Services,
  actor: Actor,
  id: string,
): Promise<ListedGroup> {
  const group = found(await findGroupNear(db, actor.homePath, id), 'group');
  const contact = await findSharedContact(db, id);
  if (!contact) return { ...group, leader: null };
  const name = shortName(vault.open(contact.sealedName));
  return { ...group, leader: { name, phone: vault.open(contact.sealedPhone) } };
}
