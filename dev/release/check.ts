import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '@townbell/backend/commands/run-command';
import { SetupError } from '@townbell/backend/core/errors';
import { DEMO_PASSWORD } from '../demo/logins.ts';

const MAX_BUNDLE_BYTES = 8_000_000;
const NOT_SHIPPED =
  /@townbell\/(dev|tests)|^[./]*(dev|tests|bench)\/|nigerian-states-and-lgas|react-native-web\//;

async function hermesBundle(platform: string): Promise<string> {
  const folder = `mobile/dist/_expo/static/js/${platform}`;
  const name = (await readdir(folder)).find((file) => file.endsWith('.hbc'));
  if (!name) throw new SetupError(`There is no ${platform} bundle. Run: npm run bundle`);
  return path.join(folder, name);
}

/** A source map lists every file that went into its bundle. */
async function check(bundle: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8')) as { sources: string[] };
  const stray = sources.find((source) => NOT_SHIPPED.test(source));
  if (stray) throw new SetupError(`${bundle} holds ${stray}, which must not be shipped.`);
  if ((await readFile(bundle)).includes(DEMO_PASSWORD))
    throw new SetupError(`${bundle} holds the test logins' password.`);

  const { size } = await stat(bundle);
  if (size > MAX_BUNDLE_BYTES)
    throw new SetupError(`${bundle} is ${size} bytes, over the limit of 8 MB.`);
  console.log(
    `${path.dirname(bundle)}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} files, none from dev/`,
  );
}

await runCommand(async () => {
  for (const bundle of [
    'backend/dist/main.js',
    await hermesBundle('android'),
    await hermesBundle('ios'),
  ])
    await check(bundle);
});
