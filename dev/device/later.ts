/** Runs `work` after the current turn, as a native module would. */
export const later = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);
