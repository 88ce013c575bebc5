import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { refreshTopics } from './topics';

const queryKey = ['tasks'];

/** A list whose first reply left the server before a task was added to it. */
function givenOvertakenRead() {
  const queryClient = new QueryClient();
  const queryFn = vi.fn().mockResolvedValueOnce([]).mockResolvedValue(['Clear the drains']);
  const leaveScreen = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(vi.fn());
  return { queryClient, leaveScreen };
}

test("a change made during a list's first read shows in that list", async () => {
  const { queryClient } = givenOvertakenRead();

  await refreshTopics(queryClient, ['tasks']);

  expect(queryClient.getQueryData(queryKey)).toEqual(['Clear the drains']);
});

test('a change made during a read whose screen has been left marks the reply as stale', async () => {
  const { queryClient, leaveScreen } = givenOvertakenRead();
  leaveScreen();

  await refreshTopics(queryClient, ['tasks']);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: [], isInvalidated: true });
});
