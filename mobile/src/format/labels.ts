/** A name from the server as words: `member.roleChanged` is "Member role changed". */
export function plainWords(name: string): string {
  const words = name.split(/[._]|(?=[A-Z])/).join(' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

/** A later server may send a value that this release has no label for. It is shown as words. */
export const labelOf = (labels: Partial<Record<string, string>>, value: string): string =>
  labels[value] ?? plainWords(value);
