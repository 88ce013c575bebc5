import { Home } from '@townbell/contract/home';
import type { App } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { readHome } from './service.ts';

export function routes(app: App, services: Services): void {
  app.get('/home', { schema: { response: { 200: Home } } }, ({ actor }) =>
    readHome(services, actor),
  );
}
