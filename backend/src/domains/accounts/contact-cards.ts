import { shortName } from '@townbell/contract/names';
import type { ContactCard } from '@townbell/contract/people';
import type { Vault } from '../../core/vault.ts';

export interface SealedContact {
  id: string;
  sealedName: Buffer;
  sealedPhone: Buffer | null;
  /** Whether the user has agreed to give their details to whoever is reading. */
  isShared: boolean;
}

export function shownName(vault: Vault, { sealedName, isShared }: SealedContact): string {
  const fullName = vault.open(sealedName);
  return isShared ? fullName : shortName(fullName);
}

export const shownPhone = (
  vault: Vault,
  { sealedPhone, isShared }: SealedContact,
): string | null => (isShared && sealedPhone ? vault.open(sealedPhone) : null);

export const contactCard = (vault: Vault, contact: SealedContact): ContactCard => ({
  id: contact.id,
  name: shownName(vault, contact),
  phone: shownPhone(vault, contact),
});
