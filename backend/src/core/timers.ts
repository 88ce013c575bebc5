import type { Services } from './services.ts';

/** Work that every server process repeats, more often than a `Job` can be scheduled. */
export interface Timer {
  name: string;
  everyMs: number;
  run: (services: Services) => Promise<void>;
}

/** A turn is skipped while the last is still running. Gives the function that stops the timer. */
export function startTimer(services: Services, { name, everyMs, run }: Timer): () => Promise<void> {
  let running: Promise<void> | undefined;
  const interval = setInterval(() => {
    running ??= run(services)
      .catch((err: unknown) => services.log.warn({ err, timer: name }, 'a timer failed'))
      .finally(() => (running = undefined));
  }, everyMs);

  return async () => {
    clearInterval(interval);
    await running;
  };
}
