import { COORDINATING_ROLES } from '@townbell/contract/accounts';
import { pageOf } from '@townbell/contract/common';
import { PeopleQuery, Person } from '@townbell/contract/people';
import type { App } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { readPeople } from './service.ts';

export function routes(app: App, services: Services): void {
  app.get(
    '/people',
    {
      config: { access: COORDINATING_ROLES },
      schema: { querystring: PeopleQuery, response: { 200: pageOf(Person) } },
    },
    ({ actor, query }) => readPeople(services, actor, query),
  );
}
