import type { RefusalBody } from '@townbell/contract/common';

/**
 * `refused`: our server said no, and asking again will not help.
 * `busy`: our server answered, but could not take the request just now.
 * `unreachable`: no answer came from our server, which may or may not have had the request.
 */
export type Failure = 'refused' | 'busy' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    readonly detail: RefusalBody['error'],
    options?: ErrorOptions,
  ) {
    super(detail.message, options);
  }
}

export const unreachable = (cause?: unknown): ApiError =>
  new ApiError(
    'unreachable',
    {
      code: 'unreachable',
      message: 'We could not reach Townbell. Check your signal and try again.',
    },
    { cause },
  );

export const failureOf = (error: unknown): Failure | undefined =>
  error instanceof ApiError ? error.failure : undefined;

/** Words fit to show for any error. */
export const messageOf = (error: unknown): string =>
  error instanceof ApiError
    ? error.message
    : 'That did not work. Check that your phone has free space, and try again.';
