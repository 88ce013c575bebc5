import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { world } from './world.ts';

/** Runs one of the backend's entry points as an operator would, on the test's database. */
export async function runEntry(entry, { args = [], env = {}, input = '' } = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', `backend/src/${entry}.ts`, ...args], {
    env: { ...process.env, ...world().env, ...env },
  });
  child.stdin.end(input);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr: stderr.trim(), exitCode };
}
