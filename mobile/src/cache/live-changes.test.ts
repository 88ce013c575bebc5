import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { followChanges } from './live-changes';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function givenNewsOnScreen() {
  const queryClient = new QueryClient();
  const fetchNews = vi.fn(async () => []);
  new QueryObserver(queryClient, { queryKey: ['news'], queryFn: fetchNews }).subscribe(vi.fn());
  await vi.advanceTimersByTimeAsync(0);
  fetchNews.mockClear();
  const live = { subscribe: vi.fn(() => vi.fn()) };
  const stop = followChanges(live, queryClient);
  return { fetchNews, stop, hear: live.subscribe.mock.calls[0][0] };
}

const TO_EVERYONE = { type: 'changed', topics: ['news'], spreadMs: 60_000 };

test('a change for a wide audience is refetched after a random part of its spread', async () => {
  const { fetchNews, hear } = await givenNewsOnScreen();

  hear(TO_EVERYONE);

  await vi.advanceTimersByTimeAsync(29_000);
  expect(fetchNews).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(fetchNews).toHaveBeenCalledOnce();
});

test('several changes within one wait cost one refetch', async () => {
  const { fetchNews, hear } = await givenNewsOnScreen();

  hear(TO_EVERYONE);
  await vi.advanceTimersByTimeAsync(5000);
  hear(TO_EVERYONE);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetchNews).toHaveBeenCalledOnce();
});

test('nothing is refetched once the sign-in has ended', async () => {
  const { fetchNews, hear, stop } = await givenNewsOnScreen();

  hear(TO_EVERYONE);
  stop();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetchNews).not.toHaveBeenCalled();
});

test('an event of a type that a later server adds is ignored', async () => {
  const { fetchNews, hear } = await givenNewsOnScreen();

  hear({ type: 'poll.opened', id: '4' });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetchNews).not.toHaveBeenCalled();
});
