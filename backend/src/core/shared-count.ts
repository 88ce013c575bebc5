/** Those who ask while a count of whole tables is running get its answer, and start no other. */
export function sharedCount<Count>(count: () => Promise<Count>): () => Promise<Count> {
  let running: Promise<Count> | undefined;
  return () => {
    running ??= count().finally(() => (running = undefined));
    return running;
  };
}
