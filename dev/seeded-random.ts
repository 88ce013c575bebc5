const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Park and Miller's generator: numbers between 0 and 1 that depend on the seed alone. */
export function seededRandom(seed: number): () => number {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
