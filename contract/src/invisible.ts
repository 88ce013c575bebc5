/**
 * Drops characters that take up no room, such as the direction marks that an address book or a
 * chat app puts round copied text. For numbers, emails and codes: names and prose can need them.
 */
export const withoutInvisible = (typed: string): string =>
  typed.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
