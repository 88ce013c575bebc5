import type { QueryClient } from '@tanstack/react-query';
import { SECOND } from '@townbell/contract/time';

const LONGEST_WAIT = 5 * SECOND;

/** The profile has just come with the visit, and the others do not change with a gap in the link. */
const KEPT_ON_RECONNECTING: unknown[] = ['me', 'places', 'position'];

/**
 * Brings saved replies up to date after a time with no socket. All must be refetched once it opens,
 * since events may have been missed until then. To fetch them sooner too would cost the data twice.
 */
export class CatchUp {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  waitForSocket(): void {
    this.timer ??= setTimeout(() => this.refetchStale(), LONGEST_WAIT);
  }

  refetchAll(): void {
    this.stopWaiting();
    void this.queryClient.invalidateQueries(
      { predicate: ({ queryKey }) => !KEPT_ON_RECONNECTING.includes(queryKey[0]) },
      { cancelRefetch: false },
    );
  }

  refetchStale(): void {
    this.stopWaiting();
    void this.queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  stopWaiting(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
