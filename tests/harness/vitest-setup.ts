import { afterEach, beforeEach } from 'vitest';
import { startWorld } from './start-world.ts';

beforeEach(async () => {
  globalThis.world = await startWorld();
});

afterEach(async ({ task }) => {
  await globalThis.world.stop();
  const errors = globalThis.world.logLines.filter((line) => line.includes('"err"'));
  if (task.result?.state === 'fail' && errors.length > 0)
    console.error(errors.slice(0, 3).join(''));
});
