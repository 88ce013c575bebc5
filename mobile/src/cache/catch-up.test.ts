import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { SECOND } from '@townbell/contract/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CatchUp } from './catch-up';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function givenWaitingScreen() {
  const queryClient = new QueryClient();
  const queryFn = vi.fn(async () => 'fresh');
  const options = { queryKey: ['tasks'], queryFn, initialData: 'saved', refetchOnMount: false };
  new QueryObserver(queryClient, options).subscribe(() => undefined);
  const catchUp = new CatchUp(queryClient);
  catchUp.waitForSocket();
  return { catchUp, queryFn };
}

test('a saved reply is fetched only once when the socket opens in time', async () => {
  const { catchUp, queryFn } = givenWaitingScreen();

  catchUp.refetchAll();
  await vi.advanceTimersByTimeAsync(60 * SECOND);

  expect(queryFn).toHaveBeenCalledOnce();
});

test('a saved reply is still fetched when the socket never opens', async () => {
  const { queryFn } = givenWaitingScreen();

  await vi.advanceTimersByTimeAsync(5 * SECOND);

  expect(queryFn).toHaveBeenCalledOnce();
});
