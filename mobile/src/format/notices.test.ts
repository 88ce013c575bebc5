import { NoticeKind } from '@townbell/contract/notices';
import { expect, test } from 'vitest';
import { notificationFor, wordsOf } from './notices';

const aNotice = (kind) => ({ id: '1', kind, subject: null });

test('notices about reports are the only known ones that raise no notification', () => {
  const silent = NoticeKind.options.filter((kind) => !notificationFor(aNotice(kind)));

  expect(silent).toEqual(['incident.reviewed', 'result.reviewed']);
});

test('a kind from a later server raises no notification', () => {
  expect(notificationFor(aNotice('incident.escalated'))).toBeUndefined();
});

test('a kind from a later server shows in the inbox as plain words', () => {
  expect(wordsOf(aNotice('task.reopened')).title).toBe('Task reopened');
});
