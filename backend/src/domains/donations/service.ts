import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import {
  PROCESSOR_LABELS,
  type Donation,
  type NewDonation,
  type ProcessorName,
} from '@townbell/contract/donations';
import { SECOND } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import { invalid, notFound, unauthenticated, unavailable } from '../../core/errors.ts';
import { idempotent } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import type { Settings } from '../../core/settings.ts';
import { readUser } from '../accounts/service.ts';
import { flutterwave } from './flutterwave.ts';
import { paystack } from './paystack.ts';
import { ProcessorTrouble, type Processor } from './processor.ts';
import {
  findDonation,
  findDonationByClientId,
  findDonationByKey,
  insertDonation,
  markCheckFailed,
  takeDueChecks,
  takeTurnToCheck,
} from './queries.ts';
import { flagPayment, settleDonation } from './settling.ts';

/** Polls and the return page ask a processor about one donation no more often than this. */
const CHECK_AT_MOST_EVERY = 3 * SECOND;
const RECHECKS_AT_ONCE = 10;
const RECHECK_ROUNDS = 30;

/** Undefined for a processor whose keys are not set. */
export function processorNamed(settings: Settings, name: ProcessorName): Processor | undefined {
  const { PAYSTACK_SECRET_KEY, FLUTTERWAVE_SECRET_KEY, FLUTTERWAVE_WEBHOOK_HASH } = settings;
  if (name === 'paystack' && PAYSTACK_SECRET_KEY)
    return paystack(settings.PAYSTACK_API_URL, PAYSTACK_SECRET_KEY);
  if (name === 'flutterwave' && FLUTTERWAVE_SECRET_KEY && FLUTTERWAVE_WEBHOOK_HASH) {
    return flutterwave(
      settings.FLUTTERWAVE_API_URL,
      FLUTTERWAVE_SECRET_KEY,
      FLUTTERWAVE_WEBHOOK_HASH,
    );
  }
  return undefined;
}

function noteTrouble(
  { log }: Services,
  about: Pick<Donation, 'processor' | 'reference'>,
  error: unknown,
): undefined {
  if (!(error instanceof ProcessorTrouble)) throw error;
  log[error.isKeyRefused ? 'error' : 'warn'](
    { reference: about.reference },
    `${PROCESSOR_LABELS[about.processor]}: ${error.message}`,
  );
}

async function openCheckout(
  services: Services,
  actor: Actor,
  wanted: NewDonation,
  publicUrl: string,
): Promise<Donation> {
  const label = PROCESSOR_LABELS[wanted.processor];
  const processor = processorNamed(services.settings, wanted.processor);
  if (!processor) throw invalid({ processor: `${label} is not available here.` });

  const { email } = await readUser(services, actor.id);
  const donation = { ...wanted, userId: actor.id, reference: `don-${randomUUID()}` };
  const returnUrl = `${publicUrl}/donations/${donation.reference}/return`;
  const checkoutUrl = await processor
    .start({ ...donation, email, returnUrl })
    .catch((error: unknown) => noteTrouble(services, donation, error));
  if (!checkoutUrl)
    throw unavailable(
      `${label} is not answering. You have not been charged. Try again, or pay another way.`,
    );

  // Nobody sees the checkout's address before this row exists, so no payment can go unrecorded.
  return insertDonation(services.db, { ...donation, checkoutUrl }, services.now());
}

export async function startDonation(
  services: Services,
  actor: Actor,
  wanted: NewDonation,
  publicUrl: string,
): Promise<Donation> {
  const findEarlier = (): Promise<Donation | undefined> =>
    findDonationByClientId(services.db, actor.id, wanted.clientId);
  // Looking first spares the processor a second checkout that nobody would open.
  return (
    (await findEarlier()) ??
    idempotent(() => openCheckout(services, actor, wanted, publicUrl), findEarlier)
  );
}

/** Asks the processor what happened. Nothing else ever changes a donation's status. */
async function verifyAndSettle(
  services: Services,
  donation: Donation,
  attemptId?: string,
): Promise<Donation> {
  const verification = await processorNamed(services.settings, donation.processor)
    ?.verify(donation, attemptId)
    .catch((error: unknown) => noteTrouble(services, donation, error));
  if (!verification) return markCheckFailed(services.db, donation.id);
  return settleDonation(services, donation, verification);
}

/** For prompts that anyone can repeat at will. */
export async function checkIfDue(
  services: Services,
  donation: Donation,
  attemptId?: string,
): Promise<Donation> {
  if (donation.status === 'success') return donation;
  const now = services.now();
  const isOurTurn = await takeTurnToCheck(
    services.db,
    donation.id,
    now,
    new Date(now.getTime() - CHECK_AT_MOST_EVERY),
  );
  return isOurTurn ? verifyAndSettle(services, donation, attemptId) : donation;
}

export async function pollDonation(
  services: Services,
  actor: Actor,
  reference: string,
): Promise<Donation> {
  const donation = await findDonation(services.db, reference);
  if (donation?.userId !== actor.id) throw notFound('donation');
  return checkIfDue(services, donation);
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw invalid({ body: 'That is not JSON.' });
  }
}

export async function receiveWebhook(
  services: Services,
  name: ProcessorName,
  headers: IncomingHttpHeaders,
  body: Buffer,
): Promise<void> {
  const processor = processorNamed(services.settings, name);
  if (!processor?.isAuthentic(headers, body))
    throw unauthenticated('That webhook is not signed correctly.');

  const event = processor.readWebhook(parseJson(body));
  if (!event) {
    // The body is not logged, since it can hold the payer's details.
    services.log.warn(`${PROCESSOR_LABELS[name]}: it sent a webhook that we do not understand`);
    return;
  }
  if (event.flag) await flagPayment(services, name, event.key, event.flag);

  // Every payment on the merchant's account is announced, not only ours.
  const donation = await findDonationByKey(services.db, name, event.key);
  if (!donation) return;

  const isNewAttempt = event.attemptId !== undefined && !donation.aliases.includes(event.attemptId);
  if (donation.status === 'success' && !isNewAttempt) return;
  const checked = await verifyAndSettle(services, donation, event.attemptId);
  if (checked.lastCheckFailed)
    throw unavailable('We could not verify this payment. Send the webhook again.');
}

/** Credits a payer whose phone and whose webhook both failed to reach us. */
export async function recheckDonations(
  services: Services,
  processor: ProcessorName,
): Promise<void> {
  for (let round = 0; round < RECHECK_ROUNDS; round += 1) {
    const due = await takeDueChecks(services.db, processor, services.now(), RECHECKS_AT_ONCE);
    const checked = await Promise.all(due.map((donation) => verifyAndSettle(services, donation)));
    // Either nothing is due, or there is an outage to wait out.
    if (checked.every(({ lastCheckFailed }) => lastCheckFailed)) return;
  }
}
