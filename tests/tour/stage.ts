import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import serveFolder from '@fastify/static';
import { startCheckouts } from '@townbell/dev/checkouts/start';
import { dropDatabases } from '@townbell/dev/server/databases';
import { databaseName, startDevServer } from '@townbell/dev/server/dev-server';
import { EXPO_CLI } from '@townbell/dev/server/expo';
import { previewSupport } from '@townbell/dev/server/preview-support';
import { fastify } from 'fastify';
import { chromium } from 'playwright-core';

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error('Put chromium on the PATH, or set CHROMIUM to where it is.');
  return found;
}

/** The exported preview, a server with fresh demo data, and a browser. */
export async function setStage() {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const preview = fastify().register(serveFolder, { root: path.resolve('dev/dist') });
  const previewUrl = await preview.listen({ host: '127.0.0.1', port: 0 });

  const name = `tour_${process.pid}`;
  const checkouts = await startCheckouts();
  const server = await startDevServer({
    name,
    env: { PORT: '0', ...checkouts.env },
    extend: previewSupport,
  });
  const browser = await chromium.launch({ executablePath: findChromium() });

  async function strike() {
    await browser.close();
    await Promise.all([preview.close(), server.stop(), checkouts.stop()]);
    await dropDatabases(databaseName(name));
    await rm(server.services.settings.MEDIA_DIR, { recursive: true, force: true });
  }
  return { browser, serverUrl: server.url, appUrl: `${previewUrl}/?server=${server.url}`, strike };
}

/** Opens the app on a phone that already holds this sign-in, or none. */
export async function openApp(page, appUrl, signedIn) {
  if (signedIn)
    await page.addInitScript(
      (json) => localStorage.setItem('session:current', json),
      JSON.stringify(signedIn),
    );
  await page.goto(appUrl);
}
