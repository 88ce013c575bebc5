import { Home } from '@townbell/contract/home';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { readHome } from './service.ts';

export function routes(app: App, parts: Parts): void {
  app.get('/home', { schema: { response: { 200: Home } } }, ({ actor }) => readHome(parts, actor));
}
