import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { runCommand } from '@townbell/backend/commands/run-command';
import { startCheckouts } from '../checkouts/start.ts';
import { DEMO_PASSWORD, LOGINS } from '../demo/logins.ts';
import { startDevServer } from './dev-server.ts';
import { EXPO_CLI } from './expo.ts';
import { previewSupport } from './preview-support.ts';

/** This computer's address as a phone on the same network sees it. */
function localAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    '127.0.0.1'
  );
}

function printLogins(publicUrl: string): void {
  console.log(
    `\nThe server is at ${publicUrl}. Every test login has the password ${DEMO_PASSWORD}\n`,
  );
  for (const [role, { phone, email }] of Object.entries(LOGINS))
    console.log(`  ${role.padEnd(12)} ${phone}  ${email}`);
  console.log('\nFor live activity, run in another terminal: npm run live\n');
}

await runCommand(async () => {
  const isPreview = process.argv[2] === 'preview';
  const { HOST = isPreview ? '127.0.0.1' : '0.0.0.0', PORT = '3000' } = process.env;
  const { PUBLIC_URL = `http://${HOST === '0.0.0.0' ? localAddress() : HOST}:${PORT}` } =
    process.env;

  const checkouts = await startCheckouts(HOST, new URL(PUBLIC_URL).hostname);
  const hasRealKeys = process.env.PAYSTACK_SECRET_KEY || process.env.FLUTTERWAVE_SECRET_KEY;

  const server = await startDevServer({
    name: 'dev',
    env: { ...process.env, ...(hasRealKeys ? {} : checkouts.env), HOST, PORT, PUBLIC_URL },
    extend: isPreview ? previewSupport : undefined,
  });
  printLogins(PUBLIC_URL);
  if (isPreview) console.log("In a narrow window, F2 opens the stand-in phone's controls.\n");

  const expo = spawn(
    process.execPath,
    [EXPO_CLI, 'start', ...(isPreview ? ['--web', '--localhost'] : [])],
    {
      cwd: isPreview ? 'dev' : 'mobile',
      env: {
        EXPO_PUBLIC_API_URL: PUBLIC_URL,
        // This lets Expo start with no internet. EXPO_OFFLINE would too, but it drops the Expo
        // sign-in that Expo Go needs on an iPhone.
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
      },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  await Promise.all([server.stop(), checkouts.stop()]);
  process.exitCode = expo.exitCode ?? 0;
});
