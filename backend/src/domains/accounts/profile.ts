import type { ContactChoice, ProfileEdit, User } from '@townbell/contract/accounts';
import { DAY } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import { forbidden, found } from '../../core/errors.ts';
import { countGuess, type GuessLimit } from '../../core/guesses.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { updateStanding } from '../leaderboard/service.ts';
import { shareWithCoordinators, shareWithMembers } from './choice-queries.ts';
import { confirmPassword } from './credentials.ts';
import { explainTakenIdentity, sealIdentity } from './joining.ts';
import { findUser, lockUser, updateConsent, updateIdentity } from './queries.ts';
import { readUser } from './service.ts';

/** Each try at a new phone or email, taken or not, shows whether its owner is a member. */
const CONTACT_CHANGES: GuessLimit = {
  max: 10,
  windowMs: DAY,
  message: () => 'That is too many changes of phone number or email. Try again in a day.',
};

export async function editProfile(
  services: Services,
  userId: string,
  edit: ProfileEdit,
): Promise<User> {
  await confirmPassword(services, userId, edit.password);
  const { phone, email } = await readUser(services, userId);
  if (edit.phone !== phone || edit.email !== email)
    await countGuess(services, `contact change:${userId}`, CONTACT_CHANGES);

  const key = { userId, clientId: edit.clientId, action: 'profile.edit' };
  await idempotentTransaction(services, key, async (tx) => {
    await lockUser(tx, userId);
    mustBeCurrent(found(await findUser(tx, userId), 'member'), edit);
    await updateIdentity(tx, userId, sealIdentity(services.vault, edit)).catch(
      explainTakenIdentity,
    );
    await updateStanding(services, tx, userId);
    services.live.refresh(tx, userId, ['me']);
  });
  return readUser(services, userId);
}

export async function chooseContact(
  services: Services,
  actor: Actor,
  { shared, audience, clientId }: ContactChoice,
): Promise<User> {
  if (audience === 'members' && actor.role !== 'coordinator') throw forbidden();
  const share = audience === 'members' ? shareWithMembers : shareWithCoordinators;
  const key = { userId: actor.id, clientId, action: `contact.share:${audience}` };
  await idempotentTransaction(services, key, async (tx) => {
    await share(tx, actor.id, shared);
    services.live.refresh(tx, actor.id, ['me']);
  });
  return readUser(services, actor.id);
}

export async function recordConsent(
  services: Services,
  userId: string,
  version: number,
): Promise<User> {
  await updateConsent(services.db, userId, version, services.now());
  return readUser(services, userId);
}
