import type { Transaction } from '../../core/database.ts';
import { withAnswers } from './answering.ts';
import { listOwnPostings, lockOwnDay, lockPostingsOf } from './choosing.ts';
import { changeUnits, hasAnswers, isPosted } from './counting.ts';
import { deletePosting, hidePostingsBy, listPostingsBy, savePosting } from './queries.ts';

/** A hidden posting is counted as before: an admin who saw a ward's count fall would learn its ward. */
export async function hidePostings(tx: Transaction, userId: string): Promise<void> {
  await lockPostingsOf(tx, userId);
  await hidePostingsBy(tx, userId);
}

/** A unit that the user has chosen since stays their posting. Two at one unit become one. */
export async function giveBackPostings(tx: Transaction, userId: string): Promise<void> {
  await lockPostingsOf(tx, userId);
  const hiddenOnes = (await listPostingsBy(tx, userId)).filter(({ hidden }) => hidden);

  for (const earlier of hiddenOnes) {
    const own = await lockOwnDay(tx, userId, earlier.pollDate);
    const atSameUnit = own.find(({ unitId }) => unitId === earlier.unitId);
    const current = [...own, earlier].find(isPosted);

    await changeUnits(tx, earlier.pollDate, [earlier.unitId], async () => {
      if (atSameUnit) await deletePosting(tx, atSameUnit.id);
      await savePosting(tx, {
        ...(atSameUnit ? withAnswers(earlier, atSameUnit) : earlier),
        status: current?.unitId === earlier.unitId ? 'posted' : 'withdrawn',
        hidden: false,
      });
    });
  }
}

/** Answered postings stay, and so do hidden ones. Deleting the user's row cuts their link to it. */
export async function eraseUnansweredPostings(tx: Transaction, userId: string): Promise<void> {
  await lockPostingsOf(tx, userId);
  for (const posting of await listOwnPostings(tx, userId)) {
    if (hasAnswers(posting)) continue;
    await changeUnits(tx, posting.pollDate, [posting.unitId], () => deletePosting(tx, posting.id));
  }
}
