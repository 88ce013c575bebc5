/** The messages in a form's errors or a field's, however deep: `parties.3` is under `parties`. */
export function messagesIn(errors: unknown): string[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  // `ref` is the field's input, and not a part of its value.
  return Object.entries(errors).flatMap(([name, part]) => (name === 'ref' ? [] : messagesIn(part)));
}
