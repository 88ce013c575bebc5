import { z } from 'zod';
import { formatNumber, PageQuery, Timestamp } from './common.ts';
import { PointsEntry } from './points.ts';
import { readWholeNumber } from './typed-numbers.ts';
import { Repeatable } from './writes.ts';

export const KOBO_PER_NAIRA = 100;

export const formatNaira = (kobo: number): string =>
  `₦${formatNumber(Math.round(kobo / KOBO_PER_NAIRA))}`;

/** 1 point for each full ₦1,000, up to 100. */
export const pointsForDonation = (kobo: number): number =>
  Math.min(100, Math.floor(kobo / (1000 * KOBO_PER_NAIRA)));

const AMOUNT_ADVICE = 'Enter whole naira, from ₦100 to ₦5,000,000.';
const AmountKobo = z
  .number(AMOUNT_ADVICE)
  .min(100 * KOBO_PER_NAIRA, AMOUNT_ADVICE)
  .max(5_000_000 * KOBO_PER_NAIRA, AMOUNT_ADVICE)
  .refine((kobo) => kobo % KOBO_PER_NAIRA === 0, AMOUNT_ADVICE);

/** Turns `5000`, `₦5,000` or `N5 000` into kobo. */
export const TypedAmount = z
  .string()
  .transform((typed) => readWholeNumber(typed.replace(/^\s*(₦|NGN|N|#)/i, '')) * KOBO_PER_NAIRA)
  .pipe(AmountKobo);

export const ProcessorName = z.enum(['paystack', 'flutterwave'], 'Choose how to pay.');
export type ProcessorName = z.infer<typeof ProcessorName>;

export const PROCESSOR_LABELS: Record<ProcessorName, string> = {
  paystack: 'Paystack',
  flutterwave: 'Flutterwave',
};

export const DonationStatus = z.enum(['pending', 'success', 'failed']);
export type DonationStatus = z.infer<typeof DonationStatus>;

/** Something for an admin to look into. `mismatch` is a payment that is not the one we asked for. */
export const DonationFlag = z.enum(['mismatch', 'refund', 'chargeback']);
export type DonationFlag = z.infer<typeof DonationFlag>;

export const NewDonation = Repeatable.extend({ amountKobo: AmountKobo, processor: ProcessorName });
export type NewDonation = z.infer<typeof NewDonation>;

export const ReferenceParams = z.object({
  reference: z.string().regex(/^[\w.=-]{1,100}$/, 'That is not a reference.'),
});

export const Donation = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  amountKobo: z.number(),
  processor: ProcessorName,
  reference: z.string(),
  status: DonationStatus,
  flag: DonationFlag.nullable(),
  /** An admin has dealt with the flag. A more serious one, or another payment, opens it again. */
  isDealtWith: z.boolean(),
  /** Null once it is paid or flagged, so that nobody pays twice. */
  checkoutUrl: z.string().nullable(),
  /** The processor gave no usable answer when it was last asked. */
  lastCheckFailed: z.boolean(),
  createdAt: Timestamp,
});
export type Donation = z.infer<typeof Donation>;

/** Money has moved, though it does not count as paid. "Pending" or "Failed" would invite paying again. */
export const isUncounted = ({ status, flag }: Pick<Donation, 'status' | 'flag'>): boolean =>
  Boolean(flag) && status !== 'success';

export const LedgerEntry = Donation.omit({ checkoutUrl: true }).extend({
  /** Null once the donor has deleted their account. */
  donorName: z.string().nullable(),
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

/** `points` holds the donation's award, if it earned one, and then any reversal of it. */
export const LedgerDetail = LedgerEntry.extend({ points: z.array(PointsEntry) });
export type LedgerDetail = z.infer<typeof LedgerDetail>;

/** `flag` is the one that the admin read. */
export const DealtWithFlag = Repeatable.extend({
  flag: z.enum(DonationFlag.options, 'Say which flag was dealt with.'),
});
export type DealtWithFlag = z.infer<typeof DealtWithFlag>;

/** `flagged` leaves out the flags that have been dealt with. */
export const LedgerQuery = PageQuery.extend({ view: z.enum(['all', 'flagged']).default('all') });
export type LedgerQuery = z.infer<typeof LedgerQuery>;

export const LedgerTotals = z.object({
  paidKobo: z.number(),
  paid: z.number(),
  pending: z.number(),
  failed: z.number(),
  flagged: z.number(),
});
export type LedgerTotals = z.infer<typeof LedgerTotals>;
