import { AuditEntry, AuditQuery } from '@townbell/contract/audit';
import { pageOf } from '@townbell/contract/common';
import type { App } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { readAuditLog } from './reading.ts';

export function routes(app: App, services: Services): void {
  app.get(
    '/audit',
    {
      config: { access: ['admin'] },
      schema: { querystring: AuditQuery, response: { 200: pageOf(AuditEntry) } },
    },
    ({ query }) => readAuditLog(services, query),
  );
}
