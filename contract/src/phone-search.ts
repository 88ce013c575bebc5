/** True when `search` is any part of a +234 number, typed with 0, with 234 or with both. */
export function matchesPhoneSearch(phone: string, search: string): boolean {
  const digits = search.replace(/\D/g, '');
  if (digits === '' || /\p{L}/u.test(search)) return false;
  return phone.includes(digits) || phone.replace('+234', '2340').includes(digits);
}
