import { ok } from './world.ts';

export const inboxOf = (user) => ok(user.get('/me/notices'));

/** The kinds of a user's notices, newest first. */
export const toldTo = async (user) => (await inboxOf(user)).items.map(({ kind }) => kind);

export const latestNoticeOf = async (user) => (await inboxOf(user)).items[0];

export const markRead = (user, marks) => ok(user.post('/me/notices/read', marks));
