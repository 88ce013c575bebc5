import { z } from 'zod';
import { Id } from './common.ts';

/* What the officers' two lines, of results and of incidents, have in common. */

export const MAX_SKIP_IDS = 200;

/** `waiting` is counted no further than this. */
export const MOST_WAITING_COUNTED = 5000;

export const NextRequest = z.object({
  /** Keeps to one area, such as a state. */
  unitId: Id.optional(),
  /** Reports that are not to be handed over again. The officer keeps any hold on them. */
  skipIds: z.array(Id).max(MAX_SKIP_IDS).default([]),
  /** Reports that the officer lets go of. */
  releaseIds: z.array(Id).max(MAX_SKIP_IDS).default([]),
});
export type NextRequest = z.infer<typeof NextRequest>;

export const ReleaseRequest = NextRequest.pick({ releaseIds: true });
