import {
  ACCOUNT_DELETED,
  DAYS_BETWEEN_MOVES,
  type Role,
  type User,
} from '@townbell/contract/accounts';
import { DAY, formatInLagos } from '@townbell/contract/time';
import type { Transaction } from '../../core/database.ts';
import { conflict, found } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { removeStanding, updateStanding } from '../leaderboard/service.ts';
import { notifyOfRole } from '../notices/service.ts';
import { chosenPollingUnit } from '../units/service.ts';
import {
  clearPhone,
  deleteUser,
  findUser,
  lockUser,
  lockUserForDeletion,
  updateHomeUnit,
  updateRole,
  updateSuspension,
  type UserRow,
} from './queries.ts';
import { endSessionsOf } from './sessions.ts';

export { contactCard, shownName, shownPhone, type SealedContact } from './contact-cards.ts';
export { checkCredentials, confirmPassword, credentialsOf } from './credentials.ts';
export { register } from './joining.ts';
export {
  addToPoints,
  findByContact,
  findUser,
  lockAdminResets,
  lockUser,
  markLoginDay,
} from './queries.ts';
export { registrationLimit } from './registration-limit.ts';
export { prepareResetCode, saveResetCode } from './reset-codes.ts';
export { resetPassword } from './security.ts';
export { refreshSession, signOut, signOutEverywhere, startSession } from './sessions.ts';

function homeUnitLockedUntil({ homeUnitChangedAt }: UserRow, now: Date): string | null {
  if (!homeUnitChangedAt) return null;
  const until = new Date(Date.parse(homeUnitChangedAt) + DAYS_BETWEEN_MOVES * DAY);
  return until > now ? until.toISOString() : null;
}

export async function readUser({ db, vault, now }: Services, id: string): Promise<User> {
  const row = found(await findUser(db, id), 'member');
  const { sealedName, sealedPhone, sealedEmail, ...plain } = row;
  return {
    ...plain,
    fullName: vault.open(sealedName),
    phone: sealedPhone && vault.open(sealedPhone),
    email: vault.open(sealedEmail),
    homeUnitLockedUntil: homeUnitLockedUntil(row, now()),
  };
}

/** Neither a first pick nor an admin's correction starts the 30 days. */
export async function moveHome(
  services: Services,
  tx: Transaction,
  userId: string,
  unitId: string,
  { isCorrection = false } = {},
): Promise<void> {
  await chosenPollingUnit(tx, unitId);
  await lockUser(tx, userId);
  const user = found(await findUser(tx, userId), 'member');
  if (user.homeUnitId === unitId) return;

  const lockedUntil = homeUnitLockedUntil(user, services.now());
  if (lockedUntil && !isCorrection) {
    const day = formatInLagos(lockedUntil, 'd MMMM');
    throw conflict(
      'movedRecently',
      `You can change your polling unit once every ${DAYS_BETWEEN_MOVES} days, next on ${day}.`,
    );
  }
  await updateHomeUnit(
    tx,
    userId,
    unitId,
    user.homeUnitId && !isCorrection ? services.now() : null,
  );
  await updateStanding(services, tx, userId);
  // Open sockets watch the old home's boards.
  if (user.homeUnitId) services.live.disconnect(tx, `user:${userId}`);
}

export async function assignRole(
  services: Services,
  tx: Transaction,
  userId: string,
  role: Role,
  scopeUnitId: string | null = null,
): Promise<void> {
  const before = found(await findUser(tx, userId), 'member');
  await updateRole(tx, userId, role, scopeUnitId, services.now());
  if (role !== before.role || scopeUnitId !== before.scopeUnitId)
    await notifyOfRole(services, tx, userId, role, scopeUnitId);
  services.live.disconnect(tx, `user:${userId}`);
}

export async function suspendOrRestore(
  services: Services,
  tx: Transaction,
  userId: string,
  suspended: boolean,
): Promise<void> {
  await updateSuspension(tx, userId, suspended ? services.now() : null);
  if (suspended) {
    await endSessionsOf(services, tx, userId, 'suspended');
    await removeStanding(services, tx, userId);
  } else {
    await updateStanding(services, tx, userId);
  }
}

export async function releasePhone(
  { live }: Services,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await clearPhone(tx, userId);
  live.refresh(tx, userId, ['me']);
}

/** Deletes the user once `tidyUp` has run. Nothing of theirs can arrive in between. */
export async function closeAccount(
  services: Services,
  tx: Transaction,
  userId: string,
  tidyUp: () => Promise<void>,
): Promise<void> {
  await lockUserForDeletion(tx, userId);
  await tidyUp();
  await endSessionsOf(services, tx, userId, ACCOUNT_DELETED);
  await deleteUser(tx, userId);
}
