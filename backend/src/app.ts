import { MAX_FILE_BYTES } from '@townbell/contract/media';
import { z } from 'zod';
import type { App } from './core/domain.ts';
import { unavailable } from './core/errors.ts';
import { createHttp } from './core/http.ts';
import type { Services } from './core/services.ts';
import { requireSignIn } from './domains/accounts/guard.ts';
import { DOMAINS } from './domains/index.ts';

/** Lets whoever starts the server add hooks that run before sign-in is checked. */
export type Extension = (app: App) => Promise<void>;

async function findMediaTrouble({ files, log }: Services): Promise<string | undefined> {
  try {
    return (await files.freeBytes()) < MAX_FILE_BYTES ? 'media disk full' : undefined;
  } catch (err) {
    log.error({ err }, 'MEDIA_DIR cannot be reached');
    return 'media folder unreachable';
  }
}

export async function buildApp(services: Services, extend?: Extension): Promise<App> {
  const app = await createHttp(services);
  await extend?.(app);
  requireSignIn(app, services);

  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await services.db.run('select').catch((err: unknown) => {
        services.log.error({ err }, 'health check failed');
        throw unavailable('The database is not answering.');
      });
      // Still a 200, or a load balancer would keep written reports out too.
      return { status: (await findMediaTrouble(services)) ?? 'ok' };
    },
  );

  for (const domain of DOMAINS) domain.routes(app, services, DOMAINS);
  return app;
}
