import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import { HOUR, MINUTE, SECOND } from '@townbell/contract/time';
import { tooMany } from '../../core/errors.ts';
import type { Settings } from '../../core/settings.ts';

/** By default this gives 1,500 an hour: room for a rally behind one of a carrier's addresses. */
const TIMES_RATE_LIMIT = 5;

/** Each registration shows whether a number is a member's, so one address gets only so many. */
export const registrationLimit = (settings: Settings): RateLimitOptions => ({
  max: settings.RATE_LIMIT_PER_MINUTE * TIMES_RATE_LIMIT,
  timeWindow: HOUR,
  keyGenerator: ({ ip }) => normalizeIP(ip),
  errorResponseBuilder: (_request, { ttl }) =>
    tooMany(
      `Too many people are joining from your network. Try again in ${Math.ceil(ttl / MINUTE)} min, or on another network.`,
      Math.ceil(ttl / SECOND),
    ),
});
