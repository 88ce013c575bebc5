import { formatRecent } from '../../format/times';
import type { OutboxItem } from '../../outbox/item';
import { serverTimeAt } from '../../storage/server-clock';

/** When an item was made, by the server's clock. Undefined if the phone's clock was set back first. */
export function formatMadeAt(
  { madeAt, lastContact }: Pick<OutboxItem, 'madeAt' | 'lastContact'>,
  serverNow: number,
): string | undefined {
  if (lastContact && madeAt < lastContact.phoneTime) return undefined;
  return formatRecent(serverTimeAt(madeAt, lastContact), serverNow);
}
