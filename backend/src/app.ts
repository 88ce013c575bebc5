import { z } from 'zod';
import type { App } from './core/domain.ts';
import { unavailable } from './core/errors.ts';
import { createHttp } from './core/http.ts';
import type { Parts } from './core/parts.ts';
import { requireSignIn } from './domains/accounts/guard.ts';
import { DOMAINS } from './domains/index.ts';

/** Lets whoever starts the server add hooks that run before sign-in is checked. */
export type Extension = (app: App) => Promise<void>;

export async function buildApp(parts: Parts, extend?: Extension): Promise<App> {
  const app = await createHttp(parts);
  await extend?.(app);
  requireSignIn(app, parts);

  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await parts.db.run('select').catch((err: unknown) => {
        parts.log.error({ err }, 'health check failed');
        throw unavailable('The database is not answering.');
      });
      return { status: 'ok' };
    },
  );

  for (const domain of DOMAINS) domain.routes(app, parts, DOMAINS);
  return app;
}
