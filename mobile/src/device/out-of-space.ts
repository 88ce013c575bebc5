/** Native modules have no code for a full phone. These are SQLite's, Android's and iOS's words. */
export const isOutOfSpace = (error: unknown): boolean =>
  error instanceof Error && /disk is full|no space left|out of space/i.test(error.message);
