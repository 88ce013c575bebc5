import { setTimeout as sleep } from 'node:timers/promises';
import { runCommand } from '@townbell/backend/commands/run-command';
import { SetupError } from '@townbell/backend/core/errors';
import { SECOND } from '@townbell/contract/time';
import { nth, signInCast } from '../demo/cast.ts';
import { playIncident, playReview } from '../demo/reports.ts';
import { playTask } from '../demo/tasks.ts';

const rounds = Number(process.argv[2] ?? 60);
const url = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

async function narrate(step: string): Promise<void> {
  console.log(step);
  await sleep(2 * SECOND);
}

await runCommand(async () => {
  const cast = await signInCast(url).catch((cause: unknown) => {
    throw new SetupError(`No dev server answered at ${url}. Start one with: npm run dev`, {
      cause,
    });
  });

  for (let round = 0; round < rounds; round += 1) {
    const user = nth(cast.neighbours, round * 3);
    await playTask(cast, user, round);
    await narrate(`${user.user.fullName} had a task approved`);

    const { id } = await playIncident(user, round);
    await narrate('An incident was reported');

    await playReview(cast, 'incidents', id);
    await narrate('An officer verified it');
  }
});
