const { random } = Math;

/** Phones spread a nationwide refetch over a minute, at random. This one gets the first seconds. */
export function beFirstToRefetch() {
  Math.random = () => random() / 20;
}

afterEach(() => {
  Math.random = random;
});
