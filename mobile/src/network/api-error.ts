import type { RefusalBody } from '@townbell/contract/common';
import { DeviceError } from '../device/device-error';
import { isOutOfSpace } from '../device/out-of-space';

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

export const codeOf = (error: unknown): string | undefined =>
  error instanceof ApiError ? error.detail.code : undefined;

/** The server says that this does not exist, or that the user may not see it. */
export const isGone = (error: unknown): boolean =>
  codeOf(error) === 'notFound' || codeOf(error) === 'forbidden';

/** Words fit to show for any error. */
export function messageOf(error: unknown): string {
  if (error instanceof ApiError || error instanceof DeviceError) return error.message;
  if (isOutOfSpace(error)) return 'Your phone is full. Free some space, and try again.';
  return 'That did not work. Try again.';
}
