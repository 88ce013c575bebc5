import { isQueuedAnswer } from '../api/my-events';
import type { Notifier } from '../device/device';
import { logError } from '../device/log';
import { wordsToSend } from '../outbox/item';
import type { SessionManager } from '../session/session-manager';
import type { UserSession } from '../session/user-session';
import { checkForNotices } from './check-for-notices';
import { putRemindersRight } from './reminders';

/** An event may have moved or been cancelled while its RSVP waited, and no notice tells of that. */
async function sendOutbox(notifier: Notifier, userSession: UserSession): Promise<void> {
  const { outbox } = userSession;
  const hasAnswers = outbox.queue.items.filter(wordsToSend).some(isQueuedAnswer);
  await outbox.sendAll();
  if (hasAnswers) await putRemindersRight(notifier, userSession);
}

/** One turn of the background task. Its two jobs run together, so that photos delay no notice. */
export function runInBackground(session: SessionManager, deadline: Promise<void>): Promise<void> {
  return session.withUserSession(async (userSession) => {
    const work = Promise.all([
      sendOutbox(session.device.notifier, userSession).catch(logError),
      checkForNotices(session, userSession).catch(logError),
    ]);
    await Promise.race([work, deadline]);
  });
}
