import type { DonationFlag, DonationStatus } from '@townbell/contract/donations';
import type { Verification } from './processor.ts';

/** What is known of a donation's payment. */
export interface PaymentState {
  status: DonationStatus;
  flag: DonationFlag | null;
  /** The processor's own names for the payment. */
  aliases: string[];
}

const MOST_SERIOUS_FIRST: DonationFlag[] = ['chargeback', 'refund', 'mismatch'];

/** A success is final, and a flag gives way only to a more serious one. */
export function applyVerification(
  known: PaymentState,
  { status, flag, aliases = [] }: Verification,
): PaymentState {
  const isPaid = known.status === 'success';
  const newAliases = aliases.filter((alias) => !known.aliases.includes(alias));
  const isPaidTwice = isPaid && newAliases.length > 0;
  const flags = [known.flag, flag, isPaidTwice ? 'mismatch' : null];
  return {
    status: isPaid ? 'success' : (status ?? known.status),
    flag: MOST_SERIOUS_FIRST.find((each) => flags.includes(each)) ?? null,
    aliases: [...known.aliases, ...newAliases],
  };
}
